import { gestationOn, isBorn, PREGNANCY_DAYS } from '../children/index.js';
import { PREGNANCY_WEEKS } from '../records/kinds/pregnancy.js';
import { addDays } from '../time/index.js';

const TRIMESTER_START_WEEKS = [0, 13, 28];

export const isOngoingPregnancy = (child) => !isBorn(child) && !child.archived;

const trimesterOf = (week) => TRIMESTER_START_WEEKS.filter((start) => week >= start).length;

/** The first and last date of a span of completed weeks. */
export const datesOfWeeks = (child, fromWeek, toWeek = fromWeek) => ({
  from: addDays(child.dueDate, fromWeek * 7 - PREGNANCY_DAYS),
  to: addDays(child.dueDate, toWeek * 7 + 6 - PREGNANCY_DAYS),
});

/** The gestation, with its trimester and the nearest week that has a page to read. */
export const progressOn = (child, date) => {
  const gestation = gestationOn(child, date);

  return {
    ...gestation,
    trimester: trimesterOf(gestation.weeks),
    readingWeek: Math.min(PREGNANCY_WEEKS.max, Math.max(PREGNANCY_WEEKS.min, gestation.weeks)),
  };
};
