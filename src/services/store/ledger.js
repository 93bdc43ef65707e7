import { createSignal } from '../observable.js';
import { homeShardName, mayHold, parseShardName } from './shardNames.js';

/** Knows which shard a record is in and which shards must stay in memory, and announces changes. */
export const createLedger = (shelf) => {
  const changed = createSignal();
  const versions = new Map();
  const watchedQueries = new Set();
  let busyTasks = 0;

  const touch = (shardName) => {
    const { kind } = parseShardName(shardName);
    versions.set(kind, (versions.get(kind) ?? 0) + 1);
  };

  const isNeeded = (name) =>
    busyTasks > 0 || [...watchedQueries].some((query) => mayHold(name, query));

  /** Runs `task` with the named shards in memory, then stores what it changed and tells readers. */
  const withShards = async (names, task = () => {}) => {
    busyTasks += 1;
    try {
      const missing = [...new Set(names)].filter((name) => !shelf.get(name));
      await shelf.load(missing);
      missing.forEach(touch);
      return task();
    } finally {
      busyTasks -= 1;
      if (names.length > 0) changed.emit();
      shelf.flush();
      shelf.release(isNeeded);
    }
  };

  const isInBaseShard = ({ kind, id }) => Boolean(shelf.get(kind)?.records.has(id));

  return {
    withShards,
    subscribe: changed.subscribe,
    versionOf: (kind) => versions.get(kind) ?? 0,

    /**
     * A record that changed month or child lives in the base shard from then on. There it hides
     * any older copy, which may lie in a month that is not in memory.
     */
    shardNameOf: (record) =>
      record.moved || isInBaseShard(record) ? record.kind : homeShardName(record),

    /** The records of the loaded shards that may hold a query's, deleted ones included. */
    recordsFor: (query) =>
      shelf.namesFor(query).flatMap((name) => {
        const records = [...(shelf.get(name)?.records.values() ?? [])];
        return name === query.kind ? records : records.filter((record) => !isInBaseShard(record));
      }),

    shardHolding: (kind, id) =>
      isInBaseShard({ kind, id })
        ? shelf.get(kind)
        : shelf.loadedShards().find((shard) => shard.records.get(id)?.kind === kind),

    put: (shard, record, { isPending }) => {
      shard.records.set(record.id, record);
      shard.rejected.delete(record.id);
      if (isPending) shard.pending.add(record.id);
      else shard.pending.delete(record.id);
      shelf.markChanged(shard);
      touch(shard.name);
    },

    drop: (shard, id) => {
      [shard.records, shard.pending, shard.rejected].forEach((part) => part.delete(id));
      shelf.markChanged(shard);
      touch(shard.name);
    },

    /** Keeps a query's shards in memory until `stop` is called. */
    watch: (query) => {
      watchedQueries.add(query);
      return {
        loaded: withShards(shelf.namesFor(query)),
        stop: () => watchedQueries.delete(query),
      };
    },
  };
};
