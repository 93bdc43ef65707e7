import pregnancyNausea from './pregnancy-nausea.js';
import pregnancyFoodDrink from './pregnancy-food-drink.js';
import pregnancySupplementsMedicines from './pregnancy-supplements-medicines.js';
import antenatalChecks from './antenatal-checks.js';
import pregnancyVaccinations from './pregnancy-vaccinations.js';
import gestationalDiabetes from './gestational-diabetes.js';
import pregnancyExerciseWeight from './pregnancy-exercise-weight.js';
import pregnancyAches from './pregnancy-aches.js';
import pregnancyDigestion from './pregnancy-digestion.js';
import pregnancySleep from './pregnancy-sleep.js';
import babyMovements from './baby-movements.js';
import pregnancyTravelWork from './pregnancy-travel-work.js';
import pregnancyFeelings from './pregnancy-feelings.js';
import hospitalBagEquipment from './hospital-bag-equipment.js';
import birthChoicesPainRelief from './birth-choices-pain-relief.js';
import signsOfLabour from './signs-of-labour.js';
import overdueInduction from './overdue-induction.js';
import breechPlannedCaesarean from './breech-planned-caesarean.js';

export const pregnancyGuides = [
  pregnancyNausea,
  pregnancyFoodDrink,
  pregnancySupplementsMedicines,
  antenatalChecks,
  pregnancyVaccinations,
  gestationalDiabetes,
  pregnancyExerciseWeight,
  pregnancyAches,
  pregnancyDigestion,
  pregnancySleep,
  babyMovements,
  pregnancyTravelWork,
  pregnancyFeelings,
  hospitalBagEquipment,
  birthChoicesPainRelief,
  signsOfLabour,
  overdueInduction,
  breechPlannedCaesarean,
];
