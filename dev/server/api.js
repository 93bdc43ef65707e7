import { buildServer } from '../../server/app.js';
import { migrate } from '../../server/database/migrate.js';
import { readSettings } from '../../server/settings.js';
import { purchaseVerifier } from '../receipts.js';

// Every phone of a developer or a test run shares one address, so limits by address are lifted.
const LOCAL_ENV = {
  MAIL_FROM: 'Lullwren <hello@demo.example>',
  REQUESTS_PER_MINUTE: '1000000',
  SIGN_IN_REQUESTS_PER_HOUR: '1000000',
  DATABASE_POOL_SIZE: '4',
  LOG_LEVEL: 'warn',
};

/** The server's dev entry: the real API, handed the local app store's verifier. */
export const startApi = async ({ host, port, env }) => {
  const url = `http://${host}:${port}`;
  const settings = readSettings({ ...LOCAL_ENV, ...env, PUBLIC_URL: url });
  await migrate(settings.databaseUrl);

  const app = await buildServer({ settings, purchaseVerifier });
  await app.listen({ host, port });
  return { url, close: () => app.close() };
};
