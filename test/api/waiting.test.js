// A poll that is never woken ends with the page that it first read, so these tests cannot pass late.
import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { createWaitingRoom } from '../../server/sync/waitingRoom.js';
import { createCaller } from '../support/apiCaller.js';
import { startApiServer } from '../support/apiServer.js';
import { bottleRecord } from '../support/syncRecords.js';
import { assertRefused, startWaiting, times } from './helpers.js';

const api = await startApiServer();
after(api.close);

it('holds many more phones than it has database connections', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const phones = 10 * api.settings.databasePoolSize;
  const polls = await Promise.all(times(phones, () => startWaiting(partner, householdId)));
  const bottle = bottleRecord();

  await owner.sync({ changes: [bottle] });

  for (const { reply } of polls) assert.deepEqual((await reply).body.records, [bottle]);
});

it('gives each of many polls that arrive together its own answer', async () => {
  const [ours, theirs] = await Promise.all(times(2, api.createFamily));
  await ours.owner.delete(`/households/members/${ours.partner.id}`);
  const [ourPage, theirPage] = [(await ours.owner.sync()).body, (await theirs.owner.sync()).body];
  const polls = [
    [ours.owner, ourPage, ourPage],
    [createCaller(api.url, 'unknown'), ourPage, 'unauthorised'],
    [theirs.owner, theirPage, theirPage],
    [ours.partner, ourPage, 'notAMember'],
    [theirs.partner, { ...theirPage, householdId: ours.householdId }, 'notAMember'],
  ];

  const check = async ([caller, position, expected]) => {
    const { body } = await caller.sync(position);
    assert.deepEqual(body.code ?? body, expected);
  };

  await Promise.all(
    times(10, () => polls)
      .flat()
      .map(check),
  );
});

it('wakes with a new revision when a member changes their name', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const { revision } = (await partner.sync()).body;
  const { reply } = await startWaiting(partner, householdId);

  await owner.patch('/account', { displayName: 'Mara' });

  assert.equal((await reply).body.revision, revision + 1);
});

it('tells a waiting phone that its user was removed, or its household deleted', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const removed = await startWaiting(partner, householdId);
  await owner.delete(`/households/members/${partner.id}`);
  assertRefused(await removed.reply, 403, 'notAMember');

  const last = await startWaiting(owner, householdId);
  await owner.delete('/households');
  assertRefused(await last.reply, 403, 'notAMember');
});

it('gives nothing to a phone that was signed out while it waited', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const { reply } = await startWaiting(partner, householdId);

  await partner.delete('/auth/sessions');
  await owner.sync({ changes: [bottleRecord()] });

  assertRefused(await reply, 401, 'unauthorised');
});

it('remembers a change that came during a read, and gives up when the time is over', async () => {
  const room = createWaitingRoom();
  const watcher = room.enter('household', 5);

  room.wake('household');

  assert.deepEqual([await watcher.nextChange(), await watcher.nextChange()], [true, false]);
});
