import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { signInBrowser } from '../../../device/signInBrowser.js';

jest.mock('expo-web-browser');

const START_URL = 'https://api.lullwren.test/auth/google/start';

const openedQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

const returnWith = (params) =>
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const query = new URLSearchParams({ state: openedQuery().get('state'), ...params });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });

test('a sign-in returns to the app with a code and the verifier of its challenge', async () => {
  returnWith({ code: 'one-time' });

  const { code, codeVerifier } = await signInBrowser.authorize(START_URL);

  expect(code).toBe('one-time');
  expect(openedQuery().get('redirect_uri')).toBe('lullwren://sign-in');
  expect(openedQuery().get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

test('closing the browser or declining is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await signInBrowser.authorize(START_URL)).toBeNull();

  returnWith({ error: 'access_denied' });
  expect(await signInBrowser.authorize(START_URL)).toBeNull();
});

test.each([
  [{ code: 'one-time', state: 'of another sign-in' }, 'state_mismatch'],
  [{ error: 'server_error' }, 'server_error'],
])('a return with %j is refused', async (params, code) => {
  returnWith(params);
  await expect(signInBrowser.authorize(START_URL)).rejects.toMatchObject({ code });
});
