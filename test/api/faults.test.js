import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { lockHousehold } from '../../server/households/queries.js';
import { createCaller } from '../support/apiCaller.js';
import { startApiServer } from '../support/apiServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { bottleRecord } from '../support/syncRecords.js';
import {
  assertRefused,
  idsOf,
  isStillOpen,
  pullEverything,
  startWaiting,
  times,
} from './helpers.js';

const api = await startApiServer({ env: { LOG_LEVEL: 'silent' } });
after(api.close);

const startSecondCopy = async (t) => {
  const copy = await startServerProcess(api.env);
  t.after(() => copy.stop());
  return { ...copy, as: (user) => createCaller(copy.url, user.token) };
};

/** Polls as a phone does while `work` runs, and resolves to every record that arrived. */
const followDuring = async (caller, work) => {
  let isWorking = true;
  const done = work.finally(() => (isWorking = false));
  const seen = [];
  let position;
  while (isWorking) {
    position = (await caller.sync(position)).body;
    seen.push(...position.records);
  }
  await done;
  return [...seen, ...(await pullEverything(caller, position))];
};

it('misses no record while eight writers use two copies, and one copy is killed', async (t) => {
  const [{ owner, partner }, copy] = await Promise.all([api.createFamily(), startSecondCopy(t)]);
  const queues = times(8, () => times(25, () => bottleRecord()));
  let retries = 0;

  const write = async (queue, index) => {
    const caller = index % 2 === 0 ? copy.as(owner) : owner;
    for (const record of queue) {
      if (record === queues[0][10]) copy.stop('SIGKILL');
      await caller.sync({ changes: [record] }).catch(() => {
        retries += 1;
        return owner.sync({ changes: [record] });
      });
    }
  };
  const seen = await followDuring(partner, Promise.all(queues.map(write)));

  assert.ok(retries > 0);
  assert.deepEqual(idsOf(seen), idsOf(queues.flat()));
});

it('stores a batch once when its copy is killed mid-write and the phone tries the other', async (t) => {
  const [{ owner, householdId }, copy] = await Promise.all([
    api.createFamily(),
    startSecondCopy(t),
  ]);
  const changes = times(50, () => bottleRecord());

  await api.database.transaction(async (transaction) => {
    await lockHousehold(transaction, householdId);
    const write = copy.as(owner).sync({ changes });
    assert.ok(await isStillOpen(write));
    await Promise.all([copy.stop('SIGKILL'), assert.rejects(write)]);
  });

  assert.deepEqual((await owner.sync({ changes })).body.records, changes);
});

it('wakes a phone that waits on another copy', async (t) => {
  const [{ owner, partner }, copy] = await Promise.all([api.createFamily(), startSecondCopy(t)]);
  const { reply } = await startWaiting(copy.as(partner));
  const bottle = bottleRecord();

  await owner.sync({ changes: [bottle] });

  assert.deepEqual((await reply).body.records, [bottle]);
});

it('answers waiting phones and exits cleanly when it is told to stop', async (t) => {
  const [{ owner }, copy] = await Promise.all([api.createFamily(), startSecondCopy(t)]);
  const { reply } = await startWaiting(copy.as(owner));

  assert.equal(await copy.stop(), 0);
  assert.equal((await reply).status, 200);
});

it('answers 503 while the database is away, then recovers and wakes those who waited', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const { reply } = await startWaiting(partner, householdId);
  const changes = [bottleRecord()];

  await api.testDatabase.allowConnections(false);
  await api.testDatabase.cutConnections();
  const refusals = await Promise.all([
    owner.sync({ changes }),
    owner.get('/account'),
    owner.get('/health'),
  ]);
  await api.testDatabase.allowConnections(true);

  refusals.forEach((refusal) => assertRefused(refusal, 503, 'unavailable'));
  assert.equal((await owner.sync({ changes })).status, 200);
  assert.deepEqual((await reply).body.records, changes);
});

it('undoes a transaction whose connection is cut halfway', async () => {
  const user = await api.signIn();

  const halfDone = api.database.transaction(async (transaction) => {
    await transaction.query(`UPDATE users SET display_name = 'Half' WHERE id = $1`, [user.id]);
    await api.testDatabase.cutConnections();
  });

  await assert.rejects(halfDone, { code: 'unavailable' });
  assert.equal((await user.get('/account')).body.user.displayName, '');
});

it('logs a failure without the address that it concerned', async (t) => {
  const copy = await startSecondCopy(t);
  api.mailbox.setDown(true);
  t.after(() => api.mailbox.setDown(false));

  await createCaller(copy.url).post('/auth/code?from=wilhelmina', {
    email: 'wilhelmina@example.org',
  });
  await copy.stop();

  assert.match(copy.logLines.join('\n'), /mailUnavailable/);
  assert.doesNotMatch(copy.logLines.join('\n'), /wilhelmina/);
});
