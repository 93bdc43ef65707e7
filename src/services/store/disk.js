import { z } from 'zod';

import { readJson } from '../storedJson.js';
import { withLongValues } from './longValues.js';
import { createShard, serialiseShard, storedShard } from './shard.js';

const storedOutbox = z.array(z.string());

const storedPosition = z.object({
  epoch: z.string().nullable(),
  cursor: z.int().min(0),
  hasCaughtUp: z.boolean(),
});

// A base shard's name is the start of its months' names, so it comes before them.
const byName = (a, b) => (a.name < b.name ? -1 : 1);

/**
 * The store as it lies in storage: its shards, its position in the server's history, and the
 * outbox, which names the shards with unsent changes so that start-up need not read the rest.
 */
export const openDisk = async ({ storage: plainStorage, keys, beforeWrite }) => {
  const storage = await withLongValues(plainStorage);
  const shardNames = keys.shardNamesIn(storage.keysAtStart);

  /** Gives undefined for a value that is missing or damaged. */
  const read = async (key, schema) => schema.safeParse(await readJson(storage, key)).data;

  const [position, outbox] = await Promise.all([
    read(keys.position, storedPosition),
    read(keys.outbox, storedOutbox),
  ]);
  const stored = { position, outbox };

  const writeIfChanged = async (part, value) => {
    const text = JSON.stringify(value);
    if (text !== JSON.stringify(stored[part])) await storage.setItem(keys[part], text);
    stored[part] = value;
  };

  // A phone whose position is damaged still has its records, and must not wait for a download.
  const hasSyncedBefore = storage.keysAtStart.includes(keys.position);

  return {
    atStart: {
      shardNames,
      unsent: outbox ?? shardNames,
      position: position ?? { epoch: null, cursor: 0, hasCaughtUp: hasSyncedBefore },
    },

    /** Gives undefined for a damaged shard. */
    readShard: async (name) => {
      const value = await read(keys.shard(name), storedShard);
      return value && createShard(name, value);
    },

    /**
     * The app may be killed between any two of these writes. So the outbox names a shard before it
     * needs to and until it no longer does, a base shard gains a moved record before its month
     * loses it, and the cursor is never ahead of the records.
     */
    write: async ({ shards, unsent, reached, wasRewound }) => {
      const items = shards.sort(byName).map((one) => [keys.shard(one.name), serialiseShard(one)]);

      await beforeWrite?.();
      if (wasRewound && stored.position) {
        await writeIfChanged('position', { ...stored.position, cursor: 0 });
      }
      await writeIfChanged('outbox', [...new Set([...(stored.outbox ?? shardNames), ...unsent])]);
      for (const [key, text] of items) await storage.setItem(key, text);
      await writeIfChanged('outbox', unsent);
      await writeIfChanged('position', reached);
    },
  };
};
