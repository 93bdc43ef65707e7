import { MINUTE } from '../../rules/time/index.js';
import { listRevocations, sendRevocations } from '../social/revocations.js';
import {
  claimTurn,
  deleteExpiredRows,
  deleteStrayDocuments,
  eraseDeletedChildren,
} from './queries.js';

const CHECK_INTERVAL = 5 * MINUTE;

/** Does the hourly housekeeping, unless another server copy has. */
export const cleanUpIfDue = async ({ database, providers, log }) => {
  if (!(await claimTurn(database))) return;

  await deleteExpiredRows(database);
  await eraseDeletedChildren(database);
  await deleteStrayDocuments(database);
  await sendRevocations({ database, providers, log }, await listRevocations(database));
};

export const cleanUpJob = async (app, { database, providers }) => {
  const run = () =>
    cleanUpIfDue({ database, providers, log: app.log }).catch((error) =>
      app.log.error({ err: error }, 'The clean-up failed'),
    );

  const timer = setInterval(run, CHECK_INTERVAL).unref();
  app.addHook('onClose', async () => clearInterval(timer));
};
