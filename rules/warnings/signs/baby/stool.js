// Bloody, black or pale stool, dark urine in a young baby, and a swollen belly or groin.
import {
  any,
  close,
  except,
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
import { colourfulFood, meal } from '../../words/everyday.js';
import { underThreeMonths } from '../../words/stages.js';
import { blood, red, seemsWell, sleepy, swollen, vomit } from '../../words/states.js';

const inNappy = any(
  body.stool,
  body.nappy,
  words({ en: 'from .. bottom/bum', de: 'aus dem po/after' }),
);

const likeJam = state({
  en: `jam, jelly, redcurrant, currant, maroon, raspberry sauce, blackcurrant,
    like cranberry/ketchup/ribena`,
  de: '*gelee*, *marmelade*, wie preiselbeer*/ketchup',
});

export const soreBottom = words({
  en: `rash, bum, bottom, skin, sore, cheeks, face, goes/going/turns/gets .. red, marks, area,
    cream, book, strain*, patch, spotty, spots, thrush, under .. nappy`,
  de: `po, popo, wund*, haut, *ausschlag, kopf, gesicht, wird/läuft .. rot/knallrot, abdrücke,
    drückt, backen, wangen, soor, pilz, pickel*`,
});

const pastMeconium = ({ oldestDays }) => oldestDays === null || oldestDays > 5;

const tarry = state({ en: 'black, tar, tarry', de: 'schwarz, schwarze*, pechschwarz*, teer*' });

const darkeningFood = any(colourfulFood, meal, words({ en: 'iron', de: 'eisen*' }));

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
  en: `bits, seeds, seedy, curds, lumps, specks, noise, vest, clothes, tongue, nappy cream, vests,
    bread, sleepsuit*, muslin*`,
  de: `ich weiß, weiß nicht/ich/jemand, körnchen, klümpchen, flocken, stückchen, rauschen, body,
    creme, flöckchen, bodys`,
});

const dark = state({
  en: 'dark, brown, like tea/cola',
  de: 'dunkel, dunkler, dunklen, dunkelgelb*, dunkelbraun*, braun*, bierbraun',
});

export const comparedWith = words({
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

const distended = state({ en: 'hard, distended, like a drum', de: 'hart*, prall*, aufgetrieben*' });

const drawingLegsUp = words({
  en: 'pull*/draw* .. knees/legs .. up, pull*/draw* up .. knees/legs',
  de: 'zieht .. beine/beinchen/knie .. an, angezogenen beinen',
});

const groin = words({ en: 'groin, testic*, scrotum, balls', de: 'leiste, hoden*' });

const lumpOrDiscoloured = state({
  en: 'lump, bulge, purple, blue',
  de: 'beule, knubbel, blau, lila',
});

const currantJelly = state({
  en: 'like .. redcurrant/currant/raspberry/strawberry jelly/jam',
  de: 'wie himbeergelee/johannisbeergelee',
});

export const signs = [
  {
    sign: 'bloodInStool',
    help: 'urgent',
    when: [
      ofChild(within(14, inNappy, blood)),
      except(near(inNappy, likeJam), colourfulFood),
      without(within(5, inNappy, unless(red, soreBottom, 3)), colourfulFood, meal),
      only(pastMeconium, without(within(5, inNappy, tarry), darkeningFood)),
      unless(currantJelly, meal),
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
    sign: 'bellyPain',
    help: 'urgent',
    when: [
      ofChild(together(close(body.belly, any(swollen, distended)), vomit)),
      together(drawingLegsUp, any(vomit, sleepy)),
      near(groin, any(swollen, lumpOrDiscoloured)),
    ],
  },
];
