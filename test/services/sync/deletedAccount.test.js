import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { householdPrefix } from '../../../src/services/documents/fileNames.js';
import { wipeFilesOnLeaving } from '../../../src/services/documents/wipeFiles.js';
import { createMemoryFiles } from '../../standIns/memoryFiles.js';
import { startApiServer } from '../../support/apiServer.js';
import { newFamily, newLogin, signedInPhone } from './phones.js';
import { BOTTLE, entriesIn, LAST_NOVEMBER } from './stores.js';

const api = await startApiServer();
after(api.close);

it("takes a deleted account's id off the partner's phone, and keeps an unsent edit", async () => {
  const { owner, partner } = await newFamily(api);
  const leaving = await signedInPhone(api, owner);
  const older = { ...BOTTLE, startAt: LAST_NOVEMBER };
  const [bottle] = await leaving.store.saveMany('careEvent', [BOTTLE, older]);
  await leaving.syncFully();
  const staying = await signedInPhone(api, partner);
  await staying.store.save('careEvent', { ...bottle, amountMl: 120 });

  await owner.post('/account/delete');
  await staying.syncFully();
  await staying.restart();

  const entries = await entriesIn(staying.store);
  assert.deepEqual(entries.map(({ amountMl, authorId }) => [amountMl, authorId]).sort(), [
    [100, null],
    [120, null],
  ]);
});

it("wipes the records and files on a deleted account's other phone", async () => {
  const { owner, householdId } = await newFamily(api);
  const phone = await signedInPhone(api, await newLogin(api, owner));
  const files = createMemoryFiles();
  const name = `${householdPrefix({ userId: owner.id, householdId })}scan.pdf`;
  await files.keep(name, await files.write(name, new Uint8Array(1), 'application/pdf'));
  wipeFilesOnLeaving(phone.session, { files });
  await phone.store.save('careEvent', BOTTLE);

  await owner.post('/account/delete');
  await assert.rejects(phone.exchange(), { status: 401 });
  while (phone.storage.items.has('account')) await setImmediate();

  assert.deepEqual(phone.state, { account: null, workspace: null, wasExpired: false });
  assert.deepEqual([await phone.storage.getAllKeys(), await files.list()], [[], []]);
});
