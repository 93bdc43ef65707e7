// What takes points away from any worry. None of it can silence a named sign.
import { any, anywhere, denied, except, fewWords, twice, wholeText, without } from '../concepts.js';
import { choking } from '../signs/baby/airway.js';
import { floppy } from '../signs/baby/alertness.js';
import { rash } from '../signs/baby/skin.js';
import { generalAdvice } from '../words/calm.js';
import { mild } from '../words/degree.js';
import { colourfulFood, meal } from '../words/everyday.js';
import { feverWord } from '../words/fever.js';
import * as states from '../words/states.js';
import * as childTopics from './calm/childTopics.js';
import { usualComplaint } from './calm/complaints.js';
import * as familyTopics from './calm/familyTopics.js';
import * as tone from './calm/tone.js';
import * as accident from './hints/accidents.js';
import * as mind from './hints/mind.js';
import * as symptom from './hints/symptoms.js';
import * as telling from './hints/telling.js';

// "What do I do" is a cry for help, and "better off" asks for no ideas.
const calmly = (concept) =>
  except(
    concept,
    any(telling.fear, telling.weighingUpCare, telling.changed, mind.leavingLife, mind.darkMood),
  );

const symptomDenied = denied(
  feverWord,
  rash,
  states.bloodWord,
  states.pain,
  states.vomit,
  states.diarrhoea,
  states.faint,
  states.foul,
  states.hot,
  states.pale,
  states.red,
  states.sleepy,
  floppy,
  choking,
  symptom.oddLook,
  symptom.oddFeeling,
  symptom.oddMovement,
  symptom.wetness,
  accident.mishap,
);

const everydayTopics = Object.values({ ...childTopics, ...familyTopics });

export const CALMING = [
  ...everydayTopics.map((topic) => [topic, -2]),
  [any(meal, colourfulFood), -2],
  [anywhere(calmly(tone.askingWhenOrWhich)), -3],
  [anywhere(calmly(tone.askingForIdeas)), -3],
  [anywhere(calmly(tone.askingLeave)), -3],
  [calmly(tone.askingYesOrNo), -3],
  [calmly(tone.lightHearted), -3],
  [calmly(tone.openingAQuestion), -1],
  [tone.habit, -1],
  [tone.planning, -1],
  [mild, -3],
  // One or two words are a search for a topic.
  [fewWords(2), -1],
  [any(symptomDenied, tone.rulingOut), -6],
  [usualComplaint, -7],
  [anywhere(states.partlyWell), -7],
  [anywhere(generalAdvice), -4],
  [anywhere(twice(tone.advising)), -8],
];

/** A text that only reports, and asks none of the everyday kinds of question. */
export const bareReport = without(
  wholeText,
  ...[
    tone.askingWhenOrWhich,
    tone.askingForIdeas,
    tone.askingLeave,
    tone.askingYesOrNo,
    tone.openingAQuestion,
  ].map(calmly),
);

export const nothingEveryday = without(wholeText, ...CALMING.map(([concept]) => concept));
