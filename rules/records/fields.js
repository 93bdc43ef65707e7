// Building blocks for record schemas. A message is the key of a UI text, never a sentence.
import { z } from 'zod';

export const NAME_LENGTH = 60;
export const NOTE_LENGTH = 1000;

const EARLIEST_DATE = '2000-01-01';
const LATEST_DATE = '2100-01-01';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const recordId = z.string().regex(/^[\w:.-]{1,160}$/, 'validation.invalid');

/** Epoch milliseconds. */
export const instant = z
  .int('validation.timeNeeded')
  .min(Date.parse(EARLIEST_DATE), 'validation.dateOutOfRange')
  .max(Date.parse(LATEST_DATE), 'validation.dateOutOfRange');

export const calendarDate = z.iso
  .date('validation.dateNeeded')
  .refine((date) => date >= EARLIEST_DATE && date < LATEST_DATE, 'validation.dateOutOfRange');

export const text = (maxLength) =>
  z
    .string('validation.required')
    .trim()
    .max(maxLength, 'validation.tooLong')
    .refine((value) => !UNSTORABLE.test(value), 'validation.unreadableText');

export const requiredText = (maxLength) => text(maxLength).min(1, 'validation.required');

export const note = text(NOTE_LENGTH).nullish();

export const wholeNumber = ({ min, max }, message) =>
  z.int(message).min(min, message).max(max, message);

/** A check for any kind with a start and an optional end. */
export const endsAfterStart = {
  field: 'endAt',
  message: 'validation.endBeforeStart',
  holds: ({ startAt, endAt }) => endAt == null || endAt > startAt,
};
