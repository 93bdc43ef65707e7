import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { askingToLearn } from '../../words/calm.js';
import {
  hoursOrMore,
  much,
  not,
  repeated,
  sudden,
  today,
  unending,
  unusual,
  worsening,
} from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { beforeTerm, fromWeek } from '../../words/stages.js';
import { blood, faint, pain, red, seemsWell } from '../../words/states.js';

const underwear = words({
  en: `pants, knickers, underwear, pad, pads, liner, liners, pantyliner, wipe, wiped, wiping,
    tissue, toilet/loo paper/roll, discharge, down my leg/legs/thighs, between my legs,
    down there/below, vagina*, sheets, bed, leggings, trousers, pyjamas, sheet, mattress, undies,
    panties, jeans, nightie, shorts, towel, paper, chair, seat, stain*, smear*, streak*, patch,
    jelly, mucus, stuff, pyjama, pjs, bottoms, tights`,
  de: `slip, unterhose, unterwäsche, höschen, *binde, *binden, *einlage, *einlagen, vorlage*,
    *wischen, abputzen, klopapier, toilettenpapier, ausfluss,
    beine/bein/beinen runter/entlang/herunter, zwischen den beinen, scheide, untenrum, unten,
    *laken, bett, *hose, matratze, schlüpfer, nachthemd, handtuch, papier, *fleck, *flecken,
    schleim, alles war`,
});
const otherBleeding = words({
  en: `gum, gums, nose, nosebleed*, teeth, brush*, floss*, piles, haemorrhoid*, hemorrhoid*,
    finger, shaving, steak, after .. birth, postpartum, nipple*, the bleeding afterwards, pack,
    hospital bag`,
  de: `zahnfleisch*, nase, zähneputzen, hämorr*, finger, steak, nach der geburt, wochenbett,
    brustwarze*, kliniktasche, nasenbluten`,
});
const bleeding = unless(
  unless(
    any(
      blood,
      state({
        en: `spotting, miscarrying, having a miscarriage, losing the/my baby, like a period,
          period .. started`,
        de: 'wie .. periode/regel, verliere .. baby/kind',
      }),
      within(
        5,
        underwear,
        any(red, state({ en: 'pink*, brown*', de: 'rosa*, braun*, bräunlich*, rötlich*' })),
      ),
      near(red, words({ en: 'toilet, loo, bowl', de: 'toilette, klo, *schüssel' })),
    ),
    otherBleeding,
    5,
  ),
  longAgo,
);

const waters = words({
  en: 'waters, my/her water, amniotic, membranes',
  de: 'fruchtblase, fruchtwasser*, blase',
});
const breaking = state({
  en: 'broke, broken, gone, went, burst, popped, leak*, ruptured, going, trickl*, green*, brown*',
  de: `*geplatzt, gesprungen, gerissen, verlier*, verloren, läuft, tröpfel*, abgegangen,
    geht .. ab, grün*, *abgang`,
});
const fluid = words({
  en: 'fluid, liquid, water, watery, something warm/wet/clear, clear',
  de: 'flüssigkeit, wasser, wässrig*, klar, klare*, warmes, warm, dünnflüssig*, flüssig*, farblos*',
});
export const leaking = state({
  en: `gush*, trickl*, leak*, drip*, dribbl*, soak*, wet, damp, drenched, puddle,
    running/ran/pouring down/out, a pop, losing, seeping, oozing, spurt*, splash*, sodden, sopping`,
  de: `schwall*, tröpfel*, tropft, läuft, lief, *gelaufen, rinnt, sicker*, *nass, nasse*, feucht,
    durchnässt, durchgeweicht, pfütze, plopp, verliere, laufe aus, abgegangen, abgeht, suppt,
    tröpfchenweise, schubweise, pitschnass`,
});
const notUrine = words({
  en: `not/isnt/wasnt/doesnt/dont .. wee/pee/urine, cant .. hold/stop/control, wee/pee/urine or,
    wet myself`,
  de: 'kein/nicht .. urin/pipi, nicht .. *halten/stoppen, urin/pipi oder',
});
const otherLeaks = words({
  en: 'breast*, boob*, nipple*, colostrum, nose, sneez*, cough*, laugh*, sweat*, bottle, tap, pool',
  de: `brust*, brüste*, vormilch, kolostrum, nase, nies*, hust*, lache*, *schwitz*,
    in den beinen/füßen`,
});

