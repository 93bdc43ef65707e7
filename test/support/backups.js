// A copy of every row that syncing depends on, taken without pg_dump, which a machine may lack.
const TABLES = ['sync_epoch', 'users', 'households', 'sessions', 'records'];

export const backUp = (database) =>
  database.row(
    `SELECT ${TABLES.map((table) => `(SELECT json_agg(${table})::text FROM ${table}) AS ${table}`)}`,
  );

/** Replaces the rows in one statement, since users and households refer to each other. */
export const restore = (database, backup) =>
  database.transaction(async (transaction) => {
    const inOneStatement = (toSql) =>
      `WITH ${TABLES.map((table, at) => `step${at} AS (${toSql(table, at)})`)} SELECT`;

    await transaction.query(inOneStatement((table) => `DELETE FROM ${table}`));
    await transaction.query(
      inOneStatement(
        (table, at) =>
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $${at + 1})`,
      ),
      TABLES.map((table) => backup[table]),
    );
  });
