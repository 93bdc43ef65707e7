import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { eraseDeletedChildren } from '../../server/cleanUp/queries.js';
import { startApiServer } from '../support/apiServer.js';
import { bottleRecord, childRecord, edited } from '../support/syncRecords.js';
import { openDocumentPhone } from './documentPhone.js';
import { answer, BOTTLE, entriesIn, LAST_NOVEMBER, restart, storeHolding } from './sync/stores.js';

const server = await startApiServer();
after(server.close);

test('a phone that slept through a child’s deletion erases their records and files too', async () => {
  const { owner, partner } = await server.createFamily();
  const phone = await openDocumentPhone(server, owner);
  await phone.store.save('careEvent', { ...BOTTLE, childId: 'mila' });
  await phone.addDocument();
  await phone.library.uploadPending();
  await phone.library.sweep();
  await phone.sync();

  await partner.sync({ changes: [edited(phone.store.find('child', 'mila'), { deleted: true })] });
  await server.database.query(`UPDATE records SET deleted_at = deleted_at - interval '31 days'`);
  await eraseDeletedChildren(server.database);
  await phone.sync();
  await phone.library.sweep();

  assert.deepEqual(await entriesIn(phone.store), []);
  assert.equal(phone.store.list({ kind: 'child', withDeleted: true })[0].name, '');
  assert.equal(phone.files.count(), 0);
});

test('erasing reaches months that are not in memory, and spares a sibling', async () => {
  const child = childRecord();
  const siblings = bottleRecord({ childId: 'sibling', startAt: LAST_NOVEMBER });
  const store = await storeHolding([
    child,
    siblings,
    bottleRecord({ childId: child.id, startAt: LAST_NOVEMBER }),
  ]);

  await answer(store, { records: [edited(child, { deleted: true, erased: true })] });

  assert.deepEqual(await entriesIn(await restart(store)), [siblings]);
});
