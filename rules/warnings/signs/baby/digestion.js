import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  ofChild,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { hoursOrMore, not, repeated, today, unending } from '../../words/degree.js';
import { belongings, colourfulFood, meal } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { childIsBorn, underOneMonth, underThreeMonths } from '../../words/stages.js';
import {
  blood,
  diarrhoea,
  feeding,
  notFeeding,
  red,
  seemsWell,
  sleepy,
  swollen,
  vomit,
} from '../../words/states.js';

export const broughtUp = any(
  vomit,
  words({
    en: 'sick, spit*, spat, posset*, came up, muslin, burped, out of his/her mouth',
    de: `*spuckt, spucken, spucke, spucktuch, kam .. hoch/raus, *spuckte*, bäuerchen,
      aus dem mund, aus mund`,
  }),
);
const green = state({
  en: `green, greenish, greeny, bile, bilious, like .. spinach/grass/pesto,
    colour/color of .. spinach/grass/pesto/peas, fairy liquid, lime, highlighter,
    like .. pea/pond/slime/kale/mushy/matcha/guacamole/seaweed, khaki, olive, emerald, neon`,
  de: `*grün, grüne*, grünlich*, grasgrün*, dunkelgrün*, giftgrün*, galle, gallig*,
    wie spinat*/gras/pesto/erbsen*/waldmeister*, oliv*, khaki, neon*`,
});
const oldBlood = state({
  en: `coffee ground*/granules, ground coffee, like coffee, black, dark brown, rust*,
    brown flecks/specks/bits/streaks`,
  de: `kaffeesatz*, schwarz, schwarze*, dunkelbraun*, schwarzbraun*, rostbraun*,
    braune krümel/flocken/fäden`,
});
const ateSomethingGreen = close(
  meal,
  words({ en: 'ate, had, after, eating, tried', de: 'nach, gegessen, gab' }),
);

const forceful = state({
  en: `projectile, forceful*, across the room, fountain, shoot*, shot, hits/hit the wall,
    exorcist, like a hose/jet`,
  de: 'schwall*, im strahl, hohen/hohem bogen, fontäne*, schießt',
});
const everything = words({
  en: `everything, anything, nothing, every/each .. feed/bottle/sip, all .. feeds/fluids/drinks,
    at all, or, nor, even water`,
  de: `alles, nichts, nix, jede/jeder/jedem/jeden .. *mahlzeit/flasche/stillen/schluck,
    gar/überhaupt nicht, weder, komplett`,
});
const keepsNothingDown = words({
  en: `cant/not/cannot/hasnt/havent/wont/isnt/unable/couldnt .. keep/keeping/kept .. down,
    nothing .. stay* down, keeps/keeping/kept nothing down, wont stay down, even water comes,
    every/each feed/bottle .. flies/shoots/comes out/back/straight,
    everything .. comes .. up/back/out, cant get .. drop/fluids/anything in/into`,
  de: `behält/behalte .. nichts/nix/keinen/keine, nichts/nix .. behalten,
    nichts/nix .. bei sich/mir, bleibt .. nichts/nix .. drin*, nichts/nix bleibt .. drin*,
    nicht mal wasser, kommt .. alles wieder, alles .. kommt .. wieder raus/hoch,
    alles kommt wieder`,
});

