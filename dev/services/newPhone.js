export const PHONE_STATE_KEY = 'dev.phoneState';

/** What the stand-ins hold on a phone that has never run the app. */
export const NEW_PHONE = {
  // Set by the dev panel and by tests. A permission is a Permission, or 'declines' for one that is
  // undetermined until the app asks for it, and then denied.
  permissions: { notifications: 'undetermined', camera: 'undetermined', health: 'undetermined' },
  isOffline: false,
  isStorageFull: false,
  unlockResult: 'unlocked',
  withheldServices: [],
  hasPanel: true,

  // Received from the app.
  secrets: {},
  scheduledNotifications: [],
  deliveredNotifications: [],
  widgets: [],
  liveActivity: [],
  healthSamples: [],
  receipt: null,
  isHiddenInAppSwitcher: false,
  unlockPrompts: [],
  haptics: [],
  openedLinks: [],
  openedPickers: [],
  shared: [],
  printed: null,
  keepAwakeHolds: 0,
};
