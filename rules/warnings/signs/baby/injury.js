// A shaken baby, deep wounds, bites, an unused limb, and bruises on a young baby.
import {
  any,
  close,
  near,
  ofChild,
  only,
  state,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { much, unending } from '../../words/degree.js';
import { belongings, meal } from '../../words/everyday.js';
import { childIsBorn, underSixMonths } from '../../words/stages.js';
import { blood } from '../../words/states.js';

const shook = state({
  en: `shook, shaken, shaked, shaking, jolted, threw, thrown, slammed, rattled, shakes him, tossed,
    flung, hurled, rattling, jolting, shakes her/the`,
  de: `*geschüttelt, schüttelte ihn/sie/das, *gerüttelt, gebeutelt, durchgebeutelt, *geschleudert,
    und schüttelt, schüttelt ihn/sie/das/unser/mein`,
});

const baby = words({
  en: 'him, her, baby, son, daughter, newborn, child, toddler, little one, month/week old',
  de: 'ihn, sie, baby, kind, sohn, tochter, kleine, kleinen, säugling',
});

const shakenThings = any(
  belongings,
  body.head,
  body.handsOrFeet,
  body.limbs,
  meal,
  words({ en: 'up, milk, fist*, dinner, lunch, shower, party', de: 'milch, sich' }),
);

const shakingNamed = words({
  en: `gave/given him/her/baby .. shake, shook him, shook the/my/our baby, been/was shaken,
    one/single/quick/little shake .. damage/harm/hurt, shake a/your/the baby,
    gave/given him/her .. of a shake/rattle`,
  de: 'schütteltrauma, hab/habe ihn/sie .. geschüttelt, schadet/schlimm/gefährlich .. schütteln',
});

const roughHandling = words({
  en: `jerk*/rattl*/yank*/whip*/flying/snapp*/flopp* .. back and forth/forward*,
    rough with him/her/the, handled/grabbed .. roughly, head whipped/snapped,
    bounced/rocked/jiggled/swung/grabbed/squeezed/put .. too hard, too/so/really rough`,
  de: `hin und her gerissen/geschleudert/geflogen, grob gepackt/angefasst/hochgerissen,
    aufs/ins bett geschmissen/geworfen/geschleudert,
    zu fest/heftig/doll/grob geschaukelt/gewippt/gepackt/geruckelt`,
});

const wound = state({
  en: 'cut, gash, wound, split, sliced, laceration',
  de: 'schnitt, *wunde, geschnitten, aufgeplatzt',
});

const deep = state({ en: 'deep, gaping, open, bone', de: 'tief*, klaff*, knochen' });

const animal = words({
  en: 'dog, cat, snake, adder, rat, fox',
  de: '*hund, katze, kater, schlange, ratte',
});

const bitten = state({
  en: 'bit him/her/my/the/our, bitten, mauled, attacked',
  de: 'gebissen, angefallen',
});

const woundNamed = state({
  en: 'dog/cat/snake/adder/rat bite, severed, degloved, bone .. sticking/showing, dislocated',
  de: `platzwunde, hundebiss, katzenbiss, schlangenbiss, abgetrennt, ausgekugelt,
    knochen .. sehen/raus`,
});

const limbUnusedOrBent = words({
  en: `wont/not/cant/isnt/stopped/doesnt move/moving/use/using, broken, deformed,
    bent oddly/wrong/funny, crooked, heard a crack/snap/pop, hanging, funny/odd/wrong/weird angle,
    weight on, is/very/really swollen`,
  de: 'bewegt .. nicht, nicht mehr beweg*/belast*, gebrochen, schont, belastet, *geschwollen',
});

const bruise = state({
  en: 'bruise, bruises, bruising',
  de: 'blaue/blauer/blauen fleck*, bluterg*',
});

const explainedBruise = words({
  en: 'jab*, injection, heel, forceps, ventouse, birthmark*, mongolian, since birth',
  de: '*impf*, saugglocke, mongolenfleck, seit .. geburt',
});

const sharpThing = words({
  en: 'pencil, pen, stick, fork, scissors, knife, glass, branch, twig, skewer, needle',
  de: '*stift, stock, gabel, schere, messer, *scherbe, *splitter, ast, zweig, nadel',
});

const intoEyeOrThroat = words({
  en: 'in/into his/her/the eye/throat',
  de: 'ins/im auge, in den rachen/gaumen',
});

const woundTight = words({
  en: 'hair/thread .. wrapped/wound/tight',
  de: 'haar/faden .. um, abgeschnürt',
});

const ear = words({ en: 'from/of his/her/the ear', de: 'aus dem ohr' });

export const signs = [
  {
    sign: 'shaken',
    help: 'ambulance',
    when: [unless(within(4, shook, baby), shakenThings, 1), shakingNamed, roughHandling],
  },
  {
    sign: 'injury',
    help: 'urgent',
    when: [
      ofChild(close(wound, deep), near(blood, any(unending, much))),
      close(animal, bitten),
      woundNamed,
      only(childIsBorn, ofChild(within(4, body.limbs, limbUnusedOrBent))),
      only(underSixMonths, without(ofChild(bruise), explainedBruise)),
      close(sharpThing, intoEyeOrThroat),
      close(woundTight, body.handsOrFeet),
      close(blood, ear),
    ],
  },
];
