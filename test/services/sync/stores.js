// A record store on its own, with the test playing the server.
import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '../../../rules/time/index.js';
import { openRecordStore } from '../../../src/services/store/index.js';
import { createMemoryStorage } from '../../standIns/memoryStorage.js';
import { NOON } from '../../support/syncRecords.js';

export const OWNER = { userId: 'anna', householdId: 'home' };
export const NOW = NOON + HOUR;

/** In a month that is not kept in memory. */
export const LAST_NOVEMBER = NOON - 100 * DAY;

export const BOTTLE = { childId: 'child-1', type: 'bottle', startAt: NOON, amountMl: 100 };

export const openStore = async ({ storage = createMemoryStorage(), ...parts } = {}) => {
  const usual = { ...OWNER, deviceId: 'this-phone', createId: randomUUID, now: () => NOW };
  return { storage, ...(await openRecordStore({ ...usual, ...parts, storage })) };
};

export const restart = ({ storage }) => openStore({ storage: storage.afterRestart() });

export const entriesIn = (store) => store.read({ kind: 'careEvent' });

export const refusalOf = ({ kind, id }) => ({
  kind,
  id,
  field: 'updatedAt',
  message: 'validation.future',
});

/** Starts a sync, and gives the function that answers it. The store then writes and frees memory. */
export const ask = (store) => {
  const { request, applyReply } = store.prepareSync();

  return async ({ records = [], rejected = [], epoch = 'first', ...rest } = {}) => {
    const cursor = request.cursor + records.length;
    await applyReply({ epoch, cursor, records, rejected, more: false, ...rest });
    await store.flush();
  };
};

export const answer = (store, reply) => ask(store)(reply);

export const storeHolding = async (records, parts) => {
  const store = await openStore(parts);
  await answer(store, { records });
  return store;
};

export const nextRequestOf = (store) => store.prepareSync().request;
