// A calendar date is `YYYY-MM-DD` and belongs to no time zone. Such strings sort by date.
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { DAY } from './units.js';

/** Days since 1970-01-01. */
export const toDayNumber = (date) => Date.parse(date) / DAY;

// Writing out a date is the slowest part of a loop over entries, and neighbours mostly share one.
let lastWritten = { dayNumber: 0, date: '1970-01-01' };

export const fromDayNumber = (dayNumber) => {
  if (dayNumber !== lastWritten.dayNumber) {
    lastWritten = { dayNumber, date: new Date(dayNumber * DAY).toISOString().slice(0, 10) };
  }
  return lastWritten.date;
};

/** The Date that pickers and date-fns read as this calendar date. */
export const toLocalDate = (date) => parseISO(date);

export const fromLocalDate = (localDate) => lightFormat(localDate, 'yyyy-MM-dd');

export const addDays = (date, days) => fromDayNumber(toDayNumber(date) + days);

/** 31 January plus one month is the last day of February. */
export const addMonths = (date, months) =>
  fromLocalDate(addCalendarMonths(toLocalDate(date), months));

export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);

/** Completed months. */
export const monthsBetween = (from, to) => {
  const months = differenceInCalendarMonths(toLocalDate(to), toLocalDate(from));
  return addMonths(from, months) > to ? months - 1 : months;
};

/** Every date from the first to the last, both included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** The last `count` dates, ending with `date`. */
export const datesUpTo = (date, count) => datesBetween(addDays(date, 1 - count), date);
