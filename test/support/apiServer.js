import { buildServer } from '../../server/app.js';
import { connectDatabase } from '../../server/database/connect.js';
import { migrate } from '../../server/database/migrate.js';
import { readSettings } from '../../server/settings.js';
import { startNewEpoch } from '../../server/sync/queries.js';
import { createCaller } from './apiCaller.js';
import { createTestDatabase } from './database.js';
import { newEmail } from './emails.js';
import { startMailbox } from './mailbox.js';

export const BERLIN = { country: 'DE', timeZone: 'Europe/Berlin' };

/**
 * The real API on a free loopback port, with a database and a mailbox of its own.
 * `env` overrides settings, `dump` is SQL to start from, and any other option goes to `buildServer`.
 */
export const startApiServer = async ({ env: overrides, dump, ...options } = {}) => {
  const [testDatabase, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
  const env = {
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Lullwren <hello@example.org>',
    REQUESTS_PER_MINUTE: '100000000',
    SIGN_IN_REQUESTS_PER_HOUR: '100000',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const settings = readSettings(env);
  if (dump) await testDatabase.restore(dump);
  await migrate(settings.databaseUrl);

  const app = await buildServer({ settings, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const database = connectDatabase({ ...settings, databasePoolSize: 2 }, app.log);
  const anyone = createCaller(url);

  /** Resolves to a caller that also has the user's `id` and `email`. */
  const signIn = async (email = newEmail()) => {
    await anyone.post('/auth/code', { email });
    const code = mailbox.latestCode(email);
    const { body } = await anyone.post('/auth/session', { provider: 'email', email, code });
    return { ...createCaller(url, body.token), id: body.user.id, email };
  };

  const invite = async (member, newcomer) => {
    const { inviteCode } = (await member.post('/households/invite')).body.household;
    return newcomer.post('/households/join', { inviteCode });
  };

  const createFamily = async () => {
    const [owner, partner] = await Promise.all([signIn(), signIn()]);
    const { household } = (await owner.post('/households', BERLIN)).body;
    await partner.post('/households/join', { inviteCode: household.inviteCode });
    return { owner, partner, householdId: household.id };
  };

  const close = async () => {
    await Promise.all([app.close(), database.close(), mailbox.close()]);
    await testDatabase.drop();
  };

  return {
    app,
    url,
    env,
    settings,
    database,
    testDatabase,
    mailbox,
    anyone,
    signIn,
    invite,
    createFamily,
    startNewEpoch: () => startNewEpoch(database),
    close,
  };
};
