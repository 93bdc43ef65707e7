// A shard keeps its part of the upload queue beside its records, so that one write stores both.

export const createShard = (name, { records = [], pending = [], rejected = [] } = {}) => ({
  name,
  records: new Map(records.map((record) => [record.id, record])),
  pending: new Set(pending),
  rejected: new Map(rejected.map((problem) => [problem.id, problem])),
});

export const serialiseShard = ({ records, pending, rejected }) =>
  JSON.stringify({
    records: [...records.values()],
    pending: [...pending],
    rejected: [...rejected.values()],
  });

/** Whether a shard holds something that the server does not. */
export const hasUnsent = (shard) => shard.pending.size + shard.rejected.size > 0;
