import AsyncStorage from '@react-native-async-storage/async-storage';

import { NEW_PHONE, PHONE_STATE_KEY } from './newPhone.js';

const LOG_LENGTH = 50;

const listeners = new Set();
let state = NEW_PHONE;

const set = (changes) => {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener(state));
  return AsyncStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state));
};

const without = (list, id) => state[list].filter((item) => item.id !== id);

/** The phone around the app: all that the stand-ins are set to or have received, across restarts. */
export const phoneState = {
  get: () => state,
  set,
  log: (list, entry) => set({ [list]: [...state[list], entry].slice(-LOG_LENGTH) }),
  put: (list, item) => set({ [list]: [...without(list, item.id), item] }),
  remove: (list, id) => set({ [list]: without(list, id) }),

  load: async () => {
    const saved = JSON.parse(await AsyncStorage.getItem(PHONE_STATE_KEY));
    state = { ...NEW_PHONE, ...saved, keepAwakeHolds: 0 };
  },

  subscribe: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
