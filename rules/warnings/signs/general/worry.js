// No table lists every way of saying that something is wrong. These signs catch a text that reads
// like the report of an emergency although it names no known sign.
import { addingUpTo, any, only, within, without } from '../../concepts.js';
import * as body from '../../words/body.js';
import { mild, severe, unending, worsening } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { fever } from '../../words/fever.js';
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
  vomit,
} from '../../words/states.js';
import { breath } from '../baby/breathing.js';
import {
  askingIfNormal,
  askingToLearn,
  bodilyAlarm,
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
  mishap,
  takenIn,
  weighingUpCare,
} from './hints.js';

const vitalPart = any(
  breath,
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
const symptom = any(
  blood,
  pain,
  fever,
  vomit,
  diarrhoea,
  sleepy,
  notFeeding,
  faint,
  pale,
  hot,
  shivering,
  foul,
);

const subjectOfWorry = any(bodilyAlarm, symptom, vitalPart, otherPart, hazard, mishap, takenIn);

const POINTS = [
  [bodilyAlarm, 2],
  [symptom, 2],
  [vitalPart, 2],
  [otherPart, 1],
  [colour, 1],
  [hazard, 1],
  [takenIn, 1],
  [mishap, 2],
  [justNow, 1],
  [changed, 1],
  [any(failing, unending), 1],
  [intense, 1],
  [any(severe, worsening), 2],
  [likened, 2],
  [fear, 1],
  [weighingUpCare, 3],

  [seemsWell, -4],
  [askingToLearn, -3],
  [dailyLife, -2],
  [askingIfNormal, -2],
  [mild, -2],
  [habit, -1],
  [longAgo, -2],
  [generalAdvice, -4],
];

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
      only(inQuestion, addingUpTo(5, subjectOfWorry, POINTS)),
      only(inDiary, addingUpTo(8, subjectOfWorry, POINTS)),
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
