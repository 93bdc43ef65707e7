import { dateAt } from '../time/index.js';
import { hasAutoStopped, isRunning } from './timers.js';

const whyItCannotRun = (entry, { previous, events, now }) => {
  if (hasAutoStopped(entry, now)) return 'validation.tooOldToRun';
  const ranBefore = previous && isRunning(previous, now) && previous.childId === entry.childId;
  if (!isRunning(entry, now) || ranBefore) return null;

  const others = events.filter(({ id, type }) => id !== entry.id && type === entry.type);
  if (others.some((other) => isRunning(other, now))) return 'validation.alreadyRunning';
  const isOvertaken = others.some(({ startAt }) => startAt > entry.startAt && startAt <= now);
  return isOvertaken ? 'validation.overtaken' : null;
};

/**
 * Slips that an entry's own schema cannot see, since they depend on its child and that child's
 * other `events`. They stop a form, never a sync.
 */
export const entryProblems = (fields, { child, previous, events, now, timeZone }) => {
  const entry = { ...previous, ...fields };
  const hasMoved = entry.startAt !== previous?.startAt || entry.childId !== previous?.childId;
  if (hasMoved && dateAt(entry.startAt, timeZone) < child.birthDate) {
    return [{ field: 'startAt', message: 'validation.beforeBirth' }];
  }

  const message = whyItCannotRun(entry, { previous, events, now });
  return message ? [{ field: previous ? 'endAt' : 'startAt', message }] : [];
};
