import { readAccount } from '../accounts/queries.js';
import { ApiError } from '../http/errors.js';
import { lockHousehold, raiseRevision, readHousehold } from './queries.js';

export const hasMember = (household, userId) => household?.members.some(({ id }) => id === userId);

/** Runs `work(transaction, household)` under the household's lock, if the caller still belongs. */
export const asMember = (database, caller, work) =>
  database.transaction(async (transaction) => {
    await lockHousehold(transaction, caller.householdId);
    const household = await readHousehold(transaction, caller.householdId);
    if (!hasMember(household, caller.userId)) throw new ApiError('notAMember');
    return work(transaction, household);
  });

/** As `asMember`; then tells the other phones, and resolves to the caller's account. */
export const changeHousehold = (database, caller, change) =>
  asMember(database, caller, async (transaction, household) => {
    await change(transaction, household);
    await raiseRevision(transaction, household.id);
    return readAccount(transaction, caller.userId);
  });
