// A window runs `from` one offset after the birth to the day `before` another, and `when` words it.

export const days = (count) => ({ days: count });
export const weeks = (count) => ({ days: 7 * count });
export const months = (count) => ({ months: count });
export const years = (count) => ({ months: 12 * count });

/** The first such day of the year, as in "09-01", on which the child has reached `age`. */
export const next = (monthAndDay, age) => ({ ...age, next: monthAndDay });

export const between = (from, before, when) => ({ from, before, when });

const OFFSETS = { day: days, week: weeks, month: months, year: years };

const spanText = (first, last) => (first === last ? `${first}` : `${first}–${last}`);

/** Completed ages: "at 2 months" lasts for as long as the child is 2 months old. */
const atAge =
  (unit) =>
  (first, last = first) => {
    const when = `At ${spanText(first, last)} ${unit}${last === 1 ? '' : 's'}`;
    return between(OFFSETS[unit](first), OFFSETS[unit](last + 1), when);
  };

export const atWeeks = atAge('week');
export const atMonths = atAge('month');
export const atYears = atAge('year');

/** Ordinal ages, as Germany and Austria count: in "month 3 of life" the child is 2 months old. */
const inPeriodOfLife =
  (unit) =>
  (first, last = first) => {
    const when = `In ${unit}${first === last ? '' : 's'} ${spanText(first, last)} of life`;
    return between(OFFSETS[unit](first - 1), OFFSETS[unit](last), when);
  };

export const daysOfLife = inPeriodOfLife('day');
export const weeksOfLife = inPeriodOfLife('week');
export const monthsOfLife = inPeriodOfLife('month');
