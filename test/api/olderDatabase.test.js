import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';

import { startApiServer } from '../support/apiServer.js';
import { edited } from '../support/syncRecords.js';
import { idsOf, PDF, pullEverything } from './helpers.js';

it('opens a database of release 1.0, whose records can still be read and edited', async (t) => {
  const dump = await readFile(new URL('fixtures/release-1.0.sql', import.meta.url), 'utf8');
  const api = await startApiServer({ dump });
  t.after(api.close);
  const owner = await api.signIn('owner@example.org');
  const partner = await api.signIn('partner@example.org');

  const changes = (await pullEverything(owner)).map((record) => edited(record));

  assert.deepEqual(idsOf(changes), ['bottle', 'child-1', 'mood', 'scan']);
  assert.deepEqual((await owner.sync({ changes })).body.records, changes);
  assert.deepEqual(idsOf(await pullEverything(partner)), ['bottle', 'child-1', 'scan']);
  assert.deepEqual((await partner.get('/documents/scan')).body, PDF);
});