const inNappy = any(
  body.stool,
  body.nappy,
  words({ en: 'from .. bottom/bum', de: 'aus dem po/after' }),
);
const likeJam = state({
  en: 'jam, jelly, redcurrant, currant, maroon, raspberry sauce, blackcurrant',
  de: '*gelee*, *marmelade*',
});
const soreBottom = words({
  en: `rash, bum, bottom, skin, sore, cheeks, face, goes/going/turns/gets .. red, marks, area,
    cream, book, strain*`,
  de: `po, popo, wund*, haut, *ausschlag, kopf, gesicht, wird/läuft .. rot/knallrot, abdrücke,
    drückt, backen, wangen`,
});
const chalky = state({
  en: `white, whitish, pale, chalk*, clay, putty, grey, gray, greyish, cream coloured/colour,
    creamy, beige, colourless, no colour, ivory, cement, plaster, porridge coloured,
    hardly/barely/without any colour/color, off white, like cream/mayo*/tahini, very light,
    sand coloured, mushroom coloured, stone coloured, dough, vanilla, milky, bleached`,
  de: `weiß, weiße*, weißlich*, *entfärbt*, farblos*, lehm*, kalk*, kitt*, kreide*, grau, graue*,
    hellgrau*, grauweiß*, beige, hellbeige, tonfarben, cremefarben, ganz/sehr/fast/extrem hell*,
    blass*, keine/ohne farbe, gips*, zement*, kaum farbe, wie quark/frischkäse, sandfarben,
    ausgeblichen, elfenbein*, teigfarben, vanille*`,
});
const otherWhiteThings = words({
  en: 'bits, seeds, seedy, curds, lumps, specks, noise, vest, clothes, tongue, nappy cream',
  de: `ich weiß, weiß nicht/ich/jemand, körnchen, klümpchen, flocken, stückchen, rauschen, body,
    creme`,
});
const tarry = state({ en: 'black, tar, tarry', de: 'schwarz, schwarze*, pechschwarz*, teer*' });
const darkeningFood = any(colourfulFood, meal, words({ en: 'iron', de: 'eisen*' }));
const pastMeconium = ({ ageDays }) => ageDays === null || ageDays > 5;
const dark = state({
  en: 'dark, brown, like tea/cola',
  de: 'dunkel, dunkler, dunklen, dunkelgelb*, dunkelbraun*, braun*, bierbraun',
});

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
        line .. hasnt/not changed, not a drop`,
      de: 'noch/komplett/ganz trocken/leer, staubtrocken, knochentrocken',
    }),
  ),
  words({
    en: `only/just .. 1/one/2/two .. wet/wee/wees/damp, weed/peed/wet .. once,
      one/1 .. wet nappy/diaper/one`,
    de: 'nur/erst .. 1/eine/2/zwei .. nasse/feuchte, nur/erst einmal pipi/gepinkelt/nass',
  }),
  near(body.nappy, words({ de: 'trocken' }), words({ de: 'seit' })),
);
const pottyTraining = words({
  en: 'potty, toilet, leak*, keep/keeps .. dry, brand',
  de: 'töpfchen, toilette, klo, trocken werden, hält/halten .. trocken',
});
const dry = state({
  en: 'dry, parched, cracked, sticky, tacky, sandpaper',
  de: 'trocken*, rissig*, aufgesprungen*, klebrig*, pappig, ausgetrocknet*, staubtrocken*',
});
const noTears = words({
  en: 'no/without .. tears, dry eyes, tearless',
  de: 'keine/ohne/kaum tränen, trockenen augen, tränenlos*',
});
const ill = any(vomit, diarrhoea, fever, notFeeding, sleepy, noUrine);

const feedsOtherwise = words({
  en: `cup, beaker, sippy, straw, cows milk, back at/to work, nursery, childminder,
    from .. dad/partner/husband, one side/breast, left/right side/breast/boob, wean*, at night,
    night feed*, i havent/dont/didnt, take/takes/taking a/the bottle, tips,
    slept/sleeps through the/last/for`,
  de: `becher, *lernbecher, strohhalm, kuhmilch, kita, krippe, vom papa,
    eine/linke/rechte seite/brust, abstill*, abgestillt, nachts, durchgeschlafen, tee, alkohol,
    kaffee, tipps, nimmt .. flasche`,
});
const severalFeeds = words({
  en: `#/two/three/four/five/six/several/few feeds/bottles, in a row, all .. feeds, every feed,
    third/fourth/fifth feed/bottle`,
  de: `#/zwei/drei/vier/fünf/mehrere/dritte/vierte/jede *mahlzeit*/flasche*, hintereinander,
    in folge`,
});
const notEating = followedBy(
  not,
  words({ en: 'eat, eaten, eating, taken/take/taking/had anything', de: 'zu sich' }),
  3,
);

const drawingLegsUp = words({
  en: 'pull*/draw* .. knees/legs .. up, pull*/draw* up .. knees/legs',
  de: 'zieht .. beine/beinchen/knie .. an, angezogenen beinen',
});

const comparedWith = words({
  en: 'look*/is like, colour/color of, coloured, colored, colour/color like',
  de: 'aus/aussieht wie, farbe von/wie, *farben, *farbig',
});

const usualLook = words({
  en: `mustard*, korma, curry, peanut butter, seed*, scrambled, yellow*, brown*, green*, orange,
    pellet*, rabbit, pesto, spinach, seaweed, marmite, meconium, paste, playdough, hummus, what,
    should, supposed`,
  de: `senf*, curry, rührei, körn*, gelb*, braun*, grün*, orange*, ocker*, *köttel, spinat,
    mekonium, kindspech, knete, sollte`,
});

const usualSpit = words({
  en: 'milk*, cheese, curd*, yoghurt, white, clear, water*, dribble',
  de: '*milch*, *käse, quark, joghurt, geronnen*, weiß*, klar*, wasser',
});

const otherGreenThings = words({ en: 'snot*, jumper, top, sofa', de: 'rotz, schnupfen, *brei' });
const coffeeGrounds = state({ en: 'like coffee grounds', de: 'kaffeesatz*, bluterbrechen' });
const sinceYesterday = words({ en: 'since yesterday, since last night', de: 'seit gestern' });
const comesBack = words({ en: 'out, back', de: 'raus, zurück' });
const allOfIt = words({ en: 'everything', de: 'alles' });
const sunken = state({
  en: 'sunk*, hollow*',
  de: 'eingefallen*, eingesunken*, tief, tiefliegend*',
});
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
const willNotFeed = words({
  en: 'wont, refus*, stopped, isnt, not feeding',
  de: 'trinkt, verweigert, will',
});
const lastFeed = words({
  en: 'last .. feed/fed/drink/drank/bottle',
  de: 'zuletzt/letzte .. getrunken/*mahlzeit/gestillt',
});
const onlyHad = words({
  en: 'only/maybe/barely/just/about/had/taken/managed .. ml/oz/ounce/ounces',
  de: 'nur/gerade/höchstens .. ml',
});
const soFarToday = words({ en: 'total today/since, today', de: 'heute' });
const distended = state({ en: 'hard, distended, like a drum', de: 'hart*, prall*, aufgetrieben*' });
const groin = words({ en: 'groin, testic*, scrotum, balls', de: 'leiste, hoden*' });
const lumpOrDiscoloured = state({
  en: 'lump, bulge, purple, blue',
  de: 'beule, knubbel, blau, lila',
});
export const digestionSigns = [
  {
    sign: 'greenOrBloodyVomit',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(
        within(10, broughtUp, unless(green, any(body.stool, belongings, otherGreenThings), 2)),
        ateSomethingGreen,
      ),
      within(10, broughtUp, any(blood, unless(oldBlood, body.stool, 2))),
      unless(within(4, broughtUp, unless(red, soreBottom, 2)), any(colourfulFood, meal)),
      coffeeGrounds,
    ],
  },
  {
    sign: 'noUrine',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(
        within(
          10,
          noUrine,
          any(
            measure('hours', (hours) => hours >= 12),
            sinceYesterday,
          ),
        ),
        pottyTraining,
      ),
    ],
  },
  {
    sign: 'repeatedVomiting',
    help: 'urgent',
    anyone: true,
    when: [
      keepsNothingDown,
      only(underThreeMonths, without(near(broughtUp, forceful), seemsWell)),
      together(
        near(any(broughtUp, followedBy(feeding, comesBack, 5)), forceful),
        any(
          everything,
          repeated,
          measure('times', (times) => times > 1),
        ),
      ),
      without(
        ofChild(
          close(
            vomit,
            any(
              unending,
              hoursOrMore(8),
              measure('times', (times) => times >= 5),
              allOfIt,
            ),
          ),
        ),
        seemsWell,
      ),
      without(close(broughtUp, comparedWith), usualSpit, meal, seemsWell),
    ],
  },
  {
    sign: 'bloodInStool',
    help: 'urgent',
    when: [
      ofChild(near(inNappy, blood)),
      except(near(inNappy, likeJam), colourfulFood),
      without(within(5, inNappy, unless(red, soreBottom, 3)), colourfulFood, meal),
      only(pastMeconium, without(within(5, inNappy, tarry), darkeningFood)),
    ],
  },
  {
    sign: 'paleStool',
    help: 'urgent',
    when: [
      near(body.stool, unless(chalky, otherWhiteThings, 1)),
      close(body.nappy, unless(chalky, otherWhiteThings, 1)),
      only(underThreeMonths, ofChild(within(4, body.urine, dark))),
      // Any likeness but the usual ones may describe a pale, black or bloody stool.
      without(close(body.stool, comparedWith), usualLook, darkeningFood, seemsWell),
    ],
  },
  {
    sign: 'dehydration',
    help: 'urgent',
    when: [
      unless(
        within(
          12,
          noUrine,
          any(
            hoursOrMore(8),
            measure('days', (days) => days <= 3),
          ),
        ),
        pottyTraining,
      ),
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
        without(near(notFeeding, any(hoursOrMore(8), severalFeeds)), seemsWell, feedsOtherwise),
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
      near(
        lastFeed,
        measure('hours', (hours) => hours >= 8),
      ),
      without(
        near(
          onlyHad,
          any(hoursOrMore(8), soFarToday),
          measure('number', (amount) => amount <= 150),
        ),
        everydayQuestion,
      ),
    ],
  },
  {
    sign: 'bellyPain',
    help: 'urgent',
    when: [
      ofChild(together(close(body.belly, any(swollen, distended)), vomit)),
      together(drawingLegsUp, any(vomit, sleepy)),
      near(groin, any(swollen, lumpOrDiscoloured)),
    ],
  },
];
