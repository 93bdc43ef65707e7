import { createListener } from '../database/listen.js';
import { createWaitingRoom } from './waitingRoom.js';

const CHANNEL = 'household_changed';
const BATCH_DELAY = 20;

/** Wakes these households' waiting phones on every server copy; in a transaction, once it commits. */
export const announceChanges = (database, householdIds) =>
  database.query('SELECT pg_notify($1, id) FROM unnest($2::text[]) AS id', [CHANNEL, householdIds]);

/** Carries word of a change from the phone that made it to the phones that are waiting for one. */
export const createChangeFeed = ({ database, settings, log }) => {
  const room = createWaitingRoom();
  const unannounced = new Set();
  let batchTimer = null;

  const listener = createListener({
    databaseUrl: settings.databaseUrl,
    channel: CHANNEL,
    onMessage: room.wake,
    onListening: room.wakeAll,
    log,
  });

  const flush = async () => {
    const householdIds = [...unannounced];
    unannounced.clear();
    clearTimeout(batchTimer);
    batchTimer = null;
    await announceChanges(database, householdIds).catch((error) =>
      log.warn({ err: error }, 'Changes were not announced; the next poll will find them'),
    );
  };

  return {
    open: listener.start,

    watch: room.enter,

    // NOTIFY inside the writing transaction would make all commits queue for one global lock.
    announceSoon: (householdId) => {
      unannounced.add(householdId);
      batchTimer ??= setTimeout(flush, BATCH_DELAY);
    },

    releaseWaiting: room.close,

    close: async () => {
      if (batchTimer) await flush();
      await listener.stop();
    },
  };
};
