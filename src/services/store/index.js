import { DAY } from '../../../rules/time/index.js';
import { createSignal } from '../observable.js';
import { createEdits } from './edits.js';
import { createLedger } from './ledger.js';
import { createQueries } from './queries.js';
import { createReplica } from './replica.js';
import { openShelf } from './shelf.js';
import { createStorageKeys } from './storageKeys.js';

/** How much history is always in memory: the forecast's two weeks, and the night before them. */
export const RECENT_DAYS = 16;

/** The phone's copy of one user's records in one household. */
export const openRecordStore = async ({
  storage,
  userId,
  householdId,
  deviceId,
  createId,
  now = () => Date.now(),
}) => {
  const shelf = await openShelf({ storage, keys: createStorageKeys({ userId, householdId }) });
  const ledger = createLedger(shelf);
  const queued = createSignal();
  const parts = { shelf, ledger, onQueued: queued.emit };

  await ledger.watch({ from: now() - (RECENT_DAYS + 1) * DAY }).loaded;

  return {
    ...createQueries(parts),
    ...createEdits({ ...parts, userId, deviceId, createId, now }),
    ...createReplica(parts),
    subscribe: ledger.subscribe,
    subscribeToQueue: queued.subscribe,
    watch: ledger.watch,
    health: shelf.health,
    flush: shelf.flush,
    close: shelf.close,
  };
};
