import { DAY } from '../../../rules/time/index.js';
import { createSignal } from '../observable.js';
import { openDisk } from './disk.js';
import { createEdits } from './edits.js';
import { createLedger } from './ledger.js';
import { createQueries } from './queries.js';
import { createReplica } from './replica.js';
import { openShelf } from './shelf.js';
import { createStorageKeys } from './storageKeys.js';

/** How much history is always in memory: the forecast's two weeks, and the night before them. */
export const RECENT_DAYS = 16;

/**
 * The phone's copy of one user's records in one household.
 *
 * @param {object} parts
 * @param {() => Promise<void>} [parts.beforeWrite] Stores whatever the records are no use without.
 */
export const openRecordStore = async ({
  storage,
  userId,
  householdId,
  deviceId,
  createId,
  beforeWrite,
  now = () => Date.now(),
}) => {
  const queued = createSignal();
  const keys = createStorageKeys({ userId, householdId });
  const disk = await openDisk({ storage, keys, beforeWrite });
  const shelf = await openShelf({ disk, onRewound: queued.emit });
  const ledger = createLedger(shelf);
  const parts = { shelf, ledger };

  await ledger.watch({ from: now() - (RECENT_DAYS + 1) * DAY }).loaded;

  return {
    ...createQueries(parts),
    ...createEdits({ ...parts, userId, deviceId, createId, now, onQueued: queued.emit }),
    ...createReplica(parts),
    subscribe: ledger.subscribe,
    subscribeToQueue: queued.subscribe,
    watch: ledger.watch,
    health: shelf.health,
    flush: shelf.flush,
    close: shelf.close,
  };
};
