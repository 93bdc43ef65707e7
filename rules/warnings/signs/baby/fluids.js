// Too little urine, other signs of drying out, and feeds refused.
import {
  alone,
  any,
  close,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  orLess,
  orMore,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { hoursOrMore, not, today } from '../../words/degree.js';
import { fever } from '../../words/fever.js';
import { childIsBorn, underOneMonth, underThreeMonths } from '../../words/stages.js';
import { diarrhoea, notFeeding, seemsWell, sleepy, vomit } from '../../words/states.js';
import { everything } from './vomiting.js';

const wet = any(
  body.urine,
  words({
    en: 'wet, wets, wetting, needed .. change/changing, had to change',
    de: 'nass, nasse, nassen, nasses, feuchte, pipiwindel*, in die windel gemacht, wickeln müssen',
  }),
);

export const noUrine = any(
  followedBy(
    any(
      not,
      words({ en: 'no, without, zero, fewer, less, last', de: 'ohne, letzte*, zuletzt, weniger' }),
    ),
    wet,
    3,
  ),
  followedBy(wet, words({ de: 'zuletzt, letzte mal, noch keine/keins/nicht/nichts/gar' }), 3),
  close(
    body.nappy,
    state({ en: 'dry, empty, nothing in', de: '*trocken*, leer, nichts/nix in/drin' }),
  ),
  near(
    body.nappy,
    words({
      en: `still/bone/completely dry/light/clean/empty/crisp/fresh/unused, line .. yellow,
        line .. hasnt/not changed, not a drop, weighs nothing, light as a feather, like new,
        nothing in any/it/them`,
      de: `noch/komplett/ganz trocken/leer, staubtrocken, knochentrocken, noch wie neu,
        federleicht, noch leicht/unbenutzt`,
    }),
  ),
  words({
    en: `only/just .. 1/one/2/two .. wet/wee/wees/damp, weed/peed/wet .. once,
      one/1 .. wet nappy/diaper/one`,
    de: `nur/erst .. 1/eine/2/zwei .. nasse/feuchte, nur/erst einmal pipi/gepinkelt/nass,
      kein einziges mal wickeln/gewickelt`,
  }),
  near(body.nappy, words({ de: 'trocken' }), words({ de: 'seit' })),
);

const sinceYesterday = words({ en: 'since yesterday, since last night', de: 'seit gestern' });

const pottyTraining = words({
  en: 'potty, toilet, leak*, keep/keeps .. dry, brand',
  de: 'töpfchen, toilette, klo, trocken werden, hält/halten .. trocken',
});

const sunken = state({
  en: 'sunk*, hollow*',
  de: 'eingefallen*, eingesunken*, tief, tiefliegend*',
});

const noTears = words({
  en: 'no/without .. tears, dry eyes, tearless',
  de: 'keine/ohne/kaum tränen, trockenen augen, tränenlos*',
});

const dry = state({
  en: 'dry, parched, cracked, sticky, tacky, sandpaper',
  de: 'trocken*, rissig*, aufgesprungen*, klebrig*, pappig, ausgetrocknet*, staubtrocken*',
});

const ill = any(vomit, diarrhoea, fever, notFeeding, sleepy, noUrine);

const dehydrationNamed = state({
  en: 'is/hes/shes/seems/looks/be/getting .. dehydrated',
  de: 'dehydriert, ausgetrocknet, trocknet aus',
});

const slackSkin = words({
  en: 'skin stays/tents, pinch* .. skin',
  de: 'hautfalte* bleib*, stehende hautfalte*',
});

const brickDust = state({ en: 'brick dust, urate*, orange/pink crystals', de: 'ziegelmehl*' });

const onceMore = words({
  en: 'in a row, again, still',
  de: 'hintereinander, in folge, schon wieder, immer noch',
});

const notEating = followedBy(
  not,
  words({ en: 'eat, eaten, eating, taken/take/taking/had anything', de: 'zu sich' }),
  3,
);

const willNotFeed = words({
  en: 'wont, refus*, stopped, isnt, not feeding',
  de: 'trinkt, verweigert, will',
});

const feedsOtherwise = words({
  en: `cup, beaker, sippy, straw, cows milk, back at/to work, nursery, childminder,
    from .. dad/partner/husband, one side/breast, left/right side/breast/boob, wean*, at night,
    night feed*, i havent/dont/didnt, take/takes/taking a/the bottle,
    slept/sleeps through the/last/for, i dont want to`,
  de: `becher, *lernbecher, strohhalm, kuhmilch, kita, krippe, vom papa,
    eine/linke/rechte seite/brust, abstill*, abgestillt, nachts, durchgeschlafen, alkohol,
    nimmt .. flasche, ich will/möchte/mag nicht mehr`,
});

const feedsWell = state({
  en: `plenty/lots/loads of wet, just/only breast,
    but/and/is/hes/shes feeds/feeding/drinks/drinking/breastfeeds fine/well/normally/great/loads`,
  de: 'nimmt gut zu, trinkt/stillt aber/er/sie gut/normal/super/prima/ganz',
});

const severalFeeds = words({
  en: `#/two/three/four/five/six/several/few feeds/bottles, in a row, all .. feeds, every feed,
    third/fourth/fifth feed/bottle`,
  de: `#/zwei/drei/vier/fünf/mehrere/dritte/vierte/jede *mahlzeit*/flasche*, hintereinander,
    in folge`,
});

const lastFeed = words({
  en: 'last .. feed/fed/drink/drank/bottle',
  de: 'zuletzt/letzte .. getrunken/*mahlzeit/gestillt',
});

const onlyHad = words({
  en: 'only/maybe/barely/just/about/had/taken/managed .. ml/oz/ounce/ounces',
  de: 'nur/gerade/höchstens .. ml, vielleicht/zusammen/insgesamt/knapp # ml',
});

const soFarToday = words({ en: 'total today/since, today', de: 'heute' });

export const signs = [
  {
    sign: 'noUrine',
    help: 'ambulance',
    anyone: true,
    when: [unless(within(10, noUrine, any(orMore(12, 'hours'), sinceYesterday)), pottyTraining)],
  },
  {
    sign: 'dehydration',
    help: 'urgent',
    anyone: true,
    when: [
      unless(within(12, noUrine, any(hoursOrMore(8), orLess(3, 'days'))), pottyTraining),
      without(near(noUrine, any(today, measure('timeOfDay'))), seemsWell, pottyTraining),
      within(4, body.eyes, sunken),
      together(any(noTears, close(body.lips, dry)), ill),
      together(noTears, close(body.lips, dry)),
      without(dehydrationNamed, seemsWell),
      slackSkin,
      together(brickDust, any(noUrine, notFeeding, sleepy)),
      together(noUrine, any(vomit, diarrhoea, fever)),
      without(close(noUrine, onceMore), pottyTraining, seemsWell),
    ],
  },
  {
    sign: 'notFeeding',
    help: 'urgent',
    when: [
      only(underThreeMonths, without(alone(notFeeding), feedsOtherwise)),
      only(
        underOneMonth,
        without(
          ofChild(close(any(notFeeding, notEating), any(today, everything, willNotFeed))),
          seemsWell,
          feedsOtherwise,
        ),
      ),
      only(
        childIsBorn,
        without(near(notFeeding, any(hoursOrMore(8), severalFeeds)), feedsWell, feedsOtherwise),
        without(within(2, notFeeding, everything), seemsWell, feedsOtherwise),
      ),
      only(
        underThreeMonths,
        without(
          near(any(notFeeding, notEating), any(hoursOrMore(6), today)),
          seemsWell,
          feedsOtherwise,
        ),
      ),
      near(lastFeed, orMore(8, 'hours')),
      without(
        near(onlyHad, any(hoursOrMore(8), soFarToday), orLess(150, 'number')),
        everydayQuestion,
      ),
    ],
  },
];
