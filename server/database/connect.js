import pg from 'pg';

import { SECOND } from '../../rules/time/index.js';
import { ApiError } from '../http/errors.js';

// SQLSTATE classes: connection lost, transaction rolled back, out of resources, not open, stopping.
const PASSING_FAULT = /^(08|40|53|55|57)/;

const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).getTime());

export const connectionOptions = (databaseUrl) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 5 * SECOND,
  // A copy that vanishes mid-transaction must not keep a household locked.
  idle_in_transaction_session_timeout: 30 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  types,
});

const rethrow = (error) => {
  const isOurFault = error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code);
  throw isOurFault ? error : new ApiError('unavailable', { cause: error });
};

const queriesOn = (connection) => {
  const query = (statement, values) => connection.query(statement, values).catch(rethrow);
  return {
    query,
    rows: async (statement, values) => (await query(statement, values)).rows,
    row: async (statement, values) => (await query(statement, values)).rows[0],
  };
};

/**
 * A pool with `query`, `rows`, `row` and `transaction`. Instants come back as epoch milliseconds and
 * dates as text. A fault that may pass is thrown as a 503.
 */
export const connectDatabase = ({ databaseUrl, databasePoolSize }, log) => {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), max: databasePoolSize });
  const reportLoss = (error) => log.warn({ err: error }, 'Lost a database connection');
  pool.on('error', reportLoss);

  const transaction = async (work) => {
    const client = await pool.connect().catch(rethrow);
    client.on('error', reportLoss);
    const queries = queriesOn(client);
    let rollbackFailure;
    try {
      await queries.query('BEGIN');
      const result = await work(queries);
      await queries.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (rollbackFailure = failure));
      throw error;
    } finally {
      client.off('error', reportLoss);
      client.release(rollbackFailure);
    }
  };

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
};
