import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { bestEffort } from './bestEffort.js';

let holdCount = 0;

/** @type {KeepAwake} */
export const keepAwake = {
  hold: () => {
    holdCount += 1;
    const tag = `hold-${holdCount}`;
    bestEffort(activateKeepAwakeAsync(tag));
    return () => bestEffort(deactivateKeepAwake(tag));
  },
};
