import { notBeforeBirth, usesCorrectedAge } from '../children/index.js';
import { addMonths, daysBetween, monthsBetween } from '../time/index.js';

/** The date that a born child's development is counted from: the due date while age is corrected. */
export const ageOriginOn = (child, date) =>
  usesCorrectedAge(child, date) ? child.dueDate : child.birthDate;

/** Calendar months with their fraction. Negative for a preterm baby before the due date. */
export const developmentMonthsOn = (child, date) => {
  // On a phone in a time zone further west, today can still be the day before the birth.
  const day = notBeforeBirth(child, date);
  const origin = ageOriginOn(child, day);
  const months = monthsBetween(origin, day);
  const monthStart = addMonths(origin, months);
  const monthLength = daysBetween(monthStart, addMonths(origin, months + 1));
  return months + daysBetween(monthStart, day) / monthLength;
};

/** The items of the latest age band that has begun. The last band also serves older children. */
export const itemsForAge = (items, months) => {
  const begun = items.filter((item) => item.fromMonths <= months);
  const latestStart = Math.max(...begun.map((item) => item.fromMonths));
  return begun.filter((item) => item.fromMonths === latestStart);
};
