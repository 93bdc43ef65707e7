import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { startApiServer } from '../../support/apiServer.js';
import { newFamily, signedInPhone } from './phones.js';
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
