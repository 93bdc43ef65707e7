import { morningBefore } from '../reminders/morning.js';
import { addDays, daysBetween } from '../time/index.js';

const REMINDER_DAYS_BEFORE = 2;

const statusOn = (date, startDate, easeDate) => {
  if (date < startDate) return 'ahead';
  return date <= easeDate ? 'current' : 'past';
};

const startDateOf = (child, leap) => addDays(child.dueDate, leap.startDay);

/** A leap's dates for one child. They count from the due date, whenever the birth was. */
export const leapWindowOn = (child, date, leap) => {
  const startDate = startDateOf(child, leap);
  const easeDate = addDays(child.dueDate, leap.endDay);

  return {
    leap,
    startDate,
    easeDate,
    status: statusOn(date, startDate, easeDate),
    daysToStart: daysBetween(date, startDate),
    daysToEase: daysBetween(date, easeDate),
  };
};

/** The window that the child is in, or else the next one. Null after the last. */
export const currentOrNextLeapOn = (child, date, leaps) =>
  leaps.map((leap) => leapWindowOn(child, date, leap)).find(({ status }) => status !== 'past') ??
  null;

export const leapReminderAt = (child, leap, timeZone) =>
  morningBefore(startDateOf(child, leap), REMINDER_DAYS_BEFORE, timeZone);
