import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { range } from 'd3-array';

import { ANSWER_LENGTH } from '../../../rules/ask/limits.js';
import { HOUR, MINUTE } from '../../../rules/time/index.js';
import { idsOf, pullEverything } from '../../api/helpers.js';
import { startApiServer } from '../../support/apiServer.js';
import { backUp, restore } from '../../support/backups.js';
import { NOON } from '../../support/syncRecords.js';
import { newFamily, newLogin, signedInPhone } from './phones.js';
import { BOTTLE, entriesIn, LAST_NOVEMBER, NOW } from './stores.js';

const api = await startApiServer();
after(api.close);

it('reads only recent months of 10,000 entries at start-up, and is sent none again', async () => {
  const { owner } = await newFamily(api);
  const phone = await signedInPhone(api, owner, { now: () => NOW });
  const hourly = range(10_000).map((hours) => ({ ...BOTTLE, startAt: NOON - hours * HOUR }));
  await phone.store.saveMany('careEvent', hourly);
  await phone.syncFully();

  await phone.restart();
  const { reply } = await phone.exchange();

  const monthsRead = phone.storage.reads.flatMap((key) => key.match(/\d{4}-\d\d$/) ?? []);
  assert.deepEqual(monthsRead.sort(), ['2026-02', '2026-03']);
  assert.deepEqual(phone.storage.writes, []);
  assert.deepEqual(reply.records, []);
  assert.equal((await entriesIn(phone.store)).length, 10_000);
  assert.equal((await entriesIn((await signedInPhone(api, owner)).store)).length, 10_000);
});

it('uploads a queue that would be too large for one request', async () => {
  const { owner } = await newFamily(api);
  const phone = await signedInPhone(api, owner);
  const longAnswer = { role: 'assistant', text: '€'.repeat(ANSWER_LENGTH), createdAt: NOON };
  const saved = await phone.store.saveMany('askMessage', Array(300).fill(longAnswer));

  await phone.syncFully();

  assert.deepEqual(idsOf(await pullEverything(owner)), idsOf(saved));
});

it('learns from a throttling server how long to wait, and keeps its queue', async (t) => {
  const strict = await startApiServer({ env: { REQUESTS_PER_MINUTE: '10' } });
  t.after(strict.close);
  const { owner } = await newFamily(strict);
  const phone = await signedInPhone(strict, owner);
  await Promise.all(range(10).map(() => owner.sync()));
  await phone.store.save('careEvent', BOTTLE);

  await assert.rejects(
    phone.exchange(),
    ({ code, retryAfter }) => code === 'rateLimited' && retryAfter > 0 && retryAfter <= MINUTE,
  );
  assert.equal(phone.store.pendingCount(), 1);
});

it('brings back all that a restored backup lacks', async (t) => {
  const { owner, partner } = await newFamily(api);
  const [anna, ben] = [await signedInPhone(api, owner), await signedInPhone(api, partner)];
  const old = { ...BOTTLE, startAt: LAST_NOVEMBER };
  const [kept, corrected, moved, deleted] = await anna.store.saveMany(
    'careEvent',
    Array(4).fill(old),
  );
  await anna.syncFully();
  const backup = await backUp(api.database);

  await ben.syncFully();
  const sinceBackup = [
    await anna.store.save('careEvent', { ...corrected, amountMl: 120 }),
    await anna.store.save('moodEntry', { date: '2026-03-02', score: 4 }),
    await ben.store.save('careEvent', { ...moved, startAt: NOON }),
    await ben.store.save('careEvent', old),
    await ben.store.remove(deleted),
  ];
  for (const phone of [anna, ben]) await phone.syncFully();

  const restored = await startApiServer();
  t.after(restored.close);
  await restore(restored.database, backup);
  const reader = await newLogin(restored, owner);
  assert.deepEqual(await pullEverything(reader), [kept, corrected, moved, deleted]);

  await restored.startNewEpoch();
  for (const phone of [anna, ben, anna]) {
    await phone.restart({ apiUrl: restored.url });
    await phone.syncFully();
  }

  assert.deepEqual(new Set(await pullEverything(reader)), new Set([kept, ...sinceBackup]));
  assert.equal((await entriesIn(anna.store)).length, 4);
  assert.deepEqual(await entriesIn(anna.store), await entriesIn(ben.store));
});
