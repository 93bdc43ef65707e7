import { readPermission, requestPermission } from '../permissions.js';
import { phoneState } from '../phoneState.js';

/** @type {HealthStore} */
export const healthStore = {
  permission: async () => readPermission('health'),

  requestPermission: () => requestPermission('health'),

  write: async (sample) => {
    if (readPermission('health') !== 'granted') throw new Error('The health store is not allowed.');
    await phoneState.put('healthSamples', sample);
  },

  remove: (id) => phoneState.remove('healthSamples', id),
};
