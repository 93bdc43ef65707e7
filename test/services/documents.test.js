import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { DOCUMENT_MAX_BYTES } from '../../rules/records/kinds/documents.js';
import { readableName } from '../../src/services/documents/fileNames.js';
import { prepareFile } from '../../src/services/documents/prepareFile.js';
import { createMemoryFiles } from '../standIns/memoryFiles.js';
import { startApiServer } from '../support/apiServer.js';
import { openDocumentPhone, PDF } from './documentPhone.js';

let server;

before(async () => {
  server = await startApiServer();
});
after(() => server.close());

const openFamily = async () => {
  const family = await server.createFamily();
  const anna = await openDocumentPhone(server, family.owner);
  const ben = await openDocumentPhone(server, family.partner);

  const passOn = async (from, to) => {
    await from.library.uploadPending();
    await from.sync();
    await to.sync();
  };

  return { ...family, anna, ben, passOn };
};

describe('uploads', () => {
  test('the partner gets the bytes once they are up, and is told why not before', async () => {
    const { anna, ben, passOn } = await openFamily();
    const record = await anna.addDocument();
    await assert.rejects(ben.library.bytesOf(record), { code: 'documentNotUploaded' });

    await passOn(anna, ben);
    assert.deepEqual(await ben.library.bytesOf(ben.current(record)), PDF);
  });

  test('a lost reply is retried, and stores no duplicate', async () => {
    const { anna, householdId } = await openFamily();
    const record = await anna.addDocument();
    anna.beforeNextReply(() => Promise.reject(new Error('Lost')));

    assert.deepEqual(await anna.library.uploadPending(), { needsRetry: true });
    assert.deepEqual(await anna.library.uploadPending(), { needsRetry: false });

    const query = 'SELECT id FROM documents WHERE household_id = $1';
    const { rows } = await server.database.query(query, [householdId]);
    assert.deepEqual(rows, [{ id: anna.current(record).remoteId }]);
  });

  test('a refused file stays on the phone with its reason, and holds up no other', async () => {
    const { anna } = await openFamily();
    const large = await anna.addDocument(new Uint8Array(DOCUMENT_MAX_BYTES + 1));
    const unreadable = await anna.addDocument(new Uint8Array(100));
    const sound = await anna.addDocument();

    assert.deepEqual(await anna.library.uploadPending(), { needsRetry: false });

    assert.deepEqual(anna.library.refusals.get(), {
      [large.id]: 'documentTooLarge',
      [unreadable.id]: 'documentType',
    });
    assert.ok(anna.current(sound).remoteId);
    assert.equal(anna.files.count(), 3);
  });

  test('finishing does not bring back what the partner deleted meanwhile', async () => {
    const { anna, ben, passOn } = await openFamily();
    const record = await anna.addDocument();
    await anna.sync();
    await ben.sync();
    await ben.store.remove(record);
    await ben.sync();

    await passOn(anna, ben);
    assert.deepEqual([anna.current(record), ben.current(record)], [null, null]);
  });

  test('a file that the server lost comes back from a phone that holds it', async () => {
    const { anna, ben, passOn } = await openFamily();
    const record = await anna.addDocument();
    await passOn(anna, ben);
    await server.database.query('DELETE FROM documents WHERE id = $1', [record.id]);
    await assert.rejects(ben.library.bytesOf(ben.current(record)), { code: 'documentUnknown' });

    await ben.library.recall(record);
    await passOn(ben, anna);
    await passOn(anna, ben);
    assert.deepEqual(await ben.library.bytesOf(ben.current(record)), PDF);
  });
});

describe('files leave the phone', () => {
  test('on signing out', async () => {
    const { anna } = await openFamily();
    await anna.addDocument();

    await anna.account.signOut();
    await setImmediate();
    assert.equal(anna.files.count(), 0);
  });

  test('on removal from the household, even one that is still downloading', async () => {
    const { anna, ben, partner, passOn } = await openFamily();
    const record = await anna.addDocument();
    await passOn(anna, ben);
    await ben.addDocument();

    ben.beforeNextReply(async () => {
      await anna.account.removeMember(partner.id);
      await ben.session.refresh();
    });
    await assert.rejects(ben.library.fileOf(ben.current(record)));
    assert.equal(ben.files.count(), 0);
  });

  test('with a deleted child, but not before the server has them', async () => {
    const { anna } = await openFamily();
    await anna.addDocument();
    await anna.store.remove(anna.store.find('child', 'mila'));

    await anna.library.sweep();
    assert.equal(anna.files.count(), 1);

    await anna.library.uploadPending();
    await anna.library.sweep();
    assert.equal(anna.files.count(), 0);
  });
});

test('a pending file outlasts an expired session, and someone else’s use of the phone', async () => {
  const { anna, owner, partner } = await openFamily();
  const record = await anna.addDocument();
  await owner.delete('/auth/sessions');
  await anna.library.uploadPending();
  assert.equal(anna.session.state.get().wasExpired, true);

  await anna.signIn(partner);
  await anna.account.signOut();

  await anna.signIn(await server.signIn(owner.email));
  await anna.library.uploadPending();
  assert.ok(anna.current(record).remoteId);
});

test('a photo’s original is discarded once it has been redrawn', async () => {
  const files = createMemoryFiles();
  const images = { scaleDown: () => files.write('small.jpg', Uint8Array.of(2), 'image/jpeg') };
  const original = await files.write('IMG.heic', Uint8Array.of(1), 'image/heic');

  const prepared = await prepareFile(original, { files, images });

  assert.deepEqual(await files.readBytes(prepared), Uint8Array.of(2));
  assert.equal(files.count(), 1);
});

test('any title makes a usable file name', () => {
  const nameFor = (title) => readableName({ title, mimeType: 'application/pdf' });

  assert.equal(nameFor('Größe: U3/U4?'), 'Größe U3 U4.pdf');
  assert.equal(nameFor('...'), 'document.pdf');
  assert.ok(new TextEncoder().encode(nameFor('出'.repeat(120))).length <= 255);
});
