import { createObservable } from '../observable.js';
import { createShard, hasUnsent, serialiseShard } from './shard.js';
import { mayHold } from './shardNames.js';

const NEVER_SYNCED = { epoch: null, cursor: 0, hasCaughtUp: false };

/** Moves shards between storage and memory, in an order that survives being killed at any point. */
export const openShelf = async ({ storage, keys }) => {
  const health = createObservable({ writeFailed: false, wasDamaged: false });
  const names = new Set(keys.shardNamesIn(await storage.getAllKeys()));
  const loaded = new Map();
  const loading = new Map();
  const changed = new Set();
  const lastWritten = new Map();
  let position = NEVER_SYNCED;
  let writing = Promise.resolve();
  let isClosed = false;

  const write = async (key, value) => {
    const text = JSON.stringify(value);
    if (text === lastWritten.get(key)) return;
    await storage.setItem(key, text);
    lastWritten.set(key, text);
  };

  /** Gives null for a damaged value, and goes back to the start of the server's history to heal it. */
  const read = async (key, revive) => {
    const text = await storage.getItem(key);
    try {
      return revive(text === null ? undefined : JSON.parse(text));
    } catch {
      position = { ...position, cursor: 0 };
      health.update({ wasDamaged: true });
      return null;
    }
  };

  const readShard = async (name) => {
    const stored = await read(keys.shard(name), (value) => createShard(name, value));
    loaded.set(name, stored ?? createShard(name));
    if (!stored) changed.add(name);
  };

  const loadShard = (name) => {
    if (!names.has(name) && !loaded.has(name)) loaded.set(name, createShard(name));
    if (!loaded.has(name) && !loading.has(name)) {
      const reading = readShard(name).finally(() => loading.delete(name));
      loading.set(name, reading);
    }
    return loading.get(name);
  };

  const load = (wanted) => Promise.all([...new Set(wanted)].map(loadShard));

  position = (await read(keys.position, (value) => ({ ...NEVER_SYNCED, ...value }))) ?? position;
  let storedPosition = position;
  lastWritten.set(keys.position, JSON.stringify(position));

  // The outbox names the shards with unsent changes, so that start-up need not read the rest.
  let outbox = (await read(keys.outbox, (value = []) => [...value])) ?? [...names];
  lastWritten.set(keys.outbox, JSON.stringify(outbox));
  await load(outbox);

  const writeInOrder = async ({ shards, unsent, reached }) => {
    if (reached.cursor < storedPosition.cursor) {
      await write(keys.position, { ...storedPosition, cursor: 0 });
    }
    outbox = [...new Set([...outbox, ...unsent])];
    await write(keys.outbox, outbox);
    for (const { name, text } of shards) await storage.setItem(keys.shard(name), text);
    await write(keys.outbox, unsent);
    outbox = unsent;
    await write(keys.position, reached);
    storedPosition = reached;
  };

  const writeChanges = async () => {
    if (isClosed) return;
    // Sorted, a base shard gains a moved record before its month loses it.
    const shards = [...changed]
      .sort()
      .map((name) => ({ name, text: serialiseShard(loaded.get(name)) }));
    const unsent = [...loaded.values()].filter(hasUnsent).map(({ name }) => name);
    changed.clear();

    try {
      await writeInOrder({ shards, unsent, reached: position });
      health.update({ writeFailed: false });
    } catch {
      shards.forEach(({ name }) => changed.add(name));
      health.update({ writeFailed: true });
    }
  };

  const afterWrites = (task) => {
    writing = writing.then(task);
    return writing;
  };

  return {
    health,
    load,
    get: (name) => loaded.get(name),
    loadedShards: () => [...loaded.values()],
    namesFor: (query) => [...names].filter((name) => mayHold(name, query)),
    getPosition: () => position,
    movePosition: (changes) => {
      position = { ...position, ...changes };
    },
    markChanged: (shard) => {
      names.add(shard.name);
      changed.add(shard.name);
    },
    /** Never rejects: a failure shows in `health`, and the next flush tries again. */
    flush: () => afterWrites(writeChanges),
    /** Frees the memory of shards that are safely stored and that nobody needs. */
    release: (isNeeded) =>
      afterWrites(() => {
        for (const [name, shard] of loaded) {
          if (!isNeeded(name) && !changed.has(name) && !hasUnsent(shard)) loaded.delete(name);
        }
      }),
    close: () =>
      afterWrites(() => {
        isClosed = true;
      }),
  };
};
