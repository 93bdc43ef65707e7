// No table lists every way of saying that something is wrong. These signs catch a text that reads
// like the report of an emergency although it names no known sign.
import { addingUpTo, any, except, only } from '../concepts.js';
import * as body from '../words/body.js';
import {
  asking,
  askingIfNormal,
  askingToLearn,
  dailyLife,
  generalAdvice,
  habit,
  minorComplaint,
} from '../words/calm.js';
import { hoursOrMore, mild, not, severe, unending, worsening } from '../words/degree.js';
import { meal, play } from '../words/everyday.js';
import { fever } from '../words/fever.js';
import {
  changed,
  colour,
  failing,
  fear,
  hazard,
  intense,
  justNow,
  likened,
  lossOfTone,
  mishap,
  oddLook,
  oddMovement,
  oddSound,
  takenIn,
  weighingUpCare,
} from '../words/hints.js';
import { fromWeek, inDiary, inQuestion } from '../words/stages.js';
import {
  blood,
  diarrhoea,
  faint,
  foul,
  hot,
  notFeeding,
  pain,
  pale,
  seemsWell,
  shivering,
  sleepy,
} from '../words/states.js';
import { breath } from './baby/breathing.js';
import { noUrine } from './baby/fluids.js';
import { softSpot } from './baby/headAndNeck.js';
import { batteryOrMagnet, medicine, poison } from './baby/poisoning.js';
import { rash } from './baby/skin.js';
import { broughtUp } from './baby/vomiting.js';
import { despair } from './mother/selfHarm.js';
import { leaking } from './pregnancy/bleeding.js';
import { contractions } from './pregnancy/labour.js';
import { movement } from './pregnancy/movements.js';

const vitalSign = any(breath, softSpot, noUrine);
const signInPregnancy = only(fromWeek(20), movement, leaking, contractions);
const vitalPart = any(
  body.lips,
  body.throat,
  body.chest,
  body.ribs,
  body.heart,
  body.head,
  body.neck,
  body.eyes,
);
const otherPart = any(
  body.face,
  body.skin,
  body.belly,
  body.limbs,
  body.handsOrFeet,
  body.nappy,
  body.stool,
  body.urine,
);
const danger = any(hazard, poison, medicine, batteryOrMagnet);

/** What a worry can be about. One of these must occur. */
const FINDINGS = [
  [vitalSign, 4],
  [signInPregnancy, 2],
  [only(fromWeek(20), body.belly), 1],
  [blood, 3],
  [pain, 1],
  [faint, 3],
  [any(fever, hot, shivering), 3],
  [any(broughtUp, diarrhoea), 2],
  [any(sleepy, notFeeding, pale), 3],
  [any(rash, foul), 2],
  [lossOfTone, 3],
  [oddSound, 2],
  [oddMovement, 3],
  [oddLook, 3],
  [vitalPart, 2],
  [otherPart, 2],
  [colour, 1],
  [danger, 2],
  [poison, 1],
  [takenIn, 2],
  [mishap, 3],
];

const isAQuestion = except(
  any(asking, askingToLearn, askingIfNormal),
  any(fear, weighingUpCare, failing, changed),
);

const POINTS = [
  ...FINDINGS,
  [any(not, failing, unending), 1],
  [hoursOrMore(6), 2],
  [justNow, 1],
  [changed, 1],
  [intense, 1],
  [any(severe, worsening), 2],
  [likened, 3],
  [fear, 1],
  [weighingUpCare, 3],

  [seemsWell, -5],
  [isAQuestion, -4],
  [askingToLearn, -1],
  [any(dailyLife, minorComplaint, play), -3],
  [meal, -2],
  [mild, -2],
  [habit, -1],
  [generalAdvice, -6],
];

const finding = any(...FINDINGS.map(([concept]) => concept));

/** Too little for a warning, but enough to put the advice on getting help first. */
export const nearMiss = any(
  addingUpTo(1, finding, POINTS),
  any(vitalSign, blood, fever, faint, sleepy, pale, oddMovement),
  despair,
);

export const worrySigns = [
  {
    sign: 'soundsSerious',
    subject: 'baby',
    anyone: true,
    help: 'urgent',
    when: [
      only(inQuestion, addingUpTo(4, finding, POINTS)),
      // A diary is made of how things feel today, so it takes more to stand out there.
      only(inDiary, addingUpTo(10, finding, POINTS)),
    ],
  },
];
