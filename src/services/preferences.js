import { METRIC_UNITS } from '../../rules/units/index.js';
import { createObservable } from './observable.js';
import { readJson, writeJson } from './storedJson.js';

const PREFERENCES_KEY = 'preferences';

const DEFAULTS = { theme: 'system', units: METRIC_UNITS, selectedChildId: null };

/** Choices that belong to this phone and are never synced. */
export const createPreferences = (storage) => {
  const preferences = createObservable(DEFAULTS);

  return {
    get: preferences.get,
    subscribe: preferences.subscribe,
    load: async () => preferences.update({ ...(await readJson(storage, PREFERENCES_KEY)) }),
    change: (changes) => {
      preferences.update(changes);
      return writeJson(storage, PREFERENCES_KEY, preferences.get());
    },
  };
};
