import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID provider on loopback that plays both Google and Apple, and the settings that name it. */
export const startOpenIdProvider = async () => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  let claims = {};
  const grants = [];
  const revocations = [];
  server.service
    .on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims))
    .on('beforeResponse', ({ body }, request) => grants.push({ asked: request.body, given: body }))
    .on('beforeRevoke', (response, request) => revocations.push(text(request)));

  return {
    env: {
      PUBLIC_URL: 'https://127.0.0.1',
      GOOGLE_ISSUER: server.issuer.url,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER: server.issuer.url,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'apple-team',
      APPLE_KEY_ID: 'apple-key',
      APPLE_PRIVATE_KEY: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    applePublicKey: appleKeys.publicKey,
    service: server.service,
    grants,
    revokedTokens: async () =>
      (await Promise.all(revocations)).map((form) => new URLSearchParams(form).get('token')),
    setClaims: (value) => (claims = value),
    close: () => server.stop(),
  };
};
