export { expectedPlanFor, planFor } from './plan.js';
export {
  doneFields,
  firstOfEachSeries,
  identityOf,
  isForEveryChild,
  likelyDoneDate,
  validateDoneDate,
} from './ticks.js';
export { visitsOf, withStatus } from './visits.js';
