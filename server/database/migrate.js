import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

/** Brings a database up to date. Copies that start together take turns under an advisory lock. */
export const migrate = (databaseUrl) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
