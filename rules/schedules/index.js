export { doneFields, expectedPlanFor, identityOf, planFor } from './plan.js';
export { visitsOf, withStatus } from './visits.js';
