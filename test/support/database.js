import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const serverUrl = (databaseName) => {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.username ||= process.env.PGUSER || userInfo().username;
  url.pathname = databaseName;
  return url.href;
};

const administer = async (statement, values, databaseName = 'postgres') => {
  const client = new pg.Client(serverUrl(databaseName));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
};

/** An empty database with a name of its own, on the PostgreSQL server of DATABASE_URL. */
export const createTestDatabase = async () => {
  const name = `lullwren_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);

  return {
    url: serverUrl(name),
    restore: (dump) => administer(dump, [], name),
    cutConnections: () =>
      administer(
        'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
        [name],
      ),
    allowConnections: (isAllowed) =>
      administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
