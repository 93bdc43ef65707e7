import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

const needed = (what) => ({ error: `must be ${what}` });

const webAddress = z
  .url({ protocol: /^https?$/, ...needed('an http(s) address') })
  .transform((url) => url.replace(/\/$/, ''));

const count = z.coerce.number().int().positive();

const listOf = (item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));

const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  needed('IP addresses or CIDR ranges'),
);

const privateKey = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a private key in PEM form');
    return z.NEVER;
  }
});

const needsWith = (name, others) =>
  others.map((other) =>
    z.refine((env) => !env[name] || env[other], { path: [other], ...needed(`set with ${name}`) }),
  );

const envSchema = z
  .object({
    DATABASE_URL: z
      .string(needed('set'))
      .regex(/^postgres(ql)?:\/\//, needed('a postgres:// address')),
    DATABASE_POOL_SIZE: count.default(10),
    SMTP_URL: z.url({ protocol: /^smtps?$/, ...needed('an smtp:// or smtps:// address') }),
    MAIL_FROM: z.string(needed('set')).includes('@', needed('an email address')),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: webAddress.optional(),
    CORS_ORIGINS: listOf(webAddress).default([]),
    TRUSTED_PROXIES: listOf(network).default([]),
    REQUESTS_PER_MINUTE: count.default(1200),
    SIGN_IN_REQUESTS_PER_HOUR: count.default(120),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),

    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    // Phones give up after 30 seconds, and the composed answer must reach them first.
    MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(25).default(15),

    APP_REDIRECT_URIS: listOf(z.url()).default(['lullwren://sign-in']),
    GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    APPLE_ISSUER: webAddress.default('https://appleid.apple.com'),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKey.optional(),
  })
  .check(
    ...needsWith('MODEL_URL', ['MODEL_NAME']),
    ...needsWith('GOOGLE_CLIENT_ID', ['GOOGLE_CLIENT_SECRET', 'PUBLIC_URL']),
    ...needsWith('APPLE_CLIENT_ID', [
      'APPLE_TEAM_ID',
      'APPLE_KEY_ID',
      'APPLE_PRIVATE_KEY',
      'PUBLIC_URL',
    ]),
  );

const toSettings = (env) => ({
  databaseUrl: env.DATABASE_URL,
  databasePoolSize: env.DATABASE_POOL_SIZE,
  smtpUrl: env.SMTP_URL,
  mailFrom: env.MAIL_FROM,
  host: env.HOST,
  port: env.PORT,
  publicUrl: env.PUBLIC_URL,
  corsOrigins: env.CORS_ORIGINS,
  trustedProxies: env.TRUSTED_PROXIES,
  requestsPerMinute: env.REQUESTS_PER_MINUTE,
  signInRequestsPerHour: env.SIGN_IN_REQUESTS_PER_HOUR,
  logLevel: env.LOG_LEVEL,
  model: env.MODEL_URL && {
    url: env.MODEL_URL,
    name: env.MODEL_NAME,
    apiKey: env.MODEL_API_KEY,
    timeoutSeconds: env.MODEL_TIMEOUT_SECONDS,
  },
  appRedirectUris: env.APP_REDIRECT_URIS,
  google: env.GOOGLE_CLIENT_ID && {
    issuer: env.GOOGLE_ISSUER,
    clientId: env.GOOGLE_CLIENT_ID,
    clientSecret: env.GOOGLE_CLIENT_SECRET,
  },
  apple: env.APPLE_CLIENT_ID && {
    issuer: env.APPLE_ISSUER,
    clientId: env.APPLE_CLIENT_ID,
    teamId: env.APPLE_TEAM_ID,
    keyId: env.APPLE_KEY_ID,
    privateKey: env.APPLE_PRIVATE_KEY,
  },
});

/** Checks the environment, and throws one error that names every variable to mend. */
export const readSettings = (env) => {
  const filledIn = Object.entries(env).filter(([, value]) => value !== '');
  const parsed = envSchema.safeParse(Object.fromEntries(filledIn));
  if (parsed.success) return toSettings(parsed.data);

  const problems = parsed.error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
  throw new Error(['Check these settings (see server/.env.example):', ...problems].join('\n'));
};
