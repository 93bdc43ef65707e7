// Dates and times as people type them into a form. The day comes before the month, as in Europe.
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { fromLocalDate, toLocalDate } from './calendar.js';

const DATE_SPELLINGS = [
  { shape: /^\d{4} \d\d? \d\d?$/, pattern: 'yyyy M d' },
  { shape: /^\d\d? \d\d? \d{4}$/, pattern: 'd M yyyy' },
  { shape: /^\d\d? \d\d? \d\d$/, pattern: 'd M yy' },
  { shape: /^\d{8}$/, pattern: 'ddMMyyyy' },
  { shape: /^\d\w* [a-z]{3,} \d{4}$/, pattern: 'do MMMM yyyy' },
  { shape: /^\d\w* [a-z]{3,} \d\d$/, pattern: 'do MMMM yy' },
  { shape: /^[a-z]{3,} \d\w* \d{4}$/, pattern: 'MMMM do yyyy' },
];

/** A calendar date, or null. `today` settles the century of a two-digit year. */
export const parseTypedDate = (typed, today) => {
  const text = typed
    .toLowerCase()
    .replace(/[\s.,/-]+/g, ' ')
    .replace(/\bsept\b/, 'sep')
    .trim();
  const spelling = DATE_SPELLINGS.find(({ shape }) => shape.test(text));
  const date = spelling && parse(text, spelling.pattern, toLocalDate(today));
  return isValid(date) ? fromLocalDate(date) : null;
};

/** Minutes after midnight from "9", "0930", "9:30" or "9.30", or null. */
export const parseTypedClock = (typed) => {
  const [, hours, minutes = 0] = /^(\d\d?)(?:[:.,h ]?(\d\d))?$/.exec(typed.trim()) ?? [];
  return hours < 24 && minutes < 60 ? Number(hours) * 60 + Number(minutes) : null;
};
