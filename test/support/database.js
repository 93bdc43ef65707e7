import { randomUUID } from 'node:crypto';

import { completeAddress, runOn, withDatabaseName } from '../../dev/server/database.js';

const addressOf = (name) => withDatabaseName(completeAddress(process.env.DATABASE_URL), name);

const administer = (statement, values) => runOn(addressOf('postgres'), statement, values);

/** An empty database with a name of its own, on the PostgreSQL server of DATABASE_URL. */
export const createTestDatabase = async () => {
  const name = `lullwren_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);

  // Only a superuser may end PostgreSQL's own workers, which `DROP ... WITH (FORCE)` would try too.
  const cutConnections = () =>
    administer(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
  const allowConnections = (isAllowed) =>
    administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);

  return {
    url: addressOf(name).href,
    restore: (dump) => runOn(addressOf(name), dump),
    cutConnections,
    allowConnections,
    drop: async () => {
      await allowConnections(false);
      await cutConnections();
      await administer(`DROP DATABASE ${name}`);
    },
  };
};
