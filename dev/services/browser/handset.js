// The small things that a phone has and a browser lacks. Each notes what it was asked to do.
import { toTelUrl } from '../../../device/links.js';
import { phoneState } from '../phoneState.js';

const CONNECTION_EVENTS = ['online', 'offline'];

const setSecret = (key, value) =>
  phoneState.set({ secrets: { ...phoneState.get().secrets, [key]: value } });

const countHold = (change) =>
  phoneState.set({ keepAwakeHolds: phoneState.get().keepAwakeHolds + change });

/** @type {Secrets} */
export const secrets = {
  get: async (key) => phoneState.get().secrets[key] ?? null,
  set: setSecret,
  remove: (key) => setSecret(key, undefined),
};

/** @type {Network} */
export const network = {
  subscribe: (listener) => {
    const report = () => listener(navigator.onLine);
    CONNECTION_EVENTS.forEach((event) => window.addEventListener(event, report));
    report();
    return () => CONNECTION_EVENTS.forEach((event) => window.removeEventListener(event, report));
  },
};

/** @type {Haptics} */
export const haptics = {
  tap: () => void phoneState.log('haptics', 'tap'),
  success: () => void phoneState.log('haptics', 'success'),
};

/** @type {Links} */
export const links = {
  // Never dialled: a computer may be able to place calls, and these are emergency numbers.
  call: (number) => phoneState.log('openedLinks', toTelUrl(number)),
  open: (url) => phoneState.log('openedLinks', url),
  openSettings: () => phoneState.log('openedLinks', 'app-settings:'),
};

/** @type {Biometrics} */
export const biometrics = {
  authenticate: async (prompt) => {
    await phoneState.log('unlockPrompts', prompt);
    return phoneState.get().unlockResult;
  },
  hideInAppSwitcher: (isHidden) => phoneState.set({ isHiddenInAppSwitcher: isHidden }),
};

/** @type {KeepAwake} */
export const keepAwake = {
  hold: () => {
    countHold(1);
    return () => void countHold(-1);
  },
};

/** @type {Splash} */
export const splash = { hide: () => void performance.mark('splash-hidden') };
