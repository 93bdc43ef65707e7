import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import * as fc from 'fast-check';

import { supersedes } from '../../../rules/records/index.js';
import { pullEverything } from '../../api/helpers.js';
import { startApiServer } from '../../support/apiServer.js';
import { ACTIONS, KINDS, playSchedule } from './schedule.js';

const RUNS = {
  seed: Number(process.env.SYNC_SEED ?? 20260302),
  numRuns: Number(process.env.SYNC_SCHEDULES ?? 30),
};

const step = fc.record({
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom('add', 'sync') },
  ),
  phoneNo: fc.nat(2),
  choice: fc.nat(99),
  // The app dies after this many of the step's writes.
  killAfter: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(5) },
  ),
});

const schedule = fc.noBias(fc.array(step, { maxLength: 100, size: 'max' }));

const api = await startApiServer();
after(api.close);

const assertInStepWithServer = async ({ store, user }, saved) => {
  const onServer = await pullEverything(user);
  const lists = await Promise.all(KINDS.map((kind) => store.read({ kind, withDeleted: true })));

  assert.deepEqual(new Set(lists.flat()), new Set(onServer));
  assert.equal(store.pendingCount() + store.rejectedCount(), 0);
  assert.equal(store.health.get().wasDamaged, false);
  assert.ok(store.list({ kind: 'moodEntry' }).every(({ note }) => note.startsWith(user.id)));

  for (const { record } of saved.filter((one) => one.user === user)) {
    const kept = onServer.find(({ kind, id }) => kind === record.kind && id === record.id);
    if (!kept || !supersedes(kept, record)) assert.deepEqual(kept, record);
  }
};

it('brings three phones to the same records, and loses none that was saved', async (t) => {
  const counts = { steps: 0, kills: 0, savedVersions: 0 };

  await fc.assert(
    fc.asyncProperty(schedule, async (steps) => {
      const { phones, saved } = await playSchedule(api, steps);
      for (const phone of phones) await assertInStepWithServer(phone, saved);

      counts.steps += steps.length;
      counts.kills += steps.filter(({ killAfter }) => killAfter !== null).length;
      counts.savedVersions += saved.length;
    }),
    RUNS,
  );

  t.diagnostic(`${RUNS.numRuns} schedules: ${JSON.stringify(counts)}`);
});
