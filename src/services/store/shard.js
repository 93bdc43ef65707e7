// A shard keeps its part of the upload queue beside its records, so that one write stores both.
import { z } from 'zod';

const withId = z.custom((value) => typeof value?.id === 'string');

export const storedShard = z.object({
  records: z.array(withId),
  pending: z.array(z.string()),
  rejected: z.array(withId),
});

const byId = (items) => new Map(items.map((item) => [item.id, item]));

export const createShard = (name, stored = { records: [], pending: [], rejected: [] }) => {
  const records = byId(stored.records);
  return {
    name,
    records,
    pending: new Set(stored.pending.filter((id) => records.has(id))),
    rejected: byId(stored.rejected.filter(({ id }) => records.has(id))),
  };
};

export const serialiseShard = ({ records, pending, rejected }) =>
  JSON.stringify({
    records: [...records.values()],
    pending: [...pending],
    rejected: [...rejected.values()],
  });

/** Whether a shard holds something that the server does not. */
export const hasUnsent = (shard) => shard.pending.size + shard.rejected.size > 0;
