import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parseEnv, promisify } from 'node:util';

import { migrate } from '../../server/database/migrate.js';
import { readSettings } from '../../server/settings.js';
import { startApiServer } from '../support/apiServer.js';
import { createTestDatabase } from '../support/database.js';
import { newEmail } from '../support/emails.js';
import { assertRefused, times } from './helpers.js';

const pathOf = (file) => fileURLToPath(new URL(`../../${file}`, import.meta.url));

const start = async (t, env) => {
  const api = await startApiServer({ env });
  t.after(api.close);
  return api;
};

const askForCodeFrom = ({ anyone }, address) =>
  anyone.send('POST', '/auth/code', { email: newEmail() }, { 'x-forwarded-for': address });

it('names every setting that is missing or wrong, without quoting its value', () => {
  const env = { DATABASE_URL: 'mysql://user:hunter2@127.0.0.1', PORT: 'eighty' };

  assert.throws(() => readSettings(env), /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PORT/s);
  assert.throws(
    () => readSettings(env),
    (error) => !error.message.includes('hunter2'),
  );
});

it('accepts the example settings, and refuses a provider that is half set up', async () => {
  const example = parseEnv(await readFile(pathOf('server/.env.example'), 'utf8'));

  assert.equal(readSettings(example).host, '127.0.0.1');
  assert.throws(() => readSettings({ ...example, GOOGLE_CLIENT_ID: 'id' }), /GOOGLE_CLIENT_SECRET/);
});

it('migrates once when several copies start together', async (t) => {
  const { url, drop } = await createTestDatabase();
  t.after(drop);

  const runs = await Promise.all(times(3, () => migrate(url)));

  assert.equal(runs.filter((applied) => applied.length > 0).length, 1);
});

it('starts a new sync epoch on command', async (t) => {
  const api = await start(t);
  const { owner } = await api.createFamily();
  const before = (await owner.sync()).body;

  await promisify(execFile)(process.execPath, [pathOf('server/commands/newEpoch.js')], {
    env: { ...process.env, ...api.env },
  });

  assert.notEqual((await owner.sync(before)).body.epoch, before.epoch);
});

for (const limit of ['REQUESTS_PER_MINUTE', 'SIGN_IN_REQUESTS_PER_HOUR']) {
  it(`applies ${limit} to each phone behind a trusted proxy`, async (t) => {
    const api = await start(t, { [limit]: '1', TRUSTED_PROXIES: '127.0.0.1' });
    await askForCodeFrom(api, '192.0.2.1');

    assertRefused(await askForCodeFrom(api, '192.0.2.9, 192.0.2.1'), 429, 'rateLimited');
    assert.equal((await askForCodeFrom(api, '192.0.2.2')).status, 204);
  });
}

it('ignores a forwarded address from anyone but a trusted proxy', async (t) => {
  const api = await start(t, { SIGN_IN_REQUESTS_PER_HOUR: '1' });
  await askForCodeFrom(api, '192.0.2.1');

  assertRefused(await askForCodeFrom(api, '192.0.2.2'), 429, 'rateLimited');
});

it('sends security headers, and opens itself to the listed origins only', async (t) => {
  const { anyone } = await start(t, { CORS_ORIGINS: 'http://localhost:8081' });
  const headersFor = async (origin) =>
    (await anyone.send('GET', '/account', undefined, { origin })).headers;

  const listed = await headersFor('http://localhost:8081');
  const other = await headersFor('http://localhost:9999');

  assert.equal(listed.get('access-control-allow-origin'), 'http://localhost:8081');
  assert.equal(other.get('access-control-allow-origin'), null);
  assert.equal(other.get('x-content-type-options'), 'nosniff');
  assert.match(other.get('strict-transport-security'), /max-age/);
});

it('matches docs/openapi.json, which `npm run openapi -w server` writes', async (t) => {
  const { app } = await start(t);

  const published = JSON.parse(await readFile(pathOf('docs/openapi.json'), 'utf8'));

  assert.deepEqual(published, JSON.parse(JSON.stringify(app.swagger())));
});
