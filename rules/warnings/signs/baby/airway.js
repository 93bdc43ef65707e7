// Choking, going under water, and smothering.
import {
  any,
  close,
  except,
  followedBy,
  near,
  ofChild,
  state,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { not, sudden, unending } from '../../words/degree.js';
import { belongings, longAgo } from '../../words/everyday.js';
import { seemsWell } from '../../words/states.js';

export const choking = state({
  en: `choking, choked, chokes, wrong way/hole/pipe, back blows/slaps, the heimlich, inhaled,
    aspirated, breathed in a/some, abdominal/chest thrusts, gone down the wrong`,
  de: `erstick*, sich .. verschluckt, verschluckt sich, falschen hals, in die luftröhre, eingeatmet,
    aspiriert, rückenschläge, auf den rücken geklopft/geschlagen .. nicht, heimlich griff/manöver,
    falsche röhre/kehle`,
});

const chokingAsATopic = words({
  en: `choking hazard*/risk*, gagging and/or/vs/from/versus choking, choking and/or/vs gagging,
    scared/afraid/worried/terrified/nervous/anxious/fear/risk/paranoid of/about .. choking,
    wrong way round/around/up, facing the wrong way, choked up, chokes .. letdown/let/flow,
    sometimes chokes, inhaled his/her/the, choking more/less likely, about choking,
    choking first aid`,
  de: `erstickungsgefahr, erstickungsrisiko, angst .. erstick*/verschluckt,
    angst dass .. verschluckt, ersticken kann, verschluckt sich manchmal/oft/öfter/ab/immer/häufig`,
});

const stuck = state({
  en: `stuck, lodged, wedged, blocked, blocking, caught in, closing, closed, tight,
    come out by itself, cant get it out/up`,
  de: `steckt, stecken*, hängt, fest, feststeckt, blockiert, zugeschnürt, eng,
    kriegt/bekommt .. nicht raus`,
});

const cannot = words({
  en: 'cant, cannot, unable to',
  de: 'kann .. nicht/kaum/weder, macht/gibt/kommt keinen/kein',
});

const makingSound = words({
  en: 'cough, cry, swallow, make/making .. sound/noise',
  de: 'husten, schreien, schlucken, ton, laut',
});

const gagging = state({
  en: `gagging, retching, coughing, silent, no sound/noise, drooling, clutching, clawing, squeak*,
    whistl*, wheez*`,
  de: 'würgt, hustet, lautlos, speichelt, sabbert, pfeift, quietscht',
});

const mouthful = words({
  en: `piece, chunk, bit of, grape, nut, peanut, popcorn, sausage, sweet, apple, carrot, bread,
    something, eating, in his/her mouth, lego, bead*, marshmallow, melon, meat, hot dog, raisin,
    crust, toast, banana, cheese, cherry, tomato, blueberry, coin, marble, balloon, food, bone`,
  de: `*stück*, *traube, *nuss, nüsse*, popcorn, wurst, würstchen, bonbon, im/in mund,
    in den mund, beim essen, lego*, brot*, brezel, apfel, karotte, möhre, melone, fleisch,
    kirsche, tomate, münze, murmel, gräte, essen`,
});

const everSince = words({
  en: 'ever since, since then, still',
  de: 'seitdem, seither, immer noch',
});

const drowningNamed = state({
  en: 'drowned, is/hes/shes/nearly/near drowning',
  de: 'ertrunken, ertrinkt',
});

const goingUnder = state({
  en: `slip*/slid/went/gone/was/been .. under/underwater, fell/fallen/toppled/tipped .. in/into,
    face down, submerged, pulled/fished him/her out, head under, under the water,
    found him/her under/floating, face in the water, swallowed .. water and, found him/her in`,
  de: `untergegangen, untergetaucht, unter/unters wasser, reingefallen, hineingefallen, rausgezogen,
    in/ins .. gefallen/gerutscht/gekippt/gestürzt, gesicht nach unten, gesicht im wasser,
    kopf unten/unter, trieb im, lag im *teich/pool/bach/see`,
});

const water = words({
  en: 'bath, bathtub, tub, water, pool, pond, lake, river, sea, bucket, bathwater',
  de: '*wanne, *wasser, *pool, *teich, see, *becken, bach, *eimer, regentonne, baden',
});

const swimmingLesson = words({ en: 'lesson, lessons, class, classes', de: 'babyschwimmen, *kurs' });

const covering = words({
  en: `cord, string, strap, ribbon, cable, necklace, plastic/carrier bag, pillow, duvet, cushion*,
    blanket`,
  de: '*schnur, *kordel, *kabel, *kette, *band, plastiktüte, tüte, *kissen, *decke',
});

const trapped = state({
  en: 'found, wrapped/tangled/caught/tight round/around/in, wedged, trapped, pressed into',
  de: 'gefunden, um den hals, eingeklemmt, verheddert, lag unter',
});

const umbilical = words({
  en: 'umbilical, scan, at birth, born with',
  de: 'nabelschnur, ultraschall',
});

const lainOn = state({
  en: `rolled/lay/lying/asleep on/onto .. top of him/her/baby, rolled on/onto him/baby,
    rolled onto the baby, sat/stood/knelt/trod/stepped on the/my baby,
    he/she/baby was .. under/underneath/beneath me,
    he/she/baby was .. under the duvet/pillow/cushion*`,
  de: `auf ihn/sie/ihm/ihr gerollt/gelegen/draufgelegen, stranguliert, auf ihr/ihm eingeschlafen,
    lag .. unter mir, aufs baby gesetzt/getreten/gerollt`,
});

const blindCord = words({
  en: 'blind/curtain cord*, nappy sack',
  de: '*rolloschnur, jalousie*, gardinenschnur',
});

const inThroat = words({
  en: 'in his/her throat/windpipe',
  de: 'im hals/rachen, in der luftröhre',
});

const vitamins = words({ en: 'vitamin*', de: 'vitamin*' });

export const signs = [
  {
    sign: 'choking',
    help: 'ambulance',
    when: [
      unless(except(choking, chokingAsATopic), longAgo),
      within(4, body.throat, stuck),
      without(ofChild(followedBy(cannot, makingSound, 1)), vitamins),
      without(near(gagging, mouthful, any(everSince, unending, sudden, not)), seemsWell),
      without(close(mouthful, stuck), everydayQuestion),
      near(mouthful, stuck, any(gagging, makingSound)),
      close(mouthful, inThroat),
    ],
  },
  {
    sign: 'drowning',
    help: 'ambulance',
    when: [drowningNamed, unless(within(8, goingUnder, water), any(belongings, swimmingLesson), 3)],
  },
  {
    sign: 'smothering',
    help: 'ambulance',
    when: [
      unless(near(covering, trapped, any(body.neck, body.face, body.head)), umbilical),
      lainOn,
      near(blindCord, trapped),
    ],
  },
];
