import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { startApiServer } from '../support/apiServer.js';
import { newEmail } from '../support/emails.js';
import { assertRefused, times } from './helpers.js';

const api = await startApiServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
const { anyone, database, mailbox } = api;
after(api.close);

const phoneOnNetwork = (number) => {
  const post = (path, body) =>
    anyone.send('POST', path, body, { 'x-forwarded-for': `192.0.2.${number}` });
  const enter = (email, code) => post('/auth/session', { provider: 'email', email, code });

  const guess = (email) => {
    const isUnsent = (code) => !mailbox.messagesTo(email).some(({ text }) => text.includes(code));
    return enter(email, ['000000', '000001'].find(isUnsent));
  };
  return { ask: (email) => post('/auth/code', { email }), enter, guess };
};

const [parent, stranger] = [200, 201].map(phoneOnNetwork);

const codeFor = async (phone, email) => {
  assert.equal((await phone.ask(email)).status, 204);
  return mailbox.latestCode(email);
};

/** Resolves to the number of guesses that were looked at. */
const askAndGuessUntilRefused = async (phone, email) => {
  const replies = [];
  while ((await phone.ask(email)).status === 204) {
    replies.push(...(await Promise.all(times(7, () => phone.guess(email)))));
  }
  return replies.filter(({ body }) => body.code === 'codeWrong').length;
};

it("keeps a parent's code working while a stranger asks for codes and guesses", async () => {
  const email = newEmail();
  const code = await codeFor(parent, email);

  await Promise.all(times(6, () => stranger.guess(email)));
  await askAndGuessUntilRefused(stranger, email);

  assert.equal((await parent.enter(email, code)).status, 200);
});

it('lets a parent in after a stranger has used up their 15 tries of the day', async () => {
  const email = newEmail();

  assert.equal(await askAndGuessUntilRefused(stranger, email), 15);

  assert.equal((await parent.enter(email, await codeFor(parent, email))).status, 200);
});

it('takes a code from a phone that has changed network, and then no other code', async () => {
  const email = newEmail();
  const [first, second] = [await codeFor(parent, email), await codeFor(stranger, email)];

  assert.equal((await phoneOnNetwork(202).enter(email, first)).status, 200);
  assertRefused(await stranger.enter(email, second), 400, 'codeExpired');
});

it('allows all networks together 100 guesses a day at an address', async () => {
  const email = newEmail();
  await parent.ask(email);
  await stranger.guess(email);
  await database.query(`UPDATE attempts SET count = 98 WHERE action = 'guess'`);

  const replies = await Promise.all(times(4, (number) => phoneOnNetwork(number).guess(email)));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [400, 400, 429, 429]);
});

it('sends an address 20 codes an hour, however many networks ask', async () => {
  const email = newEmail();

  await Promise.all(times(21, (number) => phoneOnNetwork(number).ask(email)));

  assert.equal(mailbox.messagesTo(email).length, 20);
});
