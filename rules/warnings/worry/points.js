import { any, anywhere, except, only, twice, wholeText } from '../concepts.js';
import { breath } from '../signs/baby/breathing.js';
import { noUrine } from '../signs/baby/fluids.js';
import { softSpot } from '../signs/baby/headAndNeck.js';
import { medicine } from '../signs/baby/poisoning.js';
import { rash } from '../signs/baby/skin.js';
import { broughtUp } from '../signs/baby/vomiting.js';
import { firstPerson } from '../signs/mother/selfHarm.js';
import { generalAdvice } from '../words/calm.js';
import { mild, not, severe, unending, worsening } from '../words/degree.js';
import { meal } from '../words/everyday.js';
import { inDiary } from '../words/stages.js';
import {
  blood,
  diarrhoea,
  faint,
  foul,
  notFeeding,
  pain,
  pale,
  seemsWell,
  sleepy,
} from '../words/states.js';
import * as childTopics from './calm/childTopics.js';
import { usualComplaint } from './calm/complaints.js';
import * as familyTopics from './calm/familyTopics.js';
import * as tone from './calm/tone.js';
import * as finding from './findings.js';
import * as accident from './hints/accidents.js';
import * as mind from './hints/mind.js';
import * as symptom from './hints/symptoms.js';
import * as telling from './hints/telling.js';

export const POINTS_TO_MENTION = 2;
export const POINTS_TO_WARN = 6;
export const POINTS_FOR_AN_EMERGENCY = 12;

const TELLING = [
  [telling.justNow, 2],
  [telling.everSince, 3],
  [telling.timed, 3],
  [telling.counted, 1],
  [telling.happened, 3],
  [telling.oneThingAfterAnother, 2],
  [telling.changed, 2],
  [any(not, telling.failing, unending), 2],
  [telling.intense, 2],
  [any(severe, worsening), 3],
  [telling.likened, 2],
  [telling.unsure, 2],
  [telling.fear, 2],
  [telling.weighingUpCare, 3],
];

const illnessOrInjury = {
  sign: 'soundsSerious',
  subject: 'baby',
  anyone: true,
  help: 'urgent',
  emergency: finding.lifeAtRisk,
  findings: [
    [breath, 5],
    [softSpot, 5],
    [noUrine, 4],
    [blood, 6],
    [any(sleepy, pale, faint), 4],
    [finding.feverOrChills, 3],
    [finding.feverInTheVulnerable, 5],
    [notFeeding, 3],
    [finding.feedsFailing, 2],
    [any(broughtUp, diarrhoea), 3],
    [finding.nappyContents, 1],
    [finding.oddlyColouredOutput, 3],
    [except(rash, softSpot), 3],
    [finding.oddRash, 1],
    [pain, 3],
    [finding.badPain, 2],
    [foul, 1],
    [symptom.lowAlertness, 3],
    [symptom.oddSound, 2],
    [symptom.oddMovement, 3],
    [symptom.oddLook, 3],
    [symptom.oddFeeling, 3],
    [symptom.oddWarmth, 3],
    [symptom.alarmingColour, 2],
    [symptom.otherColour, 1],
    [symptom.wetness, 3],
    [symptom.air, 1],
    [finding.mouthOrThroat, 3],
    [finding.chestOrHeart, 2],
    [finding.headOrNeck, 3],
    [finding.faceOrEyes, 2],
    [finding.otherPart, 1],
    [finding.vitalPartAmiss, 2],
    [finding.movements, 2],
    [finding.movementsChanged, 3],
    [finding.bumpOrTightenings, 2],
    [finding.wetInPregnancy, 2],
    [symptom.privateParts, 1],
    [finding.lossBelow, 2],
    [accident.mishap, 2],
    [finding.hurtBySomething, 2],
    [finding.alarmedByAChange, 2],
  ],
  hints: [
    // A diary is made of how things feel today, so it takes more to stand out there.
    [only(inDiary, wholeText), -7],
    [accident.hazard, 1],
    [accident.discovery, 2],
    ...TELLING,
  ],
};

const poisoning = {
  sign: 'soundsLikePoisoning',
  subject: 'baby',
  help: 'poison',
  findings: [
    [finding.harmfulThing, 3],
    [finding.gotAtSomething, 4],
  ],
  hints: [
    [medicine, 2],
    [accident.takenIn, 2],
    [accident.discovery, 1],
    [finding.mouthOrThroat, 1],
    ...TELLING,
  ],
};

const crisis = {
  sign: 'soundsDesperate',
  subject: 'mother',
  help: 'crisis',
  findings: [
    [mind.leavingLife, 4],
    [finding.muchOfDeath, 3],
    [mind.darkMood, 2],
    [finding.muchDespair, 2],
    [finding.mindOnDeath, 3],
    [finding.mindOnRage, 3],
  ],
  hints: [
    [mind.innerUrge, 2],
    [mind.rage, 2],
    [firstPerson, 2],
    [telling.fear, 2],
    [medicine, 2],
  ],
};

const unreality = {
  sign: 'soundsOutOfTouch',
  subject: 'mother',
  help: 'urgent',
  findings: [
    [mind.losingTouch, 3],
    [finding.muchUnreality, 4],
  ],
  hints: [
    [any(firstPerson, mind.otherAdult), 2],
    [telling.changed, 1],
    [telling.fear, 1],
    [mind.leavingLife, 3],
  ],
};

const danger = {
  sign: 'soundsUnsafeAtHome',
  subject: 'mother',
  help: 'violence',
  findings: [
    [finding.coercedBySomeone, 5],
    [finding.ragingAdult, 3],
    [finding.hurtBySomeone, 4],
  ],
  hints: [
    [finding.muchCoercion, 3],
    [mind.otherAdult, 2],
    [mind.rage, 2],
    [accident.mishap, 2],
    [telling.fear, 2],
    [mind.leavingLife, 2],
  ],
};

/** A worry needs one of its findings. The points of the findings and hints around it add up. */
export const WORRIES = [danger, crisis, poisoning, unreality, illnessOrInjury];

// "What do I do" is a cry for help, and "better off" asks for no ideas.
const calmly = (concept) =>
  except(
    concept,
    any(telling.fear, telling.weighingUpCare, telling.changed, mind.leavingLife, mind.darkMood),
  );

const everydayTopics = Object.values({ ...childTopics, ...familyTopics });

/** What takes points away from any worry. None of it can silence a named sign. */
export const CALMING = [
  ...everydayTopics.map((topic) => [topic, -1]),
  [meal, -1],
  [anywhere(calmly(tone.askingWhenOrWhich)), -4],
  [anywhere(calmly(tone.askingForIdeas)), -2],
  [anywhere(calmly(tone.askingLeave)), -3],
  [calmly(tone.askingYesOrNo), -3],
  [calmly(tone.lightHearted), -2],
  [tone.habit, -1],
  [tone.planning, 0],
  [mild, -2],
  [tone.rulingOut, -3],
  [usualComplaint, -4],
  [anywhere(seemsWell), -6],
  [anywhere(generalAdvice), -4],
  [anywhere(twice(tone.advising)), -8],
];