export const movement = words({
  en: `move, moves, moved, moving, movement*, kick*, wriggl*, wiggl*, nudge*, flutter*, squirm*,
    active, roll, rolls, jab, jabs, feel/felt/feeling him/her/baby/anything/bump/them/much,
    feel/felt/feeling the/my baby, felt a thing, peep, his/her/babys pattern, punch*, prod, prods,
    thump*, somersault*, wriggly, fidget*, stir, stirred, busy, lively,
    noticed/notice him/her/anything/baby/much`,
  de: `*bewegung*, bewegt, bewegen, tritt, tritte, treten, getreten, strampel*, *stupser, *aktiv,
    turnt, boxt, zappel*, spüre, spür, *gespürt, spüren, merke, gemerkt, rührt, regt, meldet,
    mucks, lebenszeichen, bemerkbar, tut sich, boxen, geboxt, kickt, geturnt, turnen, gestrampelt,
    klopfen, purzelbäume, randaliert, rumort, gerührt, geregt, regung, bemerkt, lebhaft, munter`,
});
const fewer = state({
  en: `less, fewer, reduced, decreas*, slow*, weak*, fainter, softer, quiet*, dropped off,
    changed, different, frantic, only .. once/twice/one/two/1/2/3, nothing, tailed off, sluggish,
    feeble, faint, subdued, lazy, lazier, muted, completely off, is off, awol`,
  de: `weniger, wenig, seltener, schwächer, schwach*, ruhiger, ruhig, still, nachgelassen,
    verändert, anders, vermindert*, nur .. einmal/zweimal/1/2/3, hektisch*, träge, funkstille,
    zaghaft, faul, lahm`,
});
const noMovement = any(
  close(movement, not),
  followedBy(not, movement, 6),
  followedBy(words({ en: 'no, zero' }), movement, 1),
  near(words({ de: 'spüre, spür, bewegt, merke, tritt' }), not),
);
const unborn = words({
  en: 'baby, babys, he, she, hes, shes, bump, in there, little one',
  de: `baby, er, sie, kleine, kleiner, kind, bauch, krümel, zwerg, *zwerg, bauchbewohner*,
    würmchen, maus, mäuschen, wurm, böhnchen`,
});
const quiet = state({
  en: `quiet, quieter, very/so/gone/been/completely/too still, silent, nothing from, lazy,
    a day off, sleepy today`,
  de: 'ruhig, ruhiger, still, stiller, funkstille, faul',
});
const ownMovement = words({
  en: `i/im/ive cant/not/barely/hardly/less .. move/moving/active, bowel movement*, moving house,
    stop/stopped/stops kicking me, wont/doesnt/never/not/hasnt stop* moving/kicking/wriggling,
    cant sleep, husband/partner/dad/he cant/hasnt/couldnt .. feel/felt, from .. outside,
    havent/hasnt/not/no .. slowed/changed/reduced/change/less/fewer/decreased/stopped`,
  de: `mich .. bewegen, bewege mich, von außen, nicht .. *schlafen, papa/mann/partner .. spür*,
    nicht weniger/schwächer/anders, unverändert`,
});
const yet = words({ en: 'yet, when will/should/do', de: 'noch nicht/nichts/keine/nix, ab wann' });

export const contractions = any(
  state({
    en: `contraction*, contracting, tightening*, surges, cramp*, pains, period pain/ache*,
      period type/like, braxton, waves`,
    de: `wehe, wehen, übungswehen, kontraktion*, krämpfe, *bauchkrämpfe, unterleibskrämpfe,
      ziehen, zieht, regelschmerz*, periodenschmerz*, wellen*, wehenapp`,
  }),
  within(
    5,
    body.belly,
    state({
      en: 'hard, tight*, squeez*, ball* up, clench*, tens*',
      de: 'hart, harter, harten, fest, verhärtet',
    }),
  ),
);
const regular = state({
  en: `every #/few/five/ten/two/three/four/six/seven/eight/fifteen/couple/quarter, regular*,
    min/mins/minutes apart, closer, stronger, rhythm*, pattern, com* and go/goes/going,
    an/per hour, in waves, timing them, time them, breathe through, on and off, times .. hour,
    last/past hour, in an hour, with backache`,
  de: `alle #/paar/fünf/zehn/zwei/drei/vier/sechs/sieben/acht/viertelstunde, regelmäßig*, abstand,
    abstände*, *takt, stärker, rhythm*, komm* und geh*, pro/der stunde, wellenartig*,
    wellenförmig*, in wellen, veratmen, ständig hart, mal .. stunde, immer wieder hart,
    letzten stunde, mit rückenschmerzen`,
});
const legCramp = words({ en: 'leg, legs, calf, foot', de: 'wade*, bein, beine*' });

const cord = words({
  en: 'cord, rope, loop, a foot/hand',
  de: 'nabelschnur, schnur, schlauch*, schlinge',
});
const comingOut = state({
  en: `hanging, coming/came/sticking/poking/come out, between my legs, in/from/of my vagina,
    prolaps*, can see/feel the`,
  de: 'hängt, guckt, schaut, ragt, kommt .. raus, aus/in der scheide, zwischen den beinen',
});

const coaxing = words({
  en: `poked, prodded, poking, prodding, jiggl*, ice/iced/cold/sugary/fizzy water/drink/juice,
    lying/lay/laid/lain on my left/side, thrash*`,
  de: `*gestupst, anstupsen, geruckelt, saft/cola/kaltes getrunken, was süßes,
    auf die seite gelegt`,
});

