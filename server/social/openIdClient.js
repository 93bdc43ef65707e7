import { createRemoteJWKSet, jwtVerify } from 'jose';

import { SECOND } from '../../rules/time/index.js';

const TIMEOUT = 8 * SECOND;

const call = async (url, options) => {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT) });
  if (response.ok) return response;
  throw Object.assign(new Error('The provider refused a request'), { code: response.status });
};

/** The OpenID Connect code flow with one provider, as described in providers.js. */
export const createOpenIdClient = (provider, callbackUrl) => {
  let discovered;

  const discover = async () => {
    if (!discovered) {
      const response = await call(`${provider.issuer}/.well-known/openid-configuration`);
      const endpoints = await response.json();
      discovered = { endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
    }
    return discovered;
  };

  const postForm = async (endpointName, fields) => {
    const { endpoints } = await discover();
    const credentials = { client_id: provider.clientId, client_secret: await provider.secret() };
    const body = new URLSearchParams({ ...credentials, ...fields });
    return call(endpoints[endpointName], { method: 'POST', body });
  };

  const verify = async (idToken, nonce) => {
    const { keys } = await discover();
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer: provider.issuerSpellings,
      audience: provider.clientId,
      requiredClaims: ['sub', 'exp'],
    });
    if (payload.nonce !== nonce) throw new Error('The ID token belongs to another sign-in');
    return payload;
  };

  return {
    id: provider.id,

    signInPageUrl: async ({ state, nonce }) => {
      const { endpoints } = await discover();
      const query = new URLSearchParams({
        client_id: provider.clientId,
        redirect_uri: callbackUrl,
        response_type: 'code',
        state,
        nonce,
        ...provider.parameters,
      });
      return `${endpoints.authorization_endpoint}?${query}`;
    },

    identify: async ({ code, nonce }) => {
      const grant = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const tokens = await (await postForm('token_endpoint', grant)).json();
      const claims = await verify(tokens.id_token, nonce);
      return {
        subject: claims.sub,
        email: claims.email && provider.vouchesForEmail(claims) ? claims.email.toLowerCase() : null,
        refreshToken: provider.needsRevoking ? tokens.refresh_token : null,
      };
    },

    revoke: (token) => postForm('revocation_endpoint', { token, token_type_hint: 'refresh_token' }),
  };
};
