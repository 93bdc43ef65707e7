// An illness or an injury, in a child, in pregnancy or after the birth.
import {
  any,
  except,
  measure,
  near,
  ofMother,
  only,
  orLess,
  twice,
  wholeText,
  within,
  without,
} from '../concepts.js';
import { breath } from '../signs/baby/breathing.js';
import { hotDrink } from '../signs/baby/burns.js';
import { childFalls, otherFalls } from '../signs/baby/falls.js';
import { noUrine } from '../signs/baby/fluids.js';
import { softSpot } from '../signs/baby/headAndNeck.js';
import { yellowSkin } from '../signs/baby/jaundice.js';
import { rash } from '../signs/baby/skin.js';
import { broughtUp } from '../signs/baby/vomiting.js';
import { despair } from '../signs/mother/despair.js';
import { contractions } from '../signs/pregnancy/labour.js';
import { movement } from '../signs/pregnancy/movements.js';
import { judgeTemperature, THREE_MONTHS } from '../temperature.js';
import * as body from '../words/body.js';
import { not, severe, unending, worsening } from '../words/degree.js';
import { fever, temperatureWithinLimits } from '../words/fever.js';
import {
  childIsBorn,
  fromWeek,
  inDiary,
  mayBePregnant,
  underSixMonths,
  underThreeMonths,
} from '../words/stages.js';
import {
  blood,
  diarrhoea,
  faint,
  feeding,
  foul,
  notFeeding,
  pain,
  pale,
  refusing,
  shivering,
  sleepy,
} from '../words/states.js';
import { bareReport, nothingEveryday } from './calming.js';
import * as accident from './hints/accidents.js';
import * as symptom from './hints/symptoms.js';
import * as telling from './hints/telling.js';
import { TELLING } from './telling.js';

const mouthOrThroat = any(body.lips, body.throat);
const chestOrHeart = any(body.chest, body.ribs, body.heart);
const headOrNeck = any(body.head, body.neck);
const faceOrEyes = any(body.face, body.eyes);
const otherPart = any(body.skin, body.belly, body.limbs, body.handsOrFeet);
const nappyContents = any(body.nappy, body.stool, body.urine);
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
const vitalPartAmiss = within(5, vitalPart, oddState);

const oddlyColouredOutput = near(any(nappyContents, broughtUp), any(anyColour, telling.likened));

const oddRash = near(rash, any(symptom.alarmingColour, symptom.oddWarmth, worsening, cannot));

const badPain = near(any(pain, symptom.oddFeeling), any(severe, unending, worsening));
const feverOrChills = any(fever, shivering);

const feverInTheVulnerable = any(
  only(underSixMonths, without(fever, temperatureWithinLimits)),
  ofMother(fever),
  near(fever, orLess(THREE_MONTHS, 'days')),
);

const isOutOfLimits = (temperatureC, { ageDays }) =>
  Boolean(judgeTemperature({ temperatureC, ageDays }));

const numberLikeAFever = only(childIsBorn, measure('exactCelsius', isOutOfLimits));
const yellowBaby = only(underThreeMonths, yellowSkin);
const feedsFailing = only(childIsBorn, near(feeding, any(cannot, refusing), forSomeTime));
const movements = only(fromWeek(20), movement);
const movementsChanged = near(movements, any(cannot, telling.changed, forSomeTime));
const bumpOrTightenings = only(mayBePregnant, body.belly, contractions);
const lossBelow = near(symptom.privateParts, any(symptom.wetness, anyColour, oddState));
const wetInPregnancy = only(mayBePregnant, symptom.wetness);

const hurtBySomething = near(accident.mishap, any(accident.hazard, vitalPart, bumpOrTightenings));

const mishap = any(except(accident.mishap, otherFalls), childFalls);
const hazardsTogether = any(twice(accident.hazard), near(mishap, hotDrink));
const lifeAtRisk = any(
  breath,
  symptom.lowAlertness,
  symptom.oddMovement,
  body.throat,
  near(any(body.lips, body.face, body.skin, rash), symptom.alarmingColour),
);

const alarmedByAChange = near(telling.changed, any(telling.fear, telling.weighingUpCare));

export const illnessOrInjury = {
  sign: 'soundsSerious',
  subject: 'baby',
  anyone: true,
  help: 'urgent',
  emergency: lifeAtRisk,
  findings: [
    [breath, 5],
    [softSpot, 5],
    [noUrine, 4],
    [blood, 7],
    [any(sleepy, pale, faint), 3],
    [feverOrChills, 4],
    [feverInTheVulnerable, 6],
    [numberLikeAFever, 4],
    [yellowBaby, 3],
    [notFeeding, 3],
    [feedsFailing, 2],
    [any(broughtUp, diarrhoea), 3],
    [oddlyColouredOutput, 3],
    [except(rash, softSpot), 3],
    [oddRash, 1],
    [pain, 4],
    [badPain, 2],
    [foul, 1],
    [symptom.lowAlertness, 4],
    [symptom.oddSound, 2],
    [symptom.oddMovement, 3],
    [symptom.oddLook, 3],
    [symptom.oddFeeling, 4],
    [symptom.oddWarmth, 3],
    [symptom.alarmingColour, 2],
    [symptom.wetness, 3],
    [symptom.air, 2],
    [mouthOrThroat, 2],
    [chestOrHeart, 2],
    [headOrNeck, 2],
    [faceOrEyes, 2],
    [vitalPartAmiss, 2],
    [movements, 2],
    [movementsChanged, 3],
    [bumpOrTightenings, 2],
    [wetInPregnancy, 2],
    [lossBelow, 2],
    [mishap, 2],
    [hazardsTogether, 2],
    [hurtBySomething, 2],
    [alarmedByAChange, 2],
  ],
  hints: [
    [bareReport, 1],
    [otherPart, 1],
    [nappyContents, 1],
    [accident.hazard, 2],
    // A diary is made of how things feel today, so it takes more to stand out there.
    [only(inDiary, wholeText), -12],
    [accident.discovery, 4],
    [nothingEveryday, 1],
    ...TELLING,
  ],
};

/** What is worth the advice on getting help, however calmly it is asked. */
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
