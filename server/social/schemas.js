import { z } from 'zod';

const shortText = z.string().max(2048);

export const providerId = z.enum(['google', 'apple']);

export const providerParams = z.object({ provider: providerId });

export const startQuery = z.object({
  redirect_uri: shortText,
  state: z.string().regex(/^[ -~]{1,256}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const callbackFields = z.object({
  state: shortText,
  code: shortText.optional(),
  error: shortText.optional(),
});

export const socialCredentials = z.object({
  provider: providerId,
  code: shortText,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
