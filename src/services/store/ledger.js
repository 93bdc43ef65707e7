import { createSignal } from '../observable.js';
import { homeShardName, mayHold, parseShardName } from './shardNames.js';

/** Knows which shard a record is in and which shards must stay in memory, and announces changes. */
export const createLedger = (shelf) => {
  const changed = createSignal();
  const versions = new Map();
  const watchers = new Set();
  let hasNews = false;
  let busyTasks = 0;

  const touch = (kind) => {
    versions.set(kind, (versions.get(kind) ?? 0) + 1);
    hasNews = true;
  };

  const announce = () => {
    if (!hasNews) return;
    hasNews = false;
    changed.emit();
  };

  const isNeeded = (name) => busyTasks > 0 || [...watchers].some((needs) => needs(name));

  /** Runs `task` with the named shards in memory, then stores what it changed and tells readers. */
  const withShards = async (names, task = () => {}) => {
    busyTasks += 1;
    try {
      const missing = [...new Set(names)].filter((name) => !shelf.get(name));
      await shelf.load(missing);
      missing.forEach((name) => touch(parseShardName(name).kind));
      return task();
    } finally {
      busyTasks -= 1;
      shelf.flush();
      shelf.release(isNeeded);
      announce();
    }
  };

  const shardHolding = ({ kind, id }) =>
    shelf.seenIds.has(id)
      ? shelf.loadedShards().find((shard) => shard.records.get(id)?.kind === kind)
      : undefined;

  const drop = (record) => {
    const shard = shardHolding(record);
    if (shard) shelf.drop(shard, record.id);
    touch(record.kind);
  };

  return {
    withShards,
    subscribe: changed.subscribe,
    versionOf: (kind) => versions.get(kind) ?? 0,
    shardHolding,
    drop,

    /** The version of a record that is in memory, deleted or not. */
    current: (record) => shardHolding(record)?.records.get(record.id),

    /**
     * Files a record in place of its last version. One that has changed month or child stays in the
     * base shard for good, which is how a phone knows to drop a copy that it finds in some month.
     */
    put: (record, { isPending = false, problem } = {}) => {
      const base = shelf.get(record.kind);
      const belongsInBase = record.moved || base?.records.has(record.id);
      const shard = belongsInBase ? base : shelf.get(homeShardName(record));
      if (!shard.records.has(record.id)) drop(record);

      shard.records.set(record.id, record);
      shelf.seenIds.add(record.id);
      if (isPending) shard.pending.add(record.id);
      else shard.pending.delete(record.id);
      if (problem) shard.rejected.set(record.id, problem);
      else shard.rejected.delete(record.id);
      shelf.markChanged(shard);
      touch(record.kind);
    },

    /** Keeps a query's shards in memory until `stop` is called. */
    watch: (query) => {
      const needs = mayHold(query);
      watchers.add(needs);
      return {
        loaded: withShards(shelf.namesFor(query)),
        stop: () => watchers.delete(needs),
      };
    },
  };
};
