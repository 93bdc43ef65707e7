// What takes points away from any worry. None of it can silence a named sign.
import { any, anywhere, except, fewWords, twice, wholeText, without } from '../concepts.js';
import { generalAdvice } from '../words/calm.js';
import { mild } from '../words/degree.js';
import { colourfulFood, meal } from '../words/everyday.js';
import { seemsWell } from '../words/states.js';
import * as childTopics from './calm/childTopics.js';
import { usualComplaint } from './calm/complaints.js';
import * as familyTopics from './calm/familyTopics.js';
import * as tone from './calm/tone.js';
import * as mind from './hints/mind.js';
import * as telling from './hints/telling.js';

// "What do I do" is a cry for help, and "better off" asks for no ideas.
const calmly = (concept) =>
  except(
    concept,
    any(telling.fear, telling.weighingUpCare, telling.changed, mind.leavingLife, mind.darkMood),
  );

const everydayTopics = Object.values({ ...childTopics, ...familyTopics });

export const CALMING = [
  ...everydayTopics.map((topic) => [topic, -1]),
  [any(meal, colourfulFood), -1],
  [anywhere(calmly(tone.askingWhenOrWhich)), -4],
  [anywhere(calmly(tone.askingForIdeas)), -3],
  [anywhere(calmly(tone.askingLeave)), -4],
  [calmly(tone.askingYesOrNo), -3],
  [calmly(tone.lightHearted), -2],
  [calmly(tone.openingAQuestion), -1],
  [tone.habit, -1],
  [tone.planning, -1],
  [mild, -2],
  // One or two words are a search for a topic.
  [fewWords(2), -1],
  [tone.rulingOut, -4],
  [usualComplaint, -5],
  [anywhere(seemsWell), -7],
  [anywhere(generalAdvice), -4],
  [anywhere(twice(tone.advising)), -8],
];

export const nothingEveryday = without(wholeText, ...CALMING.map(([concept]) => concept));
