import assert from 'node:assert/strict';
import { test } from 'node:test';

import getPort from 'get-port';

import { prepareDatabase, runOn } from '../../dev/server/database.js';
import { createTestDatabase } from '../support/database.js';

test('a missing database is created, and then left as it is', async (t) => {
  const { url, drop } = await createTestDatabase();
  await drop();
  t.after(drop);

  await runOn(new URL(await prepareDatabase(url)), 'CREATE TABLE kept AS SELECT 1');

  assert.equal((await runOn(new URL(await prepareDatabase(url)), 'TABLE kept')).rowCount, 1);
});

test('a server that is not running gets one line of advice, without the password', async () => {
  const port = await getPort({ host: '127.0.0.1' });

  await assert.rejects(prepareDatabase(`postgres://user:hunter2@127.0.0.1:${port}`), {
    message: /^(?!.*hunter2).*Start it.*$/,
  });
});
