import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { after, it } from 'node:test';

import { jwtVerify } from 'jose';

import { userOfIdentity } from '../../server/social/identities.js';
import { createCaller } from '../support/apiCaller.js';
import { startApiServer } from '../support/apiServer.js';
import { startOpenIdProvider } from '../support/openIdProvider.js';
import { assertRefused, runCleanUp, times } from './helpers.js';

const VERIFIER = 'v'.repeat(64);

const openId = await startOpenIdProvider();
const api = await startApiServer({ env: openId.env });
const { anyone } = api;
after(() => Promise.all([api.close(), openId.close()]));

const locationOf = ({ headers }) => new URL(headers.get('location'));

const start = (provider, overrides) => {
  const query = new URLSearchParams({
    redirect_uri: 'lullwren://sign-in',
    state: 'from-the-phone',
    code_challenge: hash('sha256', VERIFIER, 'base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return anyone.get(`/auth/${provider}/start?${query}`);
};

/** Plays the browser up to the provider's answer, and resolves to a function that delivers it. */
const visitProvider = async (provider, claims) => {
  openId.setClaims({ sub: randomUUID(), ...claims });
  const page = locationOf(await start(provider));
  const { pathname, search, searchParams } = locationOf(await fetch(page, { redirect: 'manual' }));

  return page.searchParams.get('response_mode') === 'form_post'
    ? () => anyone.post(pathname, searchParams)
    : () => anyone.get(`${pathname}${search}`);
};

const returnToApp = async (provider, claims) => {
  const deliver = await visitProvider(provider, claims);
  return locationOf(await deliver());
};

const redeem = (provider, appUrl, codeVerifier = VERIFIER) =>
  anyone.post('/auth/session', { provider, code: appUrl.searchParams.get('code'), codeVerifier });

const signInWith = async (provider, claims) =>
  (await redeem(provider, await returnToApp(provider, claims))).body;

it('offers only the providers that have settings', async (t) => {
  const googleOnly = await startApiServer({ env: { ...openId.env, APPLE_CLIENT_ID: '' } });
  t.after(googleOnly.close);

  assert.deepEqual((await googleOnly.anyone.get('/auth/providers')).body, {
    providers: [{ id: 'google' }],
  });
  assertRefused(
    await googleOnly.anyone.get('/auth/apple/callback?state=x'),
    404,
    'providerUnknown',
  );
});

it('keys an account by provider and subject, whatever the address becomes', async () => {
  const first = await signInWith('apple', {
    sub: 'one',
    email: 'old@example.org',
    email_verified: true,
  });
  const again = await signInWith('apple', {
    sub: 'one',
    email: 'new@example.org',
    email_verified: true,
  });
  const elsewhere = await signInWith('google', { sub: 'one' });

  assert.equal(again.user.id, first.user.id);
  assert.notEqual(elsewhere.user.id, first.user.id);
});

const ADDRESS_CASES = [
  ['apple', { email_verified: 'true' }, true],
  ['apple', { email_verified: 'false' }, false],
  ['google', { email_verified: true, hd: 'example.org' }, true],
  ['google', { email_verified: false, hd: 'example.org' }, false],
  ['google', { email_verified: true }, false],
];

for (const [provider, claims, joins] of ADDRESS_CASES) {
  const verdict = joins ? 'joins' : 'does not join';
  it(`${verdict} an email account on ${JSON.stringify(claims)} from ${provider}`, async () => {
    const { id, email } = await api.signIn();

    const { user } = await signInWith(provider, { email, ...claims });

    assert.deepEqual([user.id === id, user.email], [joins, joins ? email : null]);
  });
}

const FAILED = 'lullwren://sign-in?error=server_error&state=from-the-phone';

const BAD_CLAIMS = {
  issuer: { iss: 'someone-else' },
  audience: { aud: 'another-app' },
  expiry: { exp: 1 },
  nonce: { nonce: 'from-another-sign-in' },
};

for (const [name, claims] of Object.entries(BAD_CLAIMS)) {
  it(`refuses an ID token with the wrong ${name}`, async () => {
    assert.equal((await returnToApp('google', claims)).href, FAILED);
  });
}

it('refuses an ID token with the wrong signature', async () => {
  openId.service.once('beforeResponse', ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
  });

  assert.equal((await returnToApp('apple')).href, FAILED);
});

it('creates one user when a first sign-in arrives twice at once', async () => {
  const countUsers = async () => (await api.database.rows('SELECT FROM users')).length;
  const [before] = await Promise.all(times(2, countUsers));
  const identity = { subject: randomUUID(), email: null };

  await Promise.all(times(2, () => userOfIdentity(api.database, 'google', identity)));

  assert.equal(await countUsers(), before + 1);
});

it('tells the app when the person cancels', async () => {
  const state = locationOf(await start('apple')).searchParams.get('state');
  const form = new URLSearchParams({ state, error: 'user_cancelled_authorize' });

  const appUrl = locationOf(await anyone.post('/auth/apple/callback', form));

  assert.equal(appUrl.searchParams.get('error'), 'access_denied');
});

it('gives a session only to the phone that holds the verifier', async () => {
  assertRefused(
    await redeem('google', await returnToApp('google'), 'w'.repeat(64)),
    400,
    'codeWrong',
  );
});

it('takes a callback once, and its code once', async () => {
  const deliver = await visitProvider('google');
  const appUrl = locationOf(await deliver());

  assertRefused(await deliver(), 400, 'codeExpired');
  assert.equal((await redeem('google', appUrl)).status, 200);
  assertRefused(await redeem('google', appUrl), 400, 'codeExpired');
});

it('sends a code to no address but the app', async () => {
  assertRefused(await start('google', { redirect_uri: 'otherapp://sign-in' }), 400, 'invalidInput');
});

it("signs Apple's client secret with the team's key", async () => {
  await signInWith('apple');

  const { protectedHeader } = await jwtVerify(
    openId.grants.at(-1).asked.client_secret,
    openId.applePublicKey,
    {
      issuer: 'apple-team',
      subject: 'apple-client',
      audience: openId.env.APPLE_ISSUER,
    },
  );

  assert.deepEqual(protectedHeader, { alg: 'ES256', kid: 'apple-key' });
});

it("revokes Apple's token with the account, and tries again if Apple is down", async () => {
  const user = createCaller(api.url, (await signInWith('apple')).token);
  const token = openId.grants.at(-1).given.refresh_token;
  openId.service.once('beforeRevoke', (response) => (response.statusCode = 503));

  assert.equal((await user.post('/account/delete')).status, 204);
  assert.deepEqual(await openId.revokedTokens(), [token]);

  await runCleanUp(api);
  assert.deepEqual(await openId.revokedTokens(), [token, token]);
  assert.deepEqual(await api.database.rows('SELECT FROM revocations'), []);
});
