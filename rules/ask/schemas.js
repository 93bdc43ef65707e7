import { z } from 'zod';

import { recordId, requiredText } from '../records/fields.js';
import { WEEK_DAYS } from '../time/index.js';
import { UNIT_CHOICES } from '../units/index.js';
import { FIGURE_NAMES } from './describeLog.js';
import { MOST_EXCERPTS, PASSAGE_LENGTH, PASSAGES_PER_EXCERPT, QUESTION_LENGTH } from './limits.js';

export const questionSchema = requiredText(QUESTION_LENGTH);

const amount = z.number().min(0).max(1e12);

const figures = (value) =>
  z.strictObject(Object.fromEntries(FIGURE_NAMES.map((name) => [name, value])));

const week = z.strictObject({
  days: z.array(figures(amount)).length(WEEK_DAYS).describe('Oldest first, ending with today'),
  totals: figures(amount),
  averages: figures(amount.nullable()),
  feedIntervalMs: amount.nullable(),
  volumeUnit: z.enum(UNIT_CHOICES.volume),
});

const excerpt = z.strictObject({
  guideId: recordId,
  passages: z.array(z.string().max(PASSAGE_LENGTH)).max(PASSAGES_PER_EXCERPT),
});

/** All that may leave the phone with a question. Any other field is refused. */
export const askRequestSchema = z.strictObject({
  question: questionSchema,
  age: z.strictObject({
    ageDays: z.int().min(-1).max(40_000).nullable(),
    pregnancyWeek: z.int().min(0).max(6000).nullable(),
  }),
  week: week.nullable(),
  excerpts: z.array(excerpt).max(MOST_EXCERPTS),
});
