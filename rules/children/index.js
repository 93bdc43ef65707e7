import { daysBetween, monthsBetween } from '../time/index.js';

export const PREGNANCY_DAYS = 280;
export const TERM_WEEK = 37;

const CORRECTED_UNTIL_MONTHS = 24;

export const isBorn = (child) => child.mode === 'baby';

/** Days since the birth. Before it, days relative to the due date, so usually negative. */
export const ageDaysOn = (child, date) => daysBetween(child.birthDate ?? child.dueDate, date);

/** How far along a pregnancy is: 26+5 is `{ weeks: 26, days: 5 }`. */
export const gestationOn = (child, date) => {
  const daysToGo = daysBetween(date, child.dueDate);
  const totalDays = Math.max(0, PREGNANCY_DAYS - daysToGo);
  return { weeks: Math.floor(totalDays / 7), days: totalDays % 7, totalDays, daysToGo };
};

export const isPreterm = (child) =>
  isBorn(child) && gestationOn(child, child.birthDate).weeks < TERM_WEEK;

export const usesCorrectedAge = (child, date) =>
  isPreterm(child) && monthsBetween(child.birthDate, date) < CORRECTED_UNTIL_MONTHS;

/** Counted from the due date for a child born before 37 weeks, until the second birthday. */
export const correctedAgeDaysOn = (child, date) =>
  usesCorrectedAge(child, date) ? daysBetween(child.dueDate, date) : ageDaysOn(child, date);

/** The age as the warning check and the guide search take it. */
export const stageOn = (child, date) =>
  isBorn(child)
    ? { ageDays: ageDaysOn(child, date), pregnancyWeek: null }
    : { ageDays: null, pregnancyWeek: gestationOn(child, date).weeks };

export const notBeforeBirth = (child, date) => (date < child.birthDate ? child.birthDate : date);

/** A problem for each of the `dates`, given by field, that lies before the birth. */
export const beforeBirthProblems = (child, dates) =>
  Object.entries(dates)
    .filter(([, date]) => date && date < child.birthDate)
    .map(([field]) => ({ field, message: 'validation.beforeBirth' }));
