import { z } from 'zod';

import { recordId } from '../../rules/records/fields.js';
import { MOST_CHANGES_PER_SYNC } from '../../rules/sync/limits.js';

// Changes are checked one by one afterwards, so that a bad one is rejected alone.
const record = z.unknown().describe('A record of one of the kinds in rules/records/kinds');

export const syncRequest = z.object({
  epoch: recordId.nullable(),
  cursor: z.int().min(0),
  changes: z.array(record).max(MOST_CHANGES_PER_SYNC),
  householdId: recordId.nullish(),
  wait: z.boolean().optional(),
});

export const syncReply = z.object({
  epoch: z.string(),
  cursor: z.number(),
  records: z.array(record),
  rejected: z.array(
    z.object({
      kind: z.string().nullable(),
      id: z.string().nullable(),
      field: z.string(),
      message: z.string(),
    }),
  ),
  more: z.boolean(),
  remaining: z.number(),
  revision: z.number(),
});
