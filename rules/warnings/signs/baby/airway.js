import {
  any,
  close,
  except,
  followedBy,
  near,
  ofChild,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { mild, not, sudden, unending } from '../../words/degree.js';
import { belongings, longAgo } from '../../words/everyday.js';
import { pale, seemsWell, sleepy, swollen, vomit } from '../../words/states.js';

const choking = state({
  en: `choking, choked, chokes, wrong way/hole/pipe, back blows/slaps, the heimlich, inhaled,
    aspirated, breathed in a/some`,
  de: `erstick*, sich .. verschluckt, verschluckt sich, falschen hals, in die luftröhre,
    eingeatmet, aspiriert, rückenschläge`,
});

const chokingAsATopic = words({
  en: `choking hazard*/risk*, gagging and/or/vs/from/versus choking, choking and/or/vs gagging,
    scared/afraid/worried/terrified/nervous/anxious/fear/risk/paranoid of/about .. choking,
    wrong way round/around/up, facing the wrong way, choked up, chokes .. letdown/let/flow,
    sometimes chokes, inhaled his/her/the`,
  de: `erstickungsgefahr, erstickungsrisiko, angst .. erstick*/verschluckt,
    angst dass .. verschluckt, ersticken kann, verschluckt sich manchmal/oft/öfter/ab/immer/häufig`,
});

const stuck = state({
  en: 'stuck, lodged, wedged, blocked, blocking, caught in, closing, closed, tight',
  de: 'steckt, stecken*, hängt, fest, feststeckt, blockiert, zugeschnürt, eng',
});

const makingSound = words({
  en: 'cough, cry, swallow, make/making .. sound/noise',
  de: 'husten, schreien, schlucken, ton, laut',
});
const cannot = words({
  en: 'cant, cannot, unable to',
  de: 'kann .. nicht/kaum/weder, macht/gibt/kommt keinen/kein',
});

const mouthful = words({
  en: `piece, chunk, bit of, grape, nut, peanut, popcorn, sausage, sweet, apple, carrot, bread,
    something, eating, in his/her mouth, lego, bead*, marshmallow, melon, meat, hot dog, raisin,
    crust, toast, banana, cheese, cherry, tomato, blueberry, coin, marble, balloon, food, bone`,
  de: `*stück*, *traube, *nuss, nüsse*, popcorn, wurst, würstchen, bonbon, im/in mund,
    in den mund, beim essen, lego*, brot*, brezel, apfel, karotte, möhre, melone, fleisch,
    kirsche, tomate, münze, murmel, gräte, essen`,
});
const gagging = state({
  en: 'gagging, retching, coughing, silent, no sound/noise, drooling, clutching, clawing',
  de: 'würgt, hustet, lautlos, speichelt, sabbert',
});
const everSince = words({
  en: 'ever since, since then, still',
  de: 'seitdem, seither, immer noch',
});

const water = words({
  en: 'bath, bathtub, tub, water, pool, pond, lake, river, sea, bucket, bathwater',
  de: '*wanne, *wasser, *pool, *teich, see, *becken, bach, *eimer, regentonne, baden',
});
const goingUnder = state({
  en: `slip*/slid/went/gone/was/been .. under/underwater, fell/fallen/toppled/tipped .. in/into,
    face down, submerged, pulled/fished him/her out, head under, under the water,
    found him/her under/floating, face in the water, swallowed .. water and`,
  de: `untergegangen, untergetaucht, unter/unters wasser, reingefallen, hineingefallen,
    rausgezogen, in/ins .. gefallen/gerutscht/gekippt/gestürzt, gesicht nach unten,
    gesicht im wasser, kopf unten/unter, trieb im`,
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

const hives = state({
  en: 'hives, welts, wheals, weals, nettle rash, urticaria, blotch*, raised .. rash/bumps/lumps',
  de: '*quaddel*, nesselsucht, nesselausschlag, nesselfieber',
});
const allergen = words({
  en: `peanut*, nut, nuts, cashew*, egg, eggs, sesame, tahini, hummus, fish, prawn*, dairy,
    yoghurt, kiwi, stung, sting, wasp, bee, antibiotic*, penicillin, amoxicillin, after eating,
    satay, almond*, walnut*, hazelnut*, pistachio*, nutella, soy, soya, wheat, shrimp, salmon,
    shellfish, cows milk, lentil*`,
  de: `erdnuss*, *nuss, nussmus, nüsse*, cashew*, ei, rührei, sesam*, fisch, kuhmilch, joghurt,
    *gestochen, wespe*, biene*, antibiotik*, penicillin, mandel*, pistazie*, soja*, weizen*,
    garnele*, lachs, tahin*, hummus`,
});
const hoarse = state({
  en: 'hoarse, croaky, husky, cough*, voice, drooling, throat, clawing, scratching .. tongue',
  de: 'heiser*, hustet, husten, stimme, krächz*, räuspert',
});
const allOver = words({
  en: 'all over, everywhere, covered, whole body, head to toe, spreading',
  de: 'überall, ganzen/ganzer/ganze körper, übersät, voller, breitet/breiten sich',
});
const huge = state({
  en: 'huge, massive, fat, enormous, bigger, too big',
  de: 'riesig*, doppelt so, zu groß',
});
const gums = words({
  en: 'gum, gums, teething, blister',
  de: 'zahnfleisch, zahnleiste, saugbläschen',
});

const drowningNamed = state({
  en: 'drowned, is/hes/shes/nearly/near drowning',
  de: 'ertrunken, ertrinkt',
});
const lainOn = state({
  en: `rolled/lay/lying/asleep on/onto .. top of him/her/baby, rolled on/onto him/baby,
    rolled onto the baby`,
  de: 'auf ihn/sie/ihm/ihr gerollt/gelegen/draufgelegen, stranguliert',
});
const blindCord = words({
  en: 'blind/curtain cord*, nappy sack',
  de: '*rolloschnur, jalousie*, gardinenschnur',
});
const anaphylaxisNamed = state({
  en: 'anaphyla*, used/gave/given .. epipen/epi, having/severe/bad .. allergic reaction',
  de: 'anaphyla*, allergischen/allergischer schock, hat/starke/schwere .. allergische reaktion',
});
const swollenShut = words({ en: 'shut', de: 'zugeschwollen' });
const stung = words({ en: 'stung', de: '*gestochen, wespenstich, bienenstich' });
export const airwaySigns = [
  {
    sign: 'choking',
    help: 'ambulance',
    when: [
      unless(except(choking, chokingAsATopic), longAgo),
      within(4, body.throat, stuck),
      followedBy(cannot, makingSound, 1),
      without(near(gagging, mouthful, any(everSince, unending, sudden, not)), seemsWell),
      without(close(mouthful, stuck), everydayQuestion),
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
  {
    sign: 'allergicReaction',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(anaphylaxisNamed, longAgo),
      unless(within(4, any(body.lips, body.throat, ofChild(body.face)), swollen), gums, 2),
      close(body.lips, huge),
      together(within(4, body.eyes, swollen), any(allergen, hives, swollenShut)),
      together(hives, any(hoarse, vomit, pale, sleepy), allergen),
      near(hives, allOver),
      without(together(allergen, vomit, any(pale, sleepy, hoarse, allOver)), seemsWell),
      near(stung, any(body.lips, body.throat)),
      without(together(hives, allergen), seemsWell, mild),
    ],
  },
];
