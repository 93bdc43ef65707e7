import { Buffer } from 'node:buffer';

const ANDROID_READ_BYTES = 2 * 1024 * 1024;

/**
 * A phone's storage and keychain. As on Android, text is kept as UTF-8, and a value of over 2 MB
 * can be written but not read. `reads` and `writes` list the keys that were used.
 */
export const createMemoryStorage = (entries = [], secretEntries = []) => {
  const items = new Map(entries);
  const secretItems = new Map(secretEntries);
  const reads = [];
  const writes = [];
  let isFull = false;
  let writesLeft = Infinity;

  const noteWrite = (key) => {
    if (writesLeft === 0) throw new Error('The app has been killed');
    writesLeft -= 1;
    writes.push(key);
  };

  const set = (map, key, value) => {
    noteWrite(key);
    map.set(key, Buffer.from(value).toString());
  };

  const remove = (map, key) => {
    noteWrite(key);
    map.delete(key);
  };

  return {
    getItem: async (key) => {
      reads.push(key);
      if (Buffer.byteLength(items.get(key) ?? '') > ANDROID_READ_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return items.get(key) ?? null;
    },
    setItem: async (key, value) => {
      if (isFull) throw new Error('database or disk is full');
      set(items, key, value);
    },
    removeItem: async (key) => remove(items, key),
    multiRemove: async (keys) => keys.forEach((key) => remove(items, key)),
    getAllKeys: async () => [...items.keys()],

    secrets: {
      get: async (key) => secretItems.get(key) ?? null,
      set: async (key, value) => set(secretItems, key, value),
      remove: async (key) => remove(secretItems, key),
    },

    items,
    reads,
    writes,
    keyEndingIn: (ending) => [...items.keys()].find((key) => key.endsWith(ending)),
    setFull: (value) => (isFull = value),
    /** Lets this many more writes through, and none after them. */
    killAfter: (count) => (writesLeft = count),
    /** What the next launch finds. The last one cannot reach it. */
    afterRestart: () => createMemoryStorage(items, secretItems),
  };
};
