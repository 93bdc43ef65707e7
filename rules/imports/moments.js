// Dates with a time of day, as trackers write them and as spreadsheets write them again.
import {
  clockMinutesAt,
  DAY,
  fromDayNumber,
  HOUR,
  instantAt,
  MINUTE,
  SECOND,
  toDayNumber,
} from '../time/index.js';
import { parseTypedDate } from '../time/typed.js';
import { parseDecimal } from '../units/index.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const LONGEST_MOMENT = 80;
const MONTHS = 12;
// Puts every two-digit year in this century.
const MID_CENTURY = '2050-01-01';
const SPREADSHEET_DAY_ZERO = toDayNumber('1899-12-30');

const OFFSET = /(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d):?(\d\d))$/;
const DATE_AND_CLOCK =
  /^(.*\d)(?:t|[., ]* (?:at |- )?)(\d\d?)[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)?$/;
const SPREADSHEET_NUMBER = /^\d{5}(?:[.,]\d+)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const YEAR_LAST = /^(\d\d?)([./ -]) ?(\d\d?)[./ -] ?(\d\d|\d{4})$/;

const splitSpreadsheetNumber = (text) => {
  const time = Math.round((parseDecimal(text) * DAY) / SECOND) * SECOND;
  return { date: fromDayNumber(SPREADSHEET_DAY_ZERO + Math.floor(time / DAY)), time: time % DAY };
};

const splitDateAndClock = (text) => {
  const [, date, hours, minutes, seconds = 0, half] = DATE_AND_CLOCK.exec(text) ?? [];
  if (!date || hours > (half ? 12 : 23) || minutes > 59 || seconds > 59) return null;

  const afternoon = half === 'p' ? 12 : 0;
  const hour = half ? (hours % 12) + afternoon : hours;
  return {
    date: date.replace(WEEKDAY, ''),
    time: hour * HOUR + minutes * MINUTE + seconds * SECOND,
  };
};

/** The date as it is written, the time since midnight, and any offset from UTC. Null if unreadable. */
export const splitMoment = (written = '') => {
  if (written === '' || written.length > LONGEST_MOMENT) return null;

  const text = written.toLowerCase().replace(/\s+/g, ' ').trim();
  const [zone, sign, hours = 0, minutes = 0] = OFFSET.exec(text) ?? [];
  const local = zone ? text.slice(0, -zone.length).trim() : text;
  const parts = SPREADSHEET_NUMBER.test(local)
    ? splitSpreadsheetNumber(local)
    : splitDateAndClock(local);
  if (!parts || !zone) return parts;

  return { ...parts, offset: (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE) };
};

/** A written date as a calendar date, or null. */
export const readDate = (written, dateOrder) => {
  const dayFirst = dateOrder === 'monthFirst' ? written.replace(YEAR_LAST, '$3 $1 $4') : written;
  const date = parseTypedDate(dayFirst, MID_CENTURY);
  return date?.startsWith('20') ? date : null;
};

/**
 * Whether day or month comes first, judged over all the dates of a file. What the dates prove
 * counts most, then the parent's answer, then custom: nobody writes the month first with dots.
 *
 * @returns {{dateOrder: string} | {example: string}} The example is a date that stays ambiguous.
 */
export const settleDateOrder = (writtenDates, { answer, usual }) => {
  const dates = [...new Set(writtenDates)]
    .map((written) => YEAR_LAST.exec(written))
    .filter(Boolean)
    .map(([written, first, separator, second]) => ({
      written,
      separator,
      first: Number(first),
      second: Number(second),
    }))
    .filter(({ written }) => DATE_ORDERS.some((order) => readDate(written, order)));

  const provesDayFirst = dates.some(({ first }) => first > MONTHS);
  const provesMonthFirst = dates.some(({ second }) => second > MONTHS);
  if (provesDayFirst !== provesMonthFirst) {
    return { dateOrder: provesDayFirst ? 'dayFirst' : 'monthFirst' };
  }
  if (answer) return { dateOrder: answer };

  const doubtful = dates.find(
    ({ first, second, separator }) =>
      first !== second && Math.max(first, second) <= MONTHS && separator !== '.',
  );
  if (!doubtful) return { dateOrder: 'dayFirst' };
  return usual ? { dateOrder: usual } : { example: doubtful.written };
};

/** Gives a function from a split moment to its instant, which is NaN if it cannot be read. */
export const createInstantReader = ({ dateOrder, timeZone }) => {
  const dates = new Map();

  return (moment, { notBefore = -Infinity } = {}) => {
    if (!moment) return NaN;
    if (!dates.has(moment.date)) dates.set(moment.date, readDate(moment.date, dateOrder));

    const { time, offset } = moment;
    const date = dates.get(moment.date);
    if (!date) return NaN;
    if (offset !== undefined) return toDayNumber(date) * DAY + time - offset;

    const clockMinutes = Math.floor(time / MINUTE);
    const instant = instantAt(date, clockMinutes, timeZone) + (time % MINUTE);
    // On the night when the clocks go back, a feed can run from 02:50 to 02:10.
    const isSecondTime =
      instant < notBefore && clockMinutesAt(instant + HOUR, timeZone) === clockMinutes;
    return isSecondTime ? instant + HOUR : instant;
  };
};
