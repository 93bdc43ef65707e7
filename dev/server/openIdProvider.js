import { generateKeyPairSync } from 'node:crypto';

import { OAuth2Server } from 'oauth2-mock-server';

/** Stands in for Google and Apple. It shows no page, and signs in the same person each time. */
export const startOpenIdProvider = async (host) => {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, host);
  provider.issuer.url = `http://${host}:${provider.address().port}`;

  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  return {
    env: {
      GOOGLE_ISSUER: provider.issuer.url,
      GOOGLE_CLIENT_ID: 'local-google',
      GOOGLE_CLIENT_SECRET: 'local',
      APPLE_ISSUER: provider.issuer.url,
      APPLE_CLIENT_ID: 'local-apple',
      APPLE_TEAM_ID: 'local',
      APPLE_KEY_ID: 'local',
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    close: () => provider.stop(),
  };
};
