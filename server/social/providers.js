import { SignJWT } from 'jose';

import { createOpenIdClient } from './openIdClient.js';

const isVerified = (claims) => String(claims.email_verified) === 'true';

const google = ({ issuer, clientId, clientSecret }) => ({
  id: 'google',
  issuer,
  issuerSpellings: [issuer, new URL(issuer).host],
  clientId,
  secret: async () => clientSecret,
  parameters: { scope: 'openid email', prompt: 'select_account' },
  // Any other address was verified once, and may have changed hands since.
  vouchesForEmail: (claims) =>
    isVerified(claims) && (/@gmail\.com$/i.test(claims.email) || Boolean(claims.hd)),
  needsRevoking: false,
});

const apple = ({ issuer, clientId, teamId, keyId, privateKey }) => ({
  id: 'apple',
  issuer,
  issuerSpellings: [issuer],
  clientId,
  secret: () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuer)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey),
  // Apple gives the address only to a callback that takes a posted form.
  parameters: { scope: 'email', response_mode: 'form_post' },
  vouchesForEmail: isVerified,
  needsRevoking: true,
});

/** A client for each provider that has settings, by id. */
export const createProviders = (settings) => {
  const configured = [
    settings.apple && apple(settings.apple),
    settings.google && google(settings.google),
  ];
  const callbackUrl = ({ id }) => `${settings.publicUrl}/auth/${id}/callback`;

  return new Map(
    configured
      .filter(Boolean)
      .map((provider) => [provider.id, createOpenIdClient(provider, callbackUrl(provider))]),
  );
};
