import { userInfo } from 'node:os';

import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

/** An address with what it lacks filled in: the local server, and the system user. */
export const completeAddress = (address) => {
  const url = new URL(address || 'postgres://127.0.0.1:5432');
  url.username ||= process.env.PGUSER || userInfo().username;
  return url;
};

const adviceOn = ({ code = '', message }, { host, username }) => {
  const setAddress = (user) => `set DATABASE_URL to postgres://${user}:PASSWORD@${host}`;

  if (code === 'ECONNREFUSED') return 'Start it, or set DATABASE_URL to its address.';
  if (code === NOT_ALLOWED) return `As its administrator, run: ALTER ROLE "${username}" CREATEDB`;
  // A missing password fails in the client, with no code.
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return `On Linux, run \`sudo -u postgres createuser --createdb --pwprompt lullwren\` and ${setAddress('lullwren')}; otherwise ${setAddress('postgres')}`;
  }
  return 'Check DATABASE_URL.';
};

/** Runs one statement on a connection of its own. Fails with one line of advice. */
export const runOn = async (url, statement, values) => {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    const fault = `Cannot use PostgreSQL at ${url.host} (${cause.message || cause.code}).`;
    throw new Error(`${fault} ${adviceOn(cause, url)}`, { cause });
  } finally {
    await client.end();
  }
};

export const withDatabaseName = (url, name) => new URL(`/${name}${url.search}`, url);

/** Creates the database that the address names, or lullwren_dev, and resolves to its address. */
export const prepareDatabase = async (address) => {
  if (address && !URL.canParse(address)) {
    throw new Error('DATABASE_URL must look like postgres://user:password@127.0.0.1:5432');
  }
  const url = completeAddress(address);
  if (url.pathname.length <= 1) url.pathname = 'lullwren_dev';

  try {
    await runOn(url, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
    await runOn(withDatabaseName(url, 'postgres'), `CREATE DATABASE ${name}`);
  }
  return url.href;
};
