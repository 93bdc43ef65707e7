// An area is a function from `{child, parentIds, now, today, timeZone, random}` to records, each with
// its kind, an id that is the same on every run, and its fields.
export { care } from './care.js';
export { development } from './development.js';
export { growth } from './growth.js';
export { medicines } from './medicines.js';
export { schedules } from './schedules.js';
export { pregnancy } from './pregnancy.js';
export { recovery } from './recovery.js';
