import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { phoneState } from '../phoneState.js';

// In a browser, async-storage is localStorage, whose 5 MB hold less than a year of entries.
const store = createStore('lullwren-storage', 'items');

export const failIfFull = () => {
  if (phoneState.get().isStorageFull) throw new Error('database or disk is full');
};

/** @type {Storage} */
export const storage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: async (key, value) => {
    failIfFull();
    await set(key, value, store);
  },
  removeItem: (key) => del(key, store),
  multiRemove: (keysToRemove) => delMany(keysToRemove, store),
  getAllKeys: () => keys(store),
};
