import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { after, it } from 'node:test';

import { DOCUMENT_MAX_BYTES } from '../../rules/records/kinds/documents.js';
import { HOUSEHOLD_DOCUMENT_BYTES, MEGABYTE } from '../../server/http/limits.js';
import { startApiServer } from '../support/apiServer.js';
import { documentRecord, edited } from '../support/syncRecords.js';
import { assertRefused, PDF, times, uploadForm } from './helpers.js';

const JPEG_START = Buffer.from('ffd8ffe000104a46494600', 'hex');

const api = await startApiServer();
const [{ owner, partner }, others] = await Promise.all(times(2, api.createFamily));
after(api.close);

const upload = (record, bytes) => owner.post('/documents', uploadForm(record, bytes));
const pathOf = ({ body }) => `/documents/${encodeURIComponent(body.remoteId)}`;

it('gives a file to the household and to nobody else', async () => {
  const record = documentRecord();
  const path = pathOf(await upload(record));
  assertRefused(await others.owner.get(path), 404, 'documentUnknown');

  await others.owner.post('/documents', uploadForm(record, JPEG_START));
  await others.owner.sync({ changes: [edited(record, { deleted: true })] });

  const { body, headers } = await partner.get(path);
  assert.deepEqual([body, headers.get('cache-control')], [PDF, 'no-store']);
});

it('stores one file however often the upload is repeated', async () => {
  const record = documentRecord();

  const replies = await Promise.all(times(3, () => upload(record)));

  const stored = await api.database.rows('SELECT FROM documents WHERE id = $1', [record.id]);
  assert.deepEqual([new Set(replies.map(pathOf)).size, stored.length], [1, 1]);
});

it('judges the type by content, not by what the sender calls it', async () => {
  const photo = await partner.get(pathOf(await upload(documentRecord(), JPEG_START)));

  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
  assertRefused(await upload(documentRecord(), '<html>Hello</html>'), 415, 'documentType');
  assertRefused(await upload(documentRecord(), ''), 415, 'documentType');
});

it('takes a file at the size limit, and names the limit for one over it', async () => {
  const ofSize = (size) => upload(documentRecord(), Buffer.concat([PDF], size));
  assert.equal((await ofSize(DOCUMENT_MAX_BYTES)).status, 200);

  for (const size of [DOCUMENT_MAX_BYTES + 1, 2 * DOCUMENT_MAX_BYTES]) {
    const refusal = await ofSize(size);
    assertRefused(refusal, 413, 'documentTooLarge');
    assert.match(refusal.body.message, /10 MB/);
  }
});

it('refuses a file once the household has used up its room', async () => {
  const full = await api.createFamily();
  // Compressed, a gigabyte of zeros takes little time or space.
  await api.database.query('ALTER TABLE documents ALTER bytes SET STORAGE EXTENDED');
  await full.owner.post('/documents', uploadForm(documentRecord(), Buffer.concat([PDF], MEGABYTE)));
  await api.database.query(
    `INSERT INTO documents SELECT household_id, copy, mime_type, bytes
     FROM documents, generate_series(2, $2) AS copy WHERE household_id = $1`,
    [full.householdId, HOUSEHOLD_DOCUMENT_BYTES / MEGABYTE],
  );

  const refusal = await full.owner.post('/documents', uploadForm(documentRecord()));

  assertRefused(refusal, 413, 'documentsFull');
});

it('names the field that is wrong', async () => {
  const refusal = await upload(documentRecord({ category: 'recipe' }));

  assertRefused(refusal, 400, 'invalidInput');
  assert.match(refusal.body.message, /category/);
});

it('removes the bytes when a deletion wins, and keeps them when it loses', async () => {
  const record = documentRecord();
  const renamed = edited(record, { title: 'Renamed' });
  const path = pathOf(await upload(record));
  await owner.sync({ changes: [renamed] });

  await partner.sync({ changes: [{ ...record, deleted: true }] });
  assert.equal((await owner.get(path)).status, 200);

  await partner.sync({ changes: [edited(renamed, { deleted: true })] });
  assertRefused(await owner.get(path), 404, 'documentUnknown');
});
