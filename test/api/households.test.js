import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { HOUR } from '../../rules/time/index.js';
import { deleteMember, lockHousehold } from '../../server/households/queries.js';
import { BERLIN, startApiServer } from '../support/apiServer.js';
import { bottleRecord } from '../support/syncRecords.js';
import { assertRefused, isStillOpen, pullEverything, times } from './helpers.js';

const api = await startApiServer();
after(api.close);

const join = (user, inviteCode) => user.post('/households/join', { inviteCode });

const newHousehold = async () => {
  const owner = await api.signIn();
  return { owner, ...(await owner.post('/households', BERLIN)).body.household };
};

it('lets a partner join with an invite typed in any case, with spaces or dashes', async () => {
  const { owner, inviteCode, inviteExpiresAt } = await newHousehold();
  await owner.patch('/account', { displayName: ' Mara ' });
  const partner = await api.signIn();

  const { body } = await join(partner, inviteCode.toLowerCase().replace(/.{4}/, ' $& - '));

  assert.equal(Math.round((inviteExpiresAt - Date.now()) / HOUR), 48);
  assert.deepEqual(body.household.members, [
    { id: owner.id, displayName: 'Mara', role: 'owner' },
    { id: partner.id, displayName: '', role: 'member' },
  ]);
});

it('lets one person in when several use an invite at once', async () => {
  const { inviteCode } = await newHousehold();
  const users = await Promise.all(times(3, () => api.signIn()));

  const replies = await Promise.all(users.map((user) => join(user, inviteCode)));

  assert.deepEqual(replies.map(({ body }) => body.code).sort(), [
    'inviteUnknown',
    'inviteUnknown',
    undefined,
  ]);
});

it('tells an expired invite from a replaced one', async () => {
  const { owner, id, inviteCode } = await newHousehold();
  const partner = await api.signIn();
  await api.database.query('UPDATE households SET invite_expires_at = now() WHERE id = $1', [id]);
  assertRefused(await join(partner, inviteCode), 400, 'inviteExpired');

  const renewed = (await owner.post('/households/invite')).body.household;

  assertRefused(await join(partner, inviteCode), 400, 'inviteUnknown');
  assert.equal((await join(partner, renewed.inviteCode)).status, 200);
});

it('allows ten tries an hour at invite codes', async () => {
  const { inviteCode } = await newHousehold();
  const user = await api.signIn();
  await Promise.all(times(10, () => join(user, '00000000')));

  assertRefused(await join(user, inviteCode), 429, 'tooManyTries');
});

it('keeps a user to one household, even after a double tap', async () => {
  const { inviteCode } = await newHousehold();
  const user = await api.signIn();

  await Promise.all(times(3, () => user.post('/households', BERLIN)));

  const owned = await api.database.rows('SELECT FROM households WHERE owner_id = $1', [user.id]);
  assert.equal(owned.length, 1);
  assertRefused(await join(user, inviteCode), 409, 'alreadyInHousehold');
});

it('lets the owner leave only after handing over to a member', async () => {
  const { owner, partner } = await api.createFamily();
  const stranger = await api.signIn();
  const leave = () => owner.delete(`/households/members/${owner.id}`);
  assertRefused(await leave(), 409, 'ownerMustTransfer');
  assertRefused(
    await owner.post('/households/owner', { userId: stranger.id }),
    404,
    'memberUnknown',
  );

  await owner.post('/households/owner', { userId: partner.id });

  assert.equal((await leave()).body.household, null);
  assert.equal((await partner.get('/account')).body.user.role, 'owner');
});

it('does not let an owner remove a member of another household', async () => {
  const [ours, theirs] = await Promise.all(times(2, api.createFamily));

  assertRefused(
    await ours.owner.delete(`/households/members/${theirs.partner.id}`),
    404,
    'memberUnknown',
  );
  assert.equal((await theirs.partner.sync()).status, 200);
});

it('does not let a removed member back in with the invite that they saw', async () => {
  const { owner, partner } = await api.createFamily();
  const { inviteCode } = (await partner.post('/households/invite')).body.household;

  await owner.delete(`/households/members/${partner.id}`);

  assertRefused(await join(partner, inviteCode), 400, 'inviteUnknown');
});

it('refuses a write that was waiting while its author was removed', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  let write;

  await api.database.transaction(async (transaction) => {
    await lockHousehold(transaction, householdId);
    write = partner.sync({ changes: [bottleRecord()] });
    assert.ok(await isStillOpen(write));
    await deleteMember(transaction, partner.id);
  });

  assertRefused(await write, 403, 'notAMember');
  assert.deepEqual(await pullEverything(owner), []);
});

it('changes the country alone, and refuses a time zone that does not exist', async () => {
  const { partner } = await api.createFamily();

  const { household } = (await partner.patch('/households', { country: 'at' })).body;

  assert.deepEqual([household.country, household.timeZone], ['AT', 'Europe/Berlin']);
  assertRefused(
    await partner.patch('/households', { timeZone: 'Europe/Atlantis' }),
    400,
    'invalidInput',
  );
});

it('reads an expired plan as free', async () => {
  const { owner, id } = await newHousehold();
  const planEndingIn = async (interval) => {
    await api.database.query(
      `UPDATE households SET plan = 'plus', plan_expires_at = now() + $2 WHERE id = $1`,
      [id, interval],
    );
    return (await owner.get('/account')).body.household.plan;
  };

  assert.equal(await planEndingIn('1 day'), 'plus');
  assert.equal(await planEndingIn('-1 second'), 'free');
});
