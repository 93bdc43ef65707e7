import { userInfo } from 'node:os';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

const runOn = async (url, statement) => {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

const createIfMissing = async (url) => {
  try {
    await runOn(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
    await runOn(new URL(`/postgres${url.search}`, url), `CREATE DATABASE ${name}`);
  }
};

/** Completes the address, and creates the database that it names. Fails with one line of advice. */
export const prepareDatabase = async (address) => {
  try {
    const url = new URL(address || 'postgres://127.0.0.1:5432');
    url.username ||= process.env.PGUSER || userInfo().username;
    if (url.pathname.length <= 1) url.pathname = 'lullwren_dev';

    await createIfMissing(url);
    return url.href;
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL (${cause.message || cause.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/lullwren_dev`,
      { cause },
    );
  }
};
