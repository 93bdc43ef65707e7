import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { after, it } from 'node:test';

import { DAY } from '../../rules/time/index.js';
import { startApiServer } from '../support/apiServer.js';
import { newEmail } from '../support/emails.js';
import { assertRefused, times } from './helpers.js';

const api = await startApiServer({ env: { LOG_LEVEL: 'silent' } });
const { anyone, database, mailbox } = api;
after(api.close);

const askForCode = (email) => anyone.post('/auth/code', { email });
const enterCode = (email, code) => anyone.post('/auth/session', { provider: 'email', email, code });

const withCode = async (email = newEmail()) => {
  await askForCode(email);
  const code = mailbox.latestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
};

const expireSessionIn = (user, interval) =>
  database.query('UPDATE sessions SET expires_at = now() + $2 WHERE user_id = $1', [
    user.id,
    interval,
  ]);

it('signs the same person in however the address and code are typed', async () => {
  const user = await api.signIn('mara@example.org');
  await askForCode(' Mara@Example.org ');
  const code = mailbox.latestCode(user.email).replace(/\d{3}/, '$& ');

  const { body } = await enterCode('MARA@example.org', code);

  assert.deepEqual(body.user, {
    id: user.id,
    email: user.email,
    displayName: '',
    householdId: null,
    role: null,
  });
  assert.notEqual(body.token, user.token);
});

it('stores neither codes nor tokens as they were sent', async () => {
  const { token, email, id } = await api.signIn();
  const { code } = await withCode(email);

  const stored = await database.row(
    'SELECT code_hash, token_hash FROM email_codes, sessions WHERE email = $1 AND user_id = $2',
    [email, id],
  );

  assert.ok(!stored.code_hash.includes(code));
  assert.ok(!stored.token_hash.includes(token));
  assert.notDeepEqual(stored.token_hash, Buffer.from(token, 'base64url'));
});

it('lets a code work once, even when it is entered several times at once', async () => {
  const { email, code } = await withCode();

  const replies = await Promise.all(times(4, () => enterCode(email, code)));

  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  assertRefused(await enterCode(email, code), 400, 'codeExpired');
});

it('refuses an expired code', async () => {
  const { email, code } = await withCode();
  await database.query(`UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'`);

  assertRefused(await enterCode(email, code), 400, 'codeExpired');
});

it('allows five tries at a code, however they are timed', async () => {
  const { email, code, wrongCode } = await withCode();

  const replies = await Promise.all(times(9, () => enterCode(email, wrongCode)));

  assert.equal(replies.filter(({ body }) => body.code === 'codeWrong').length, 5);
  assertRefused(await enterCode(email, code), 429, 'tooManyTries');
  assert.equal((await enterCode(email, (await withCode(email)).code)).status, 200);
});

it('sends an address five codes an hour, and says when to try again', async () => {
  const email = newEmail();
  await Promise.all(times(6, () => askForCode(email)));
  const refusal = await askForCode(email);

  assert.equal(mailbox.messagesTo(email).length, 5);
  assertRefused(refusal, 429, 'tooManyCodes');
  assert.ok(refusal.headers.get('retry-after') > 0);

  await database.query(`UPDATE attempts SET expires_at = expires_at - interval '1 hour'`);
  assert.equal((await askForCode(email)).status, 204);
});

it('says so while mail is down, using up neither the last code nor the sends', async (t) => {
  const { email, code } = await withCode();
  mailbox.setDown(true);
  t.after(() => mailbox.setDown(false));

  for (let attempt = 0; attempt < 6; attempt += 1) {
    assertRefused(await askForCode(email), 503, 'mailUnavailable');
  }
  assert.equal((await enterCode(email, code)).status, 200);
});

it('signs out one phone, or all of them', async () => {
  const first = await api.signIn();
  const second = await api.signIn(first.email);
  const third = await api.signIn(first.email);

  await first.delete('/auth/session');
  assertRefused(await first.get('/account'), 401, 'unauthorised');
  assert.equal((await third.get('/account')).status, 200);

  await second.delete('/auth/sessions');
  assertRefused(await third.get('/account'), 401, 'unauthorised');
});

it('keeps a session alive while its phone syncs, and ends one that has lapsed', async () => {
  const { owner, partner } = await api.createFamily();
  await expireSessionIn(owner, '1 hour');
  await expireSessionIn(partner, '-1 second');

  await owner.sync();

  const session = await database.row('SELECT expires_at FROM sessions WHERE user_id = $1', [
    owner.id,
  ]);
  assert.ok(session.expires_at > Date.now() + 179 * DAY);
  assertRefused(await partner.sync(), 401, 'unauthorised');
});