const pushingOrCrowning = state({
  en: `need/urge/have/want/got to push, im pushing, body is pushing, something between my legs,
    started pushing, crowning, see/feel the/his/her/babys head, baby/babys/head is coming,
    babys/baby coming now, something .. hanging/sticking out, giving birth now`,
  de: `pressdrang, presswehen, muss .. pressen, köpfchen/kopf .. sehen/kommt/fühlen/sichtbar,
    baby/kind kommt jetzt, sehe/fühle .. kopf/köpfchen, nabelschnurvorfall,
    hängt .. aus der scheide`,
});
const ruptureNamed = state({ de: 'blasensprung, blasenriss' });
const gush = words({
  en: 'puddle, a pop, gush, gushed, big gush',
  de: 'pfütze, plopp, knack, schwall, klatschnass, patschnass',
});
const usually = words({
  en: 'usually, normally, usual, used to',
  de: 'sonst, normalerweise, eigentlich immer, übliche*, gewohnt*',
});
const cannotFind = words({
  en: 'cant/couldnt find/hear, no',
  de: 'finde/höre .. nicht/keine/keinen, keine/keinen',
});
const noAnswer = words({
  en: 'nothing, no response/reaction, not a, still no',
  de: 'nichts, nix, keine reaktion/antwort',
});
const lastFelt = words({
  en: 'last time, last felt/feel, when .. last',
  de: 'zuletzt, letzte mal, letzten mal',
});
const labourNamed = state({
  en: `im/am/shes/be/gone in/into labour/labor, labour/labor .. started/starting,
    this is/be labour/labor, in early/preterm/premature labour/labor,
    having/getting .. contractions, painful tightening*/contractions, lost .. plug,
    plug .. came/come/gone, had a/my show, bloody show, pushing/bearing down,
    pressure .. pelvis/bottom/down/vagina, pelvic pressure`,
  de: `hab/habe .. wehen, vorzeitige/schmerzhafte wehen, frühwehen, schleimpfropf*,
    druck/drückt .. nach unten, geht .. los`,
});
const every = words({ en: 'every', de: 'alle' });
const apart = words({ en: 'apart', de: 'abstand' });
const lasting = words({ en: 'lasting, lasted, lasts', de: 'dauert, dauern' });
const withoutBreak = words({
  en: 'no break/gap/rest, back to back, on top of each, 6/7/8/six/seven .. in 10/ten',
  de: 'ohne/keine pause*, 6/7/8/sechs/sieben .. in 10/zehn',
});
export const labourSigns = [
  {
    sign: 'birthUnderWay',
    help: 'ambulance',
    when: [within(4, cord, comingOut), pushingOrCrowning],
  },
  {
    sign: 'heavyBleeding',
    help: 'ambulance',
    when: [near(bleeding, much), together(bleeding, faint)],
  },
  { sign: 'bleeding', help: 'urgent', when: [bleeding] },
  {
    sign: 'watersBroken',
    help: 'urgent',
    when: [
      within(4, waters, breaking),
      ruptureNamed,
      unless(near(leaking, any(gush, fluid, underwear, unending, repeated, sudden)), otherLeaks),
      together(leaking, notUrine),
    ],
  },
  {
    sign: 'fewerMovements',
    help: 'urgent',
    when: [
      only(fromWeek(24), unless(noMovement, ownMovement, 1)),
      only(
        fromWeek(16),
        without(together(unless(noMovement, ownMovement, 1), any(today, hoursOrMore(2))), yet),
        unless(near(movement, fewer), ownMovement, 1),
        within(5, quiet, unborn),
        near(quiet, any(unusual, hoursOrMore(2))),
        together(movement, usually, near(today, any(fewer, not))),
        near(body.heart, cannotFind),
      ),
      only(fromWeek(16), within(10, coaxing, noAnswer)),
      only(fromWeek(20), near(movement, lastFelt)),
      // Any change from the usual counts, whatever its direction.
      only(
        fromWeek(20),
        without(
          together(
            except(movement, ownMovement),
            any(usually, measure('hours'), close(today, any(not, fewer))),
          ),
          seemsWell,
          askingToLearn,
        ),
      ),
      only(fromWeek(24), without(close(usually, not, unborn), seemsWell, askingToLearn)),
    ],
  },
  {
    sign: 'earlyLabour',
    help: 'urgent',
    when: [
      only(
        beforeTerm,
        unless(within(10, any(contractions, pain), regular), legCramp, 2),
        near(contractions, any(unending, worsening)),
        without(labourNamed, seemsWell),
      ),
    ],
  },
  {
    sign: 'strongContractions',
    help: 'urgent',
    when: [
      near(
        contractions,
        followedBy(
          every,
          measure('minutes', (minutes) => minutes <= 5),
          2,
        ),
      ),
      near(
        contractions,
        followedBy(
          measure('minutes', (minutes) => minutes <= 5),
          apart,
          0,
        ),
      ),
      near(
        contractions,
        followedBy(
          lasting,
          measure('minutes', (minutes) => minutes >= 2),
          3,
        ),
      ),
      near(contractions, withoutBreak),
    ],
  },
];
