import { least } from 'd3-array';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { addDays, fromDayNumber, toDayNumber } from './calendar.js';
import { DAY, HOUR, MINUTE, MINUTES_PER_DAY } from './units.js';

const WEEK = 7 * DAY;

// Zone look-ups are slow on phones and are needed in loops over entries, so they are remembered.
const offsetsByZone = new Map();

const lookUpOffset = (instant, timeZone) =>
  -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(instant, timeZone, 'xxx')}`);

const rememberedOffset = (instant, timeZone) => {
  if (!offsetsByZone.has(timeZone)) offsetsByZone.set(timeZone, new Map());
  const offsets = offsetsByZone.get(timeZone);
  if (!offsets.has(instant)) offsets.set(instant, lookUpOffset(instant, timeZone));
  return offsets.get(instant);
};

/** A week or day that begins and ends with the same offset has no clock change inside it. */
const offsetAt = (instant, timeZone) => {
  for (const span of [WEEK, DAY]) {
    const spanStart = Math.floor(instant / span) * span;
    const offset = rememberedOffset(spanStart, timeZone);
    if (offset === rememberedOffset(spanStart + span, timeZone)) return offset;
  }
  return lookUpOffset(instant, timeZone);
};

/** The instant at which UTC shows what the zone's clock shows now. */
export const wallClockAt = (instant, timeZone) => instant + offsetAt(instant, timeZone);

/** The calendar date of an instant. */
export const dateAt = (instant, timeZone) =>
  fromDayNumber(Math.floor(wallClockAt(instant, timeZone) / DAY));

/** What the clock shows at an instant, in whole minutes after 00:00. */
export const clockMinutesAt = (instant, timeZone) =>
  Math.floor(wallClockAt(instant, timeZone) / MINUTE) % MINUTES_PER_DAY;

/**
 * The instant when the clock shows a time on a date. A time that a clock change repeats means its
 * first occurrence, and one that it skips moves forward with the clock.
 */
export const instantAt = (date, clockMinutes, timeZone) => {
  const wallClock = toDayNumber(date) * DAY + clockMinutes * MINUTE;
  const candidates = [wallClock - DAY, wallClock + DAY].map(
    (nearby) => wallClock - offsetAt(nearby, timeZone),
  );
  const exact = candidates.find((instant) => wallClockAt(instant, timeZone) === wallClock);
  return exact ?? candidates[0];
};

export const startOfDate = (date, timeZone) => instantAt(date, 0, timeZone);

/** The first instant that is no longer on the date. */
export const endOfDate = (date, timeZone) => startOfDate(addDays(date, 1), timeZone);

/** The shorter way round the clock: 23:50 and 00:10 are 20 minutes apart. */
export const clockDistance = (minutesA, minutesB) => {
  const distance = Math.abs(minutesA - minutesB);
  return Math.min(distance, MINUTES_PER_DAY - distance);
};

/**
 * The instant nearest to `near` at which the clock shows a time. A time that is still to come by
 * more than a slip of an hour means the day before: 23:50, typed at 00:10, was last night.
 */
export const nearestInstantAt = (clockMinutes, { near, now, timeZone }) => {
  const nearDate = dateAt(near, timeZone);
  const candidates = [-1, 0, 1]
    .map((days) => instantAt(addDays(nearDate, days), clockMinutes, timeZone))
    .filter((instant, index) => index === 0 || instant <= now + HOUR);
  return least(candidates, (instant) => Math.abs(instant - near));
};
