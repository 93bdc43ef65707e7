// Each kind has a base shard, which is always in memory. Kinds that pile up also have one shard per
// child and month, so that neither start-up nor the cost of a save grows with the child's age.
import { recordKinds } from '../../../rules/records/index.js';

const NO_CHILD = '-';

const monthOf = (instant) => new Date(instant).toISOString().slice(0, 7);

/** The instant that files a record by month, if its kind has one. */
export const historyTimeOf = (record) => record[recordKinds.get(record.kind)?.historyField];

/** Where a record lives unless it has been moved. */
export const homeShardName = (record) => {
  const time = historyTimeOf(record);
  if (!Number.isFinite(time)) return record.kind;
  return [record.kind, record.childId ?? NO_CHILD, monthOf(time)].join('/');
};

export const possibleShardNames = (record) => [record.kind, homeShardName(record)];

export const parseShardName = (name) => {
  const [kind, childId, month] = name.split('/');
  return { kind, childId, month };
};

/** Gives a function that tells by a shard's name whether it can hold what a query asks for. */
export const mayHold = ({ kind, childId, from, to }) => {
  const firstMonth = from && monthOf(from);
  const lastMonth = to && monthOf(to);

  return (name) => {
    const shard = parseShardName(name);
    if (kind && shard.kind !== kind) return false;
    if (!shard.month) return true;
    if (childId && shard.childId !== childId) return false;
    return (!from || shard.month >= firstMonth) && (!to || shard.month <= lastMonth);
  };
};
