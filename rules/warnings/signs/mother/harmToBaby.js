// Thoughts of harming the baby, harm done, and feeling cut off from the baby.
import { any, followedBy, near, state, unless, words } from '../../concepts.js';
import * as body from '../../words/body.js';
import { belongings } from '../../words/everyday.js';
import { thinking } from './despair.js';

const harming = state({
  en: `hurt, hurting, harm, harming, kill, killing, smother*, suffocat*, strangl*, drown*, shake,
    shaking, throw, throwing, hit, hitting, slap*, smack*, stab*, punch*, chuck*,
    do/doing something to/bad/terrible/awful/stupid, hold*/push* him/her under, slam, slamming`,
  de: `antun, anzutun, antue, wehtun, wehzutun, wehtue, weh tun/tue/zu, verletzen, verletze, töten,
    umbringen, umzubringen, ersticken, ersticke, erwürgen, ertränken, ertränke, schütteln, schüttle,
    schüttele, werfen, werfe, schmeißen, schlagen, schlage, klatschen, fallen zu lassen,
    unter wasser .. drücken/drücke/halten, getan, angetan, zu schaden, schaden zufügen/zuzufügen,
    loswerden, aussetzen, würgen, untertauchen, unterzutauchen`,
});

const theBaby = words({
  en: 'him, her, baby, them, son, daughter, child, children, kids, newborn, toddler',
  de: 'ihn, ihm, sie, ihr, baby, kind, kinder, kindern, sohn, tochter, kleine, kleinen',
});

const everydayCare = any(
  belongings,
  words({
    en: `nail*, bath, dress*, sling, carrier, sex, exercis*, lift*, sleep* on, lying on, eat*, ate,
      drink*, coffee, dye, shower, party, will/could/can/does/would it/this/that, dont want to,
      accidentally, by accident, milestone*, wind*, burp*, swaddl*`,
    de: `*nägel*, anziehen, trage, sex, sport, heben, bauchlage, kaffee, aus versehen,
      versehentlich, nicht wehtun/weh, wickeln, pucken`,
  }),
);

const didHarm = words({
  en: `i/ive .. hit/slapped/smacked/punched/pinched/squeezed/kicked/bit/hurt/smothered him/her/baby,
    i/ive .. hit/slapped/smacked/punched/pinched/hurt my/the baby/son/daughter/toddler/child,
    too rough with, lose/losing/lost control, what i might/could/ill do, what ill do,
    dont trust myself, not/isnt safe with/around me, going/about to snap, nearly/almost did it,
    hate my/the/this baby, wish .. baby/he/she .. dead/die/born, before i realised/knew what i,
    what have i done, what i nearly/almost did, scared of myself, what im capable of,
    take him/her away from me before, saw red and, im/am a danger/risk to, not safe to be .. with,
    shouldnt be left alone with, scared to be alone with .. in case, keep me away from him/her,
    left a mark on him/her, ill/gonna lash out, going to lash out, before i do something to,
    wish he/she would .. stop breathing`,
  de: `hab/habe ihn/sie .. geschlagen/gehauen/gekniffen/geworfen/gepackt/geohrfeigt,
    hab/habe mein/meine/meinen/das .. geschlagen/geworfen,
    hab/habe ihm/ihr .. wehgetan/geknallt/gescheuert, kontrolle .. verlier*/verloren,
    verliere .. kontrolle/beherrschung, hand ausgerutscht, traue/trau mir .. nicht mehr,
    bei mir nicht .. sicher, für nichts .. garantieren, hasse mein/das/dieses baby/kind,
    tu/tue ich ihm/ihr .. weh/was/etwas, ich tu/tue ihm/ihr .. weh/was/etwas/gleich,
    was hab/habe ich .. getan, angst vor mir, wozu ich fähig, rot gesehen, sicherung durchgebrannt,
    bin eine gefahr, gefahr für mein baby/kind, nicht .. allein sein mit .. sonst, klaps gegeben,
    schlag/schlage/hau ich .. zu, und schlag/schlage/hau zu, raste ich .. aus, ich raste gleich aus,
    wünsche .. dass er/sie .. stirbt, wünsche .. dass er/sie .. nicht mehr aufwacht`,
});

const smothering = any(
  near(
    words({
      en: `held/put/pressed/hold*/putting/pressing .. hand/pillow/cushion over/on/against,
        my hand/hands over/round/around/across his/her/babys/the,
        pinched/blocked his/her nose shut/and, i covered`,
      de: 'zugehalten, zuhalten, zuzuhalten, hand auf/über, hände um, kissen auf/aufs/ins/über',
    }),
    any(body.lips, body.face, body.earOrNose, body.neck, body.throat),
  ),
  words({
    en: 'stood/standing over .. with a, held/hold/holding him/her under',
    de: 'mit .. kissen/messer .. bett*/wiege',
  }),
);

const cutOff = words({
  en: `feel nothing for/towards/when, deserves/deserve .. better mum/mother/mom,
    unfit mother/mum/parent, not fit to be, dont love my/the baby, like someone elses baby,
    completely hopeless, deserves a mum/mother/mom who, i dont love him/her`,
  de: `fühle/empfinde .. nichts für, bessere mutter/mama verdient,
    verdient .. bessere mutter/mama, liebe mein baby/kind nicht, völlig hoffnungslos`,
});

const babyIntoDanger = words({
  en: `pram/buggy/him/her .. into/onto/on/off/down/out .. road/traffic/tracks/river/stairs/balcony/
    window/wall/canal,
    drop/dropping/throw/throwing/tip/tipping him/her over/down/off/out .. banister*/edge/side/
    railing*/ledge/bridge`,
  de: `kinderwagen/ihn/sie/baby .. auf/vor/in/vom/aus/gegen .. straße/gleise/fluss/balkon/fenster/
    wand, ihn/sie/baby übers/über .. geländer/brüstung`,
});

const urge = words({
  en: `urge*, impulse*, thought*, imagin*, fantas*, tempted, visions, see myself, i want/wanted to,
    wanting to, feel/felt like`,
  de: 'impuls*, drang, *gedanke*, stelle/stell mir, fantasie*, ich will/wollte/möchte, am liebsten',
});

const carefully = words({
  en: 'carry, carrying, take, taking, teach, help, walk, to keep/get',
  de: 'tragen, mitnehmen, stellen, schlafen, setzen',
});

export const signs = [
  {
    sign: 'harmToBaby',
    help: 'crisis',
    when: [
      unless(
        near(any(followedBy(harming, theBaby, 2), followedBy(theBaby, harming, 4)), thinking),
        everydayCare,
        4,
      ),
      unless(didHarm, everydayCare, 3),
      smothering,
      cutOff,
      unless(near(babyIntoDanger, urge), carefully, 2),
    ],
  },
];
