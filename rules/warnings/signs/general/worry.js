// No table lists every way of saying that something is wrong. These signs catch a text that reads
// like the report of an emergency although it names no known sign.
import { addingUpTo, any, except, only, within, without } from '../../concepts.js';
import * as body from '../../words/body.js';
import { hoursOrMore, mild, not, severe, unending, worsening } from '../../words/degree.js';
import { meal, play } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
import { fromWeek } from '../../words/stages.js';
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
} from '../../words/states.js';
import { softSpot } from '../baby/alertness.js';
import { breath } from '../baby/breathing.js';
import { broughtUp, noUrine } from '../baby/digestion.js';
import { rash } from '../baby/infection.js';
import { batteryOrMagnet, medicine, poison } from '../baby/poisoning.js';
import { contractions, leaking, movement } from '../pregnancy/labour.js';
import {
  asking,
  askingIfNormal,
  askingToLearn,
  changed,
  colour,
  dailyLife,
  despair,
  ending,
  failing,
  fear,
  firstPerson,
  generalAdvice,
  habit,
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
} from './hints.js';

const vitalSign = any(breath, softSpot, noUrine);
const signInPregnancy = only(fromWeek(20), movement, leaking, contractions, body.belly);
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
  [takenIn, 2],
  [mishap, 3],
];

const POINTS = [
  ...FINDINGS,
  [any(not, failing, unending), 1],
  [hoursOrMore(6), 1],
  [justNow, 1],
  [changed, 1],
  [intense, 1],
  [any(severe, worsening), 2],
  [likened, 3],
  [fear, 1],
  [weighingUpCare, 3],

  [seemsWell, -5],
  [askingToLearn, -3],
  [except(asking, any(fear, weighingUpCare, failing)), -3],
  [any(dailyLife, play), -3],
  [meal, -1],
  [askingIfNormal, -1],
  [mild, -2],
  [habit, -1],
  [generalAdvice, -6],
];

const finding = any(...FINDINGS.map(([concept]) => concept));

// A diary is made of how things feel today, so it takes more to stand out there.
const inDiary = ({ isDiary }) => isDiary;
const inQuestion = ({ isDiary }) => !isDiary;

export const worrySigns = [
  {
    sign: 'soundsSerious',
    subject: 'baby',
    anyone: true,
    help: 'urgent',
    when: [
      only(inQuestion, addingUpTo(5, finding, POINTS)),
      only(inDiary, addingUpTo(10, finding, POINTS)),
    ],
  },
  {
    sign: 'despair',
    subject: 'mother',
    help: 'crisis',
    when: [
      without(within(16, despair, ending, firstPerson), seemsWell),
      only(inDiary, within(16, despair, ending)),
    ],
  },
];
