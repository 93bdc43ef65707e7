// The phone runs the OAuth code flow with PKCE against this server, which runs one with the provider.
import { newSecret, sha256 } from '../auth/secrets.js';
import { ApiError } from '../http/errors.js';
import { userOfIdentity } from './identities.js';
import { issueTicket, redeemTicket } from './tickets.js';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const backToApp = ({ redirectUri, state }, outcome) => {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries({ ...outcome, state })) {
    url.searchParams.set(name, value);
  }
  return url.href;
};

/** A failure is shown by the app, since the browser has no page for it. */
const orBackToApp = async ({ log, phone }, step) => {
  try {
    return await step();
  } catch (error) {
    log.warn({ err: error }, 'A social sign-in failed');
    return backToApp(phone, { error: 'server_error' });
  }
};

/**
 * Resolves to where the browser goes first.
 *
 * @param {{redirectUri: string, state: string, challenge: string}} phone
 */
export const startSocialSignIn = ({ database, provider, log }, phone) =>
  orBackToApp({ log, phone }, async () => {
    const nonce = newSecret();
    const state = await issueTicket(database, `${provider.id}:callback`, { phone, nonce });
    return provider.signInPageUrl({ state, nonce });
  });

/** Takes the provider's answer, and resolves to the address that leads back into the app. */
export const acceptCallback = async ({ database, provider, log }, { state, code, error }) => {
  const started = await redeemTicket(database, `${provider.id}:callback`, state);
  if (!started) {
    throw new ApiError('codeExpired', { message: 'Close this page and sign in again.' });
  }

  const { phone, nonce } = started;
  if (!code) {
    return backToApp(phone, {
      error: CANCELLATIONS.includes(error) ? 'access_denied' : 'server_error',
    });
  }

  return orBackToApp({ log, phone }, async () => {
    const proof = {
      identity: await provider.identify({ code, nonce }),
      challenge: phone.challenge,
    };
    return backToApp(phone, { code: await issueTicket(database, `${provider.id}:session`, proof) });
  });
};

/** Resolves to the user's id. Another app that caught the redirect lacks the verifier. */
export const signInBySocialCode = async (database, { provider, code, codeVerifier }) => {
  const proof = await redeemTicket(database, `${provider}:session`, code);
  if (!proof) throw new ApiError('codeExpired');
  if (sha256(codeVerifier).toString('base64url') !== proof.challenge) {
    throw new ApiError('codeWrong');
  }
  return userOfIdentity(database, provider, proof.identity);
};
