import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { after, test } from 'node:test';

import { seedDemoFamilies } from '../../dev/server/demoFamilies.js';
import { downloadRecords, signInParent } from '../../dev/server/seeding.js';
import { startStack } from '../../dev/server/stack.js';
import { daysBetween } from '../../rules/time/index.js';
import { createTestDatabase } from '../support/database.js';

const database = await createTestDatabase();
const stack = await startStack({ env: { DATABASE_URL: database.url } });

after(async () => {
  await stack.close();
  await database.drop();
});

const seedAndReadBirthDate = async (days) => {
  await seedDemoFamilies(stack, days);
  const records = await downloadRecords(await signInParent(stack, { email: 'ben@demo.example' }));
  return records.find(({ kind }) => kind === 'child').birthDate;
};

test('the demo baby stays the same from start to start, until another age is asked for', async () => {
  const birthDate = await seedAndReadBirthDate(3);

  assert.equal(await seedAndReadBirthDate(), birthDate);
  assert.ok(daysBetween(await seedAndReadBirthDate(10), birthDate) >= 6);
});

test('only a demo parent has a test login', async () => {
  const { status } = await fetch(`${stack.toolsUrl}/tools/logins`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'someone@example.org' }),
  });
  assert.equal(status, 400);
});

test('another web page cannot read the caught mail', async () => {
  const askWith = async (headers) => {
    const [response] = await once(get(`${stack.toolsUrl}/tools/mail`, { headers }), 'response');
    return response.resume();
  };

  const { headers } = await askWith({ origin: 'https://elsewhere.example' });
  assert.equal(headers['access-control-allow-origin'], undefined);
  assert.equal((await askWith({ host: 'elsewhere.example' })).statusCode, 403);
});
