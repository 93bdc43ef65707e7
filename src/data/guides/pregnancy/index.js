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
];
