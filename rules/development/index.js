export { developmentMonthsOn, itemsForAge } from './age.js';
export { journeyOn } from './journey.js';
export { currentOrNextLeapOn, leapReminderAt, leapWindowOn } from './leaps.js';
export { playOn } from './play.js';
export { leapReminderTick, leapSignTick, milestoneTick, playChoiceTick } from './ticks.js';
