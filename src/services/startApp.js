import { randomUUID } from 'expo-crypto';

import { wipeFilesOnLeaving } from './documents/wipeFiles.js';
import { createPreferences } from './preferences.js';
import { cancelRemindersOnLeaving } from './reminders/index.js';
import { openSession } from './session/index.js';

/** Reads what the first screen needs. There is no `session` if the phone's storage cannot be read. */
export const startApp = async (services) => {
  const preferences = createPreferences(services.storage);
  try {
    const [session] = await Promise.all([
      openSession({ ...services, createId: randomUUID }),
      preferences.load(),
    ]);
    cancelRemindersOnLeaving(session, services);
    wipeFilesOnLeaving(session, services);
    // Whatever was shared last time has been read by now.
    services.files.clearTemporary();
    return { preferences, session };
  } catch (error) {
    services.crashReports?.report(error);
    return { preferences };
  }
};
