import { format as formatDate } from 'date-fns/format';

import { ageDaysOn, gestationOn, isBorn } from '../../rules/children/index.js';
import {
  clockMinutesAt,
  dateAt,
  DAY,
  daysBetween,
  MINUTE,
  monthsBetween,
  SECOND,
  toLocalDate,
} from '../../rules/time/index.js';
import { fromStored } from '../../rules/units/index.js';

const NEAR_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

const twoDigits = (number) => String(number).padStart(2, '0');

/** 545 minutes after midnight is "09:05". */
export const formatClock = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** "04:07", or "1:04:07" from an hour on. */
export const formatStopwatch = (duration) => {
  const seconds = Math.max(0, Math.floor(duration / SECOND));
  const hours = Math.floor(seconds / 3600);
  const rest = formatClock(seconds % 3600);
  return hours > 0 ? `${hours}:${rest}` : rest;
};

/** Joins the parts of a line of details, leaving out the empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

const formatDuration = (t, duration) => {
  const total = Math.max(0, Math.round(duration / MINUTE));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
};

const formatAgo = (t, elapsed) => {
  if (elapsed < MINUTE) return t('time.justNow');
  if (elapsed >= 2 * DAY) return t('time.daysAgo', { count: Math.floor(elapsed / DAY) });
  return t('time.ago', { duration: formatDuration(t, elapsed) });
};

const formatAge = (t, child, date) => {
  if (!isBorn(child)) return t('age.pregnancy', gestationOn(child, date));

  const days = Math.max(0, ageDaysOn(child, date));
  const months = monthsBetween(child.birthDate, date);
  if (days < 14) return t('age.days', { count: days });
  if (months < 3) return t('age.weeks', { count: Math.floor(days / 7) });
  if (months < 36) return t('age.months', { count: months });
  return t('age.years', { count: Math.floor(months / 12) });
};

/** How times, dates and amounts are written everywhere in the app. */
export const createFormat = ({ t, timeZone, today, units }) => {
  const withYearIfNeeded = (date, pattern) =>
    formatDate(toLocalDate(date), date.startsWith(today.slice(0, 4)) ? pattern : `${pattern} yyyy`);

  const time = (instant) => formatClock(clockMinutesAt(instant, timeZone));

  const day = (date) => {
    const nearDay = NEAR_DAYS[daysBetween(today, date)];
    return nearDay ? t(nearDay) : withYearIfNeeded(date, 'EEE d MMM');
  };

  const amountIn = (unit) => (stored) => `${fromStored(stored, unit)} ${unit}`;

  return {
    units,
    time,
    day,
    date: (date) => withYearIfNeeded(date, 'd MMM'),
    fullDate: (date) => formatDate(toLocalDate(date), 'd MMMM yyyy'),
    dayAndMonth: (date) => formatDate(toLocalDate(date), 'd MMM'),
    weekday: (date) => formatDate(toLocalDate(date), 'EEE'),
    dayAndTime: (instant) => `${day(dateAt(instant, timeZone))}, ${time(instant)}`,
    duration: (duration) => formatDuration(t, duration),
    ago: (instant, now) => formatAgo(t, now - instant),
    age: (child, date = today) => formatAge(t, child, date),
    childName: (child) => child.name || t('children.unnamed'),
    volume: amountIn(units.volume),
    weight: amountIn(units.weight),
    length: amountIn(units.length),
    temperature: amountIn(units.temperature),
  };
};
