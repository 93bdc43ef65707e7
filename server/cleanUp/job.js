import { MINUTE } from '../../rules/time/index.js';
import { HOUSEHOLD_RECORD_BYTES } from '../http/limits.js';
import { repeat } from '../jobs/repeat.js';
import { measureHouseholdsOver } from '../records/queries.js';
import { listRevocations, sendRevocations } from '../social/revocations.js';
import {
  claimTurn,
  deleteExpiredRows,
  deleteStrayDocuments,
  eraseDeletedChildren,
} from './queries.js';

/** Does the hourly housekeeping, unless another server copy has. */
export const cleanUpIfDue = async ({ database, providers, log }) => {
  if (!(await claimTurn(database))) return;

  await deleteExpiredRows(database);
  await eraseDeletedChildren(database);
  await deleteStrayDocuments(database);
  await measureHouseholdsOver(database, HOUSEHOLD_RECORD_BYTES / 2);
  await sendRevocations({ database, providers, log }, await listRevocations(database));
};

export const cleanUpJob = async (app, { database, providers }) => {
  repeat(app, { name: 'cleanUp', interval: 5 * MINUTE }, () =>
    cleanUpIfDue({ database, providers, log: app.log }),
  );
};
