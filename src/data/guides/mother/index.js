import postnatalBleedingStitches from './postnatal-bleeding-stitches.js';
import caesareanRecovery from './caesarean-recovery.js';
import pelvicFloor from './pelvic-floor.js';
import postnatalExercise from './postnatal-exercise.js';
import postnatalMood from './postnatal-mood.js';
import breastCare from './breast-care.js';
import breastfeedingDiet from './breastfeeding-diet.js';
import sexContraception from './sex-contraception.js';
import bodyChanges from './body-changes.js';
import restSharingLoad from './rest-sharing-load.js';

export const motherGuides = [
  postnatalBleedingStitches,
  caesareanRecovery,
  pelvicFloor,
  postnatalExercise,
  postnatalMood,
  breastCare,
  breastfeedingDiet,
  sexContraception,
  bodyChanges,
  restSharingLoad,
];
