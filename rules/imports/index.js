export { childrenIn, LEAVE_OUT, matchChoices, NEW_CHILD, suggestMatch } from './matchChildren.js';
export { DATE_ORDERS, readDate } from './moments.js';
export { planImport, planUndo } from './plan.js';
export { readBackup } from './readBackup.js';
export { readTrackerExport } from './readTrackerExport.js';
export { summarisePlan } from './summary.js';
