import { z } from 'zod';

import { ANSWER_LENGTH, MOST_EXCERPTS } from '../../ask/limits.js';
import { defineKind } from '../defineKind.js';
import { instant, recordId, text } from '../fields.js';

export const answerSchema = z.object({
  text: text(ANSWER_LENGTH),
  whenToAsk: text(ANSWER_LENGTH).describe('From the guide, with **emphasis**'),
  sourceGuideIds: z.array(recordId).max(MOST_EXCERPTS),
  helpComesFirst: z.boolean().describe('The question describes symptoms'),
  isDeclined: z.boolean().describe('Neither a guide nor the log bears on the question'),
});

// There is no role for a Help card, so that such an exchange can be neither stored nor synced.
const askMessage = defineKind({
  name: 'askMessage',
  isPrivate: true,
  historyField: 'createdAt',
  fields: {
    ...answerSchema.partial().shape,
    role: z.enum(['user', 'assistant']),
    text: answerSchema.shape.text,
    createdAt: instant,
    childId: recordId.nullish(),
    questionId: recordId.optional(),
  },
});

export const askKinds = [askMessage];
