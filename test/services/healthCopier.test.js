import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { supersedes } from '../../rules/records/index.js';
import { createHealthCopier } from '../../src/services/healthCopier.js';
import { openRecordStore } from '../../src/services/store/index.js';
import { createStorageKeys, wipeUser } from '../../src/services/store/storageKeys.js';
import { createMemoryStorage } from '../standIns/memoryStorage.js';

const OWNER = { userId: 'anna', householdId: 'home' };
const MILA = {
  id: 'mila',
  name: 'Mila',
  mode: 'baby',
  sex: 'f',
  birthDate: '2026-01-01',
  dueDate: '2026-01-01',
};
const SAMPLE = { id: 'weighing', date: '2026-07-01', weightG: 7300 };

/** A phone with one measurement. Each `copy` is by a new copier, as after a restart. */
const openPhone = async (t) => {
  const storage = createMemoryStorage();
  const store = await openRecordStore({ ...OWNER, storage, deviceId: 'a', createId: randomUUID });
  t.after(store.close);
  await store.save('child', MILA);
  await store.save('measurement', { ...SAMPLE, childId: MILA.id });

  const calls = [];
  const healthStore = {
    permission: async () => 'granted',
    write: async (sample) => calls.push(sample),
    remove: async (id) => calls.push(`remove ${id}`),
  };
  const parts = {
    store,
    healthStore,
    storage,
    storageKey: createStorageKeys(OWNER).local('health'),
  };
  const measurement = () => store.find('measurement', SAMPLE.id);
  return { ...parts, calls, measurement, copy: () => createHealthCopier(parts)() };
};

test('a measurement is written once, across overlapping runs and restarts', async (t) => {
  const phone = await openPhone(t);
  const copy = createHealthCopier(phone);

  await Promise.all([copy(), copy()]);
  await phone.copy();

  assert.deepEqual(phone.calls, [SAMPLE]);
  assert.equal(phone.measurement().syncedToHealth, true);
});

test('a correction replaces the sample, and a deletion removes it', async (t) => {
  const { store, copy, calls, measurement } = await openPhone(t);

  await copy();
  await store.save('measurement', { id: SAMPLE.id, weightG: 7350 });
  await copy();
  await store.remove(measurement());
  await copy();
  await copy();

  assert.deepEqual(calls, [SAMPLE, { ...SAMPLE, weightG: 7350 }, 'remove weighing']);
});

test('nothing is written without permission, for an archived child or for a head alone', async (t) => {
  const phones = await Promise.all([openPhone(t), openPhone(t), openPhone(t)]);
  phones[0].healthStore.permission = async () => 'denied';
  await phones[1].store.save('child', { id: MILA.id, archived: true });
  await phones[2].store.save('measurement', { id: SAMPLE.id, weightG: null, headMm: 420 });

  for (const { copy, calls, measurement } of phones) {
    await copy();
    assert.deepEqual([calls, measurement().syncedToHealth], [[], false]);
  }
});

test('a failed write is reported, not marked as copied, and tried again', async (t) => {
  const phone = await openPhone(t);
  const copy = createHealthCopier(phone);
  t.mock.method(phone.healthStore, 'write', () => Promise.reject(new Error('busy')), { times: 1 });

  await assert.rejects(copy(), /busy/);
  assert.equal(phone.measurement().syncedToHealth, false);

  await copy();
  assert.deepEqual(phone.calls, [SAMPLE]);
});

test('a deletion during the write stays a deletion', async (t) => {
  const { store, healthStore, copy, measurement } = await openPhone(t);
  healthStore.write = () => store.remove(measurement());

  await copy();

  assert.equal(measurement(), null);
});

test('marking it as copied loses to a partner’s earlier correction that arrives later', async (t) => {
  const { copy, measurement } = await openPhone(t);
  const { updatedAt } = measurement();
  const correction = { updatedAt: updatedAt + 5000, deviceId: 'b' };
  t.mock.method(Date, 'now', () => updatedAt + 60_000);

  await copy();

  assert.ok(measurement().syncedToHealth && supersedes(correction, measurement()));
});

test('the list of written samples is wiped with the user’s records', async (t) => {
  const { store, storage, copy } = await openPhone(t);

  await copy();
  await store.flush();
  await wipeUser(storage, OWNER.userId);

  assert.deepEqual(await storage.getAllKeys(), []);
});
