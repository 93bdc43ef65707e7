import { addDays, instantAt } from '../time/index.js';

const NINE_O_CLOCK = 9 * 60;

/** When to remind of something that falls on a date and has no time of its own. */
export const morningBefore = (date, days, timeZone) =>
  instantAt(addDays(date, -days), NINE_O_CLOCK, timeZone);
