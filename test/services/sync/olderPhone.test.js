// The fixture is a phone's storage as release 1.0 left it. It is never to be written anew.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';

import { recordKinds } from '../../../rules/records/index.js';
import { sortChanges } from '../../../server/sync/sortChanges.js';
import { idsOf } from '../../api/helpers.js';
import { createMemoryStorage } from '../../standIns/memoryStorage.js';
import { createPhone } from './phones.js';
import { nextRequestOf } from './stores.js';

const FIXTURE = new URL('../../fixtures/phone-release-1.0.json', import.meta.url);

const openOlderPhone = async () => {
  const items = Object.entries(JSON.parse(await readFile(FIXTURE, 'utf8')));
  const storage = createMemoryStorage(items, [['session', 'a-token']]);
  return createPhone(null, { storage });
};

it('opens a phone of release 1.0 offline, and can read and edit all its records', async () => {
  const { store } = await openOlderPhone();

  const lists = await Promise.all([...recordKinds.keys()].map((kind) => store.read({ kind })));
  const records = await Promise.all(lists.flat().map((record) => store.save(record.kind, record)));

  assert.equal(records.length, 64);
  assert.equal(new Set(records.map(({ kind }) => kind)).size, 25);
  assert.deepEqual(store.health.get(), { writeFailed: false, wasDamaged: false });
});

it('carries on syncing where a phone of release 1.0 left off', async () => {
  const { store } = await openOlderPhone();

  const { cursor, changes } = nextRequestOf(store);
  const { accepted } = sortChanges(changes, Date.now());

  assert.equal(cursor, 62);
  assert.deepEqual(idsOf(accepted), ['unsent-and-private', 'unsent-in-november']);
  assert.deepEqual(idsOf(store.rejections().map(({ record }) => record)), ['refused']);
});
