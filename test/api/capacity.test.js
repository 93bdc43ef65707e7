// What one account can make the server store or do.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, it } from 'node:test';

import { ANSWER_LENGTH } from '../../rules/ask/limits.js';
import {
  BODY_BYTES,
  HOUSEHOLD_DOCUMENTS,
  HOUSEHOLD_RECORD_BYTES,
  PAGE_BYTES,
} from '../../server/http/limits.js';
import { createCaller } from '../support/apiCaller.js';
import { BERLIN, startApiServer } from '../support/apiServer.js';
import { askRequest } from '../support/questions.js';
import { bottleRecord, documentRecord, moodRecord, NOON } from '../support/syncRecords.js';
import {
  assertRefused,
  idsOf,
  isStillOpen,
  pullEverything,
  runCleanUp,
  times,
  uploadForm,
} from './helpers.js';

const api = await startApiServer();
const { database } = api;
after(api.close);

const countAsWritten = (householdId, bytes) =>
  database.query('UPDATE households SET record_bytes = record_bytes + $2 WHERE id = $1', [
    householdId,
    bytes,
  ]);

const rejectionsOf = async (caller, record) =>
  (await caller.sync({ changes: [record] })).body.rejected;

it('rejects the changes of a full household, which can still read all that it has', async () => {
  const { owner, partner, householdId } = await api.createFamily();
  const [last, tooMany] = times(2, () => bottleRecord());
  await countAsWritten(householdId, HOUSEHOLD_RECORD_BYTES - 1);

  assert.deepEqual(await rejectionsOf(owner, last), []);
  assert.deepEqual(await rejectionsOf(owner, tooMany), [
    { kind: 'careEvent', id: tooMany.id, field: '', message: 'validation.householdFull' },
  ]);
  assert.deepEqual(await pullEverything(partner), [last]);
});

it('gives back the room of replaced versions at the next clean-up', async () => {
  const { owner, householdId } = await api.createFamily();
  await countAsWritten(householdId, HOUSEHOLD_RECORD_BYTES);

  await runCleanUp(api);

  assert.deepEqual(await rejectionsOf(owner, bottleRecord()), []);
});

it('counts the private records that someone brings to a new household', async () => {
  const { owner } = await api.createFamily();
  await owner.sync({ changes: [moodRecord()] });
  await owner.delete('/households');

  const { household } = (await owner.post('/households', BERLIN)).body;
  await countAsWritten(household.id, HOUSEHOLD_RECORD_BYTES - 1);

  assert.equal((await rejectionsOf(owner, moodRecord())).length, 1);
});

it('ends a page early when its records are large', async () => {
  const { owner } = await api.createFamily();
  const text = '€'.repeat(ANSWER_LENGTH);
  const changes = times(200, () =>
    moodRecord({ kind: 'askMessage', role: 'assistant', text, createdAt: NOON }),
  );

  const { headers } = await owner.sync({ changes });

  assert.ok(headers.get('content-length') < 1.1 * PAGE_BYTES);
  assert.deepEqual(idsOf(await pullEverything(owner)), idsOf(changes));
});

it('refuses an unknown token before reading a large sync', async () => {
  const unreadable = '['.repeat(BODY_BYTES + 1);

  const reply = await createCaller(api.url, 'unknown').send('POST', '/sync', unreadable, {
    'content-type': 'application/json',
  });

  assertRefused(reply, 401, 'unauthorised');
});

it('limits the number of documents, however small they are', async () => {
  const { owner, householdId } = await api.createFamily();
  await database.query(
    `INSERT INTO documents SELECT $1, id, 'image/png', '' FROM generate_series(1, $2) AS id`,
    [householdId, HOUSEHOLD_DOCUMENTS],
  );

  assertRefused(await owner.post('/documents', uploadForm(documentRecord())), 413, 'documentsFull');
});

it("makes a user's fifth file wait for one of four under way, and nobody else's", async (t) => {
  const { owner, partner } = await api.createFamily();
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': 'multipart/form-data; boundary=part',
    expect: '100-continue',
  };
  const uploads = times(4, () => request(`${api.url}/documents`, { method: 'POST', headers }));
  t.after(() => uploads.forEach((upload) => upload.end()));
  await Promise.all(uploads.map((upload) => once(upload, 'continue')));

  // It takes the uploads a moment to get past the check of their token.
  let fifth;
  for (let tries = 0; !fifth && tries < 20; tries += 1) {
    const download = owner.get('/documents/none');
    if (await isStillOpen(download)) fifth = download;
  }

  assert.ok(fifth, 'a download waits');
  assertRefused(await partner.get('/documents/none'), 404, 'documentUnknown');
  uploads[0].end();
  assertRefused(await fifth, 404, 'documentUnknown');
});

it('lets a user create ten households an hour', async () => {
  const user = await api.signIn();
  for (let count = 0; count < 10; count += 1) {
    assert.equal((await user.post('/households', BERLIN)).status, 200);
    await user.delete('/households');
  }

  assertRefused(await user.post('/households', BERLIN), 429, 'rateLimited');
});

it('refuses a flood of questions that hold a warning sign', async () => {
  const { owner } = await api.createFamily();
  const ask = () => owner.post('/ask', { ...askRequest(), question: 'She is not breathing' });

  const replies = await Promise.all(times(30, ask));

  assert.ok(replies.every(({ body }) => body.role === 'help'));
  assertRefused(await ask(), 429, 'rateLimited');
});
