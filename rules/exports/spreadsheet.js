import Papa from 'papaparse';

import { wallClockAt } from '../time/index.js';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that already has an apostrophe before such a sign gets one more, so that reading undoes it.
const FORMULA = /^'*[=+\-@\t\r]/;

export const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

/** A CSV file in which no text can be taken for a formula. */
export const toCsv = (headings, rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { escapeFormulae: FORMULA })}\r\n`;

/** "2026-03-28 14:05:30", which spreadsheets read as a time in any country. */
export const localTime = (instant, timeZone) =>
  new Date(wallClockAt(instant, timeZone)).toISOString().slice(0, 19).replace('T', ' ');

export const hoursAndMinutes = (duration) => new Date(duration).toISOString().slice(11, 16);

/** "UTC+01:00" */
export const utcOffset = (instant, timeZone) => {
  const offset = wallClockAt(instant, timeZone) - instant;
  return `UTC${offset < 0 ? '-' : '+'}${hoursAndMinutes(Math.abs(offset))}`;
};
