import assert from 'node:assert/strict';
import { it } from 'node:test';

import { sha256 } from '../../server/auth/secrets.js';
import { BERLIN, startApiServer } from '../support/apiServer.js';
import {
  bottleRecord,
  childRecord,
  documentRecord,
  edited,
  moodRecord,
} from '../support/syncRecords.js';
import { assertRefused, isStillOpen, pullEverything, times, uploadForm } from './helpers.js';

const start = async (t) => {
  const api = await startApiServer();
  t.after(api.close);
  return api;
};

/** The tables that hold any of these texts, as they are or hashed. */
const tablesHolding = async ({ database }, texts) => {
  const traces = texts.flatMap((text) => [text, sha256(text).toString('hex')]);
  const tables = await database.rows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );

  const holding = [];
  for (const { tablename } of tables) {
    const rows = await database.rows(`SELECT whole::text FROM ${tablename} AS whole`);
    if (rows.some(({ whole }) => traces.some((trace) => whole.includes(trace)))) {
      holding.push(tablename);
    }
  }
  return holding;
};

it('leaves only the hashes of dead tokens once the last member has gone', async (t) => {
  const api = await start(t);
  const { owner, partner, householdId } = await api.createFamily();
  const [child, scan, mood] = [childRecord(), documentRecord(), moodRecord()];
  await owner.sync({ changes: [child, scan, mood] });
  await owner.post('/documents', uploadForm(scan));
  await api.anyone.post('/auth/code', { email: owner.email });
  const people = [owner, partner].flatMap(({ id, email }) => [id, email]);
  const traces = [...people, householdId, child.name, scan.id, mood.note];
  assert.deepEqual(await tablesHolding(api, traces), [
    'attempts',
    'documents',
    'email_codes',
    'households',
    'records',
    'sessions',
    'users',
  ]);

  await partner.post('/account/delete');
  await owner.post('/account/delete');

  assert.deepEqual(await tablesHolding(api, traces), []);
  assert.deepEqual(await tablesHolding(api, [owner.token, partner.token]), ['dead_tokens']);
  assertRefused(await owner.get('/account'), 401, 'accountDeleted');
  assertRefused(await partner.sync(), 401, 'accountDeleted');
});

it('leaves the partner the household and its entries, without their author', async (t) => {
  const api = await start(t);
  const { owner, partner } = await api.createFamily();
  const [bottle, mood] = [bottleRecord({ authorId: owner.id }), moodRecord()];
  await owner.patch('/account', { displayName: 'Wilhelmina' });
  await owner.sync({ changes: [bottle, mood] });

  await owner.post('/account/delete');

  assert.deepEqual(await tablesHolding(api, [owner.id, owner.email, 'Wilhelmina', mood.note]), []);
  assert.deepEqual(await pullEverything(partner), [{ ...bottle, authorId: null }]);
  assert.deepEqual((await partner.get('/account')).body.household.members, [
    { id: partner.id, displayName: '', role: 'owner' },
  ]);
});

it('removes the author in a household that they had left, and tells its phones', async (t) => {
  const api = await start(t);
  const { owner, partner } = await api.createFamily();
  const bottle = bottleRecord({ authorId: partner.id });
  await partner.sync({ changes: [bottle] });
  await partner.delete(`/households/members/${partner.id}`);
  const { body: position } = await owner.sync({ changes: [edited(bottle)] });
  assert.deepEqual(position.records, [edited(bottle)]);

  await partner.post('/account/delete');

  assert.deepEqual(await tablesHolding(api, [partner.id]), []);
  assert.deepEqual((await owner.sync(position)).body.records, [edited(bottle, { authorId: null })]);
});

it("does not let a partner's edits bring the author back, during or after deletion", async (t) => {
  const api = await start(t);
  const { owner, partner } = await api.createFamily();
  const [during, later] = times(2, () => bottleRecord({ authorId: owner.id }));
  await owner.sync({ changes: [during, later] });

  await Promise.all([owner.post('/account/delete'), partner.sync({ changes: [edited(during)] })]);
  await partner.sync({ changes: [edited(later)] });

  assert.deepEqual(await tablesHolding(api, [owner.id]), []);
});

it('creates no household for an account that is being deleted', async (t) => {
  const api = await start(t);
  const user = await api.signIn();

  const { reply } = await api.database.transaction(async (transaction) => {
    await transaction.query('DELETE FROM users WHERE id = $1', [user.id]);
    const request = user.post('/households', BERLIN);
    assert.ok(await isStillOpen(request));
    return { reply: request };
  });

  assertRefused(await reply, 401, 'unauthorised');
  assert.deepEqual(await tablesHolding(api, [user.id]), []);
});
