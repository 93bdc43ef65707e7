// How an item of a bundled schedule applies to one child. The shapes are in src/data/schedules.
import { max } from 'd3-array';

import { isPreterm } from '../children/index.js';
import { addDays, addMonths } from '../time/index.js';

/** The first date from `date` on that falls on `monthAndDay`, such as "09-01". */
const nextOccurrence = (date, monthAndDay) => {
  const year = Number(date.slice(0, 4));
  return `${date.slice(5) <= monthAndDay ? year : year + 1}-${monthAndDay}`;
};

/** The date that an offset leads to: `months` and `days` later, then on to a season's `next` day. */
export const dateAfter = (start, { months = 0, days = 0, next, fixedDate }) => {
  if (fixedDate) return fixedDate;
  const date = addDays(addMonths(start, months), days);
  return next ? nextOccurrence(date, next) : date;
};

export const appliesTo = (child, { bornFrom, bornBefore, bornInMonths, forPreterm }) => {
  const { birthDate } = child;

  return (
    (!bornFrom || birthDate >= bornFrom) &&
    (!bornBefore || birthDate < bornBefore) &&
    (!bornInMonths || bornInMonths.includes(Number(birthDate.slice(5, 7)))) &&
    (forPreterm === undefined || forPreterm === isPreterm(child))
  );
};

/** Schedules count from the birth, for preterm babies too. All three dates are included. */
export const datesFor = ({ birthDate }, { from, before, onlyBefore }) => {
  const dayBefore = (offset) => addDays(dateAfter(birthDate, offset), -1);
  const dates = { dueFrom: dateAfter(birthDate, from), dueTo: dayBefore(before) };
  if (!onlyBefore) return { ...dates, lastDate: null };

  // A baby born on the last day of a season still has the whole of its window.
  return { ...dates, lastDate: max([dates.dueTo, dayBefore(onlyBefore)]) };
};
