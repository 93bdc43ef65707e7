import { createObservable } from '../observable.js';
import { createShard, hasUnsent } from './shard.js';
import { mayHold, parseShardName } from './shardNames.js';

/** Moves shards between disk and memory. None leaves memory with anything unstored or unsent. */
export const openShelf = async ({ disk, onRewound }) => {
  const health = createObservable({ writeFailed: false, wasDamaged: false });
  const names = new Set(disk.atStart.shardNames);
  const loaded = new Map();
  const loading = new Map();
  const changed = new Set();
  const seenIds = new Set();
  let { position } = disk.atStart;
  let isRewindUnstored = false;
  let writing = Promise.resolve();
  let isClosed = false;

  const markChanged = (shard) => {
    names.add(shard.name);
    changed.add(shard);
  };

  const drop = (shard, id) => {
    [shard.records, shard.pending, shard.rejected].forEach((part) => part.delete(id));
    markChanged(shard);
  };

  const rewind = () => {
    position = { ...position, cursor: 0 };
    isRewindUnstored = true;
    onRewound();
  };

  const replaceDamaged = (name) => {
    const shard = createShard(name);
    markChanged(shard);
    rewind();
    health.update({ wasDamaged: true });
    return shard;
  };

  /** A record may have moved to the base shard while its month was not in memory. */
  const dropMovedRecords = (shard) => {
    const base = loaded.get(parseShardName(shard.name).kind);
    for (const id of base?.records.keys() ?? []) {
      if (shard.records.has(id)) drop(shard, id);
    }
  };

  const readShard = async (name) => {
    const shard = (await disk.readShard(name)) ?? replaceDamaged(name);
    dropMovedRecords(shard);
    shard.records.forEach(({ id }) => seenIds.add(id));
    loaded.set(name, shard);
  };

  const loadShard = (name) => {
    if (!names.has(name) && !loaded.has(name)) loaded.set(name, createShard(name));
    if (!loaded.has(name) && !loading.has(name)) {
      const reading = readShard(name).finally(() => loading.delete(name));
      loading.set(name, reading);
    }
    return loading.get(name);
  };

  const load = (wanted) => Promise.all(wanted.map(loadShard));

  const writeChanges = async () => {
    const shards = [...changed];
    const unsent = [...loaded.values()].filter(hasUnsent).map(({ name }) => name);
    const wasRewound = isRewindUnstored;
    changed.clear();
    isRewindUnstored = false;

    try {
      await disk.write({ shards, unsent, reached: position, wasRewound });
      health.update({ writeFailed: false });
    } catch {
      shards.forEach(markChanged);
      isRewindUnstored ||= wasRewound;
      health.update({ writeFailed: true });
    }
  };

  const afterWrites = (task) => {
    if (!isClosed) writing = writing.then(task);
    return writing;
  };

  const flush = () => afterWrites(writeChanges);

  await load([...names].filter((name) => !parseShardName(name).month));
  await load(disk.atStart.unsent);

  return {
    health,
    load,
    get: (name) => loaded.get(name),
    loadedShards: () => [...loaded.values()],
    /** Every id that has been in memory. It spares a new record a search through all the months. */
    seenIds,
    namesFor: (query) => [...names].filter(mayHold(query)),
    markChanged,
    drop,

    getPosition: () => position,
    setPosition: (reached) => {
      position = reached;
    },
    /** Goes back to the start of the server's history, to fetch whatever this phone has lost. */
    rewind,

    /** Never rejects: a failure shows in `health`, and the next flush tries again. */
    flush,
    /** Frees the memory of shards that nobody needs. */
    release: (isNeeded) =>
      afterWrites(() => {
        for (const [name, shard] of loaded) {
          if (!isNeeded(name) && !changed.has(shard) && !hasUnsent(shard)) loaded.delete(name);
        }
      }),

    isClosed: () => isClosed,
    /** Resolves after the last write that this shelf will ever make. */
    close: () => {
      const lastWrite = flush();
      isClosed = true;
      return lastWrite;
    },
  };
};
