import { Platform } from 'react-native';

import { fetchSetup } from '../toolsClient.js';
import { billing } from './local/billing.js';
import { healthStore } from './local/healthStore.js';
import { liveActivity, widgets } from './local/lockScreen.js';
import { notifications } from './local/notifications.js';
import { withOfflineSwitch } from './offlineSwitch.js';
import { phoneState } from './phoneState.js';

// Loaded on demand, since neither set can be imported where the other one runs.
const loadPlatform = () =>
  Platform.OS === 'web' ? import('./browser/index.js') : import('./onPhone.js');

/** @returns {Promise<Services>} */
export const loadServices = async () => {
  const [{ platformServices }, { apiUrl }] = await Promise.all([
    loadPlatform(),
    fetchSetup(),
    phoneState.load(),
  ]);

  const services = {
    ...platformServices,
    apiUrl,
    network: withOfflineSwitch(platformServices.network),
    notifications,
    billing,
    healthStore,
    widgets,
    liveActivity,
  };
  phoneState.get().withheldServices.forEach((name) => delete services[name]);
  return services;
};
