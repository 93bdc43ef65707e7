import { min } from 'd3-array';

import { historyTimeOf, parseShardName } from './shardNames.js';

/** @typedef {{kind: string, childId?: string, from?: number, to?: number}} Query */

const matches = (record, { childId, from = -Infinity, to = Infinity }) => {
  const time = historyTimeOf(record);
  const isInRange = time === undefined || (time >= from && time < to);
  return isInRange && (!childId || record.childId === childId);
};

// The id makes the order the same on every phone.
const oldestFirst = (a, b) => historyTimeOf(a) - historyTimeOf(b) || (a.id < b.id ? -1 : 1);

const haveSameItems = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);

/** The reading half of the record store. */
export const createQueries = ({ shelf, ledger }) => {
  /** The live records in memory. */
  const list = (query) =>
    shelf
      .namesFor(query)
      .flatMap((name) => [...(shelf.get(name)?.records.values() ?? [])])
      .filter((record) => (query.withDeleted || !record.deleted) && matches(record, query))
      .sort(oldestFirst);

  return {
    list,

    /** As `list`, reading from storage whatever is not in memory. */
    read: (query) => ledger.withShards(shelf.namesFor(query), () => list(query)),

    /** A getter for `list` that returns the same array until its records change. */
    select: (query) => {
      let version = null;
      let records = [];
      return () => {
        if (version === ledger.versionOf(query.kind)) return records;
        version = ledger.versionOf(query.kind);
        const latest = list(query);
        if (!haveSameItems(latest, records)) records = latest;
        return records;
      };
    },

    isLoaded: (query) => shelf.namesFor(query).every(shelf.get),

    find: (kind, id) => {
      const record = ledger.current({ kind, id });
      return record && !record.deleted ? record : null;
    },

    /** No record of the query is older than this. It is known without reading any month. */
    oldestTime: (query) => {
      const months = shelf.namesFor(query).map((name) => parseShardName(name).month);
      const moved = [...(shelf.get(query.kind)?.records.values() ?? [])];
      return min([...months.filter(Boolean).map(Date.parse), ...moved.map(historyTimeOf)]);
    },

    /** @returns {'synced' | 'pending' | 'rejected'} */
    uploadStateOf: ({ kind, id }) => {
      const shard = ledger.shardHolding({ kind, id });
      if (shard?.rejected.has(id)) return 'rejected';
      return shard?.pending.has(id) ? 'pending' : 'synced';
    },
  };
};
