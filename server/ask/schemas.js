import { z } from 'zod';

import { answerSchema } from '../../rules/records/kinds/ask.js';

const quota = z
  .object({ remaining: z.int(), resetsAt: z.number().describe('Epoch milliseconds') })
  .meta({ id: 'Quota' })
  .nullable()
  .describe('Null on Plus');

export const quotaReply = z.object({ quota });

export const askReply = z.discriminatedUnion('role', [
  answerSchema.extend({ role: z.literal('assistant'), quota }),
  z.object({ role: z.literal('help'), help: z.string(), subject: z.string(), quota }),
]);
