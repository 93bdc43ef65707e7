// Hints that mean more as a pair, or at a certain age or week.
import {
  any,
  close,
  followedBy,
  near,
  ofMother,
  only,
  orLess,
  twice,
  within,
  without,
  words,
} from '../concepts.js';
import { breath } from '../signs/baby/breathing.js';
import { noUrine } from '../signs/baby/fluids.js';
import { softSpot } from '../signs/baby/headAndNeck.js';
import { batteryOrMagnet, medicine, poison } from '../signs/baby/poisoning.js';
import { rash } from '../signs/baby/skin.js';
import { broughtUp } from '../signs/baby/vomiting.js';
import { despair, firstPerson } from '../signs/mother/selfHarm.js';
import { contractions } from '../signs/pregnancy/labour.js';
import { movement } from '../signs/pregnancy/movements.js';
import * as body from '../words/body.js';
import { not, severe, unending, worsening } from '../words/degree.js';
import { fever, temperatureWithinLimits } from '../words/fever.js';
import { child } from '../words/people.js';
import { childIsBorn, fromWeek, mayBePregnant, underSixMonths } from '../words/stages.js';
import { blood, faint, feeding, pain, pale, refusing, shivering, sleepy } from '../words/states.js';
import * as accident from './hints/accidents.js';
import * as mind from './hints/mind.js';
import * as symptom from './hints/symptoms.js';
import * as telling from './hints/telling.js';

export const mouthOrThroat = any(body.lips, body.throat);
export const chestOrHeart = any(body.chest, body.ribs, body.heart);
export const headOrNeck = any(body.head, body.neck);
export const faceOrEyes = any(body.face, body.eyes);
export const otherPart = any(body.skin, body.belly, body.limbs, body.handsOrFeet);
export const nappyContents = any(body.nappy, body.stool, body.urine);

const vitalPart = any(mouthOrThroat, chestOrHeart, headOrNeck, faceOrEyes);
const anyColour = any(symptom.alarmingColour, symptom.otherColour);
const oddState = any(
  symptom.lowAlertness,
  symptom.oddMovement,
  symptom.oddLook,
  symptom.oddFeeling,
  symptom.oddWarmth,
  symptom.alarmingColour,
  pain,
);
const cannot = any(not, telling.failing);
const forSomeTime = any(telling.everSince, telling.timed, telling.justNow);

export const vitalPartAmiss = within(5, vitalPart, oddState);
export const oddlyColouredOutput = near(
  any(nappyContents, broughtUp),
  any(anyColour, telling.likened),
);
export const oddRash = near(
  rash,
  any(symptom.alarmingColour, symptom.oddWarmth, worsening, cannot),
);
export const badPain = near(any(pain, symptom.oddFeeling), any(severe, unending, worsening));
export const feverOrChills = any(fever, shivering);
export const feverInTheVulnerable = any(
  only(underSixMonths, without(fever, temperatureWithinLimits)),
  ofMother(fever),
  near(fever, orLess(92, 'days')),
);
export const feedsFailing = only(childIsBorn, near(feeding, any(cannot, refusing), forSomeTime));

export const movements = only(fromWeek(20), movement);
export const movementsChanged = near(movements, any(cannot, telling.changed, forSomeTime));
export const bumpOrTightenings = only(mayBePregnant, body.belly, contractions);
export const lossBelow = near(symptom.privateParts, any(symptom.wetness, anyColour, oddState));
export const wetInPregnancy = only(mayBePregnant, symptom.wetness);

export const hurtBySomething = near(
  accident.mishap,
  any(accident.hazard, vitalPart, bumpOrTightenings),
);
export const lifeAtRisk = any(
  breath,
  symptom.lowAlertness,
  symptom.oddMovement,
  body.throat,
  near(any(body.lips, body.face, body.skin, rash), symptom.alarmingColour),
);

export const alarmedByAChange = near(telling.changed, any(telling.fear, telling.weighingUpCare));

export const harmfulThing = any(poison, batteryOrMagnet);
export const gotAtSomething = near(
  any(harmfulThing, medicine, accident.container),
  any(accident.takenIn, accident.discovery),
);

const meOrMine = words({ en: 'me, us, my', de: 'mich, mir, uns, mein, meine, meinen' });
const he = words({ en: 'he, hes, hell', de: 'er' });

export const mindOnDeath = near(mind.leavingLife, any(mind.innerUrge, mind.darkMood));
export const mindOnRage = near(
  any(mind.rage, close(accident.mishap, child)),
  mind.innerUrge,
  firstPerson,
);
export const muchOfDeath = twice(mind.leavingLife);
export const muchDespair = twice(mind.darkMood);
export const muchUnreality = twice(mind.losingTouch);
export const coercedBySomeone = near(mind.coercion, any(mind.otherAdult, he), meOrMine);
export const muchCoercion = twice(mind.coercion);
export const ragingAdult = near(mind.otherAdult, mind.rage);
export const hurtBySomeone = close(followedBy(mind.otherAdult, accident.mishap, 6), meOrMine);

export const neverTrivial = any(
  breath,
  softSpot,
  noUrine,
  blood,
  fever,
  faint,
  sleepy,
  pale,
  symptom.oddMovement,
  despair,
);
