import { HOUR } from '../../rules/time/index.js';
import { readAccount } from '../accounts/queries.js';
import { spendAttempt } from '../attempts/counters.js';
import { ApiError } from '../http/errors.js';
import { bringPrivateRecords } from '../sync/queries.js';
import { redeemInvite, renewInvite, withdrawInvite } from './invites.js';
import * as queries from './queries.js';

const JOINS = { action: 'join', most: 10, period: HOUR, refusal: 'tooManyTries' };

const hasMember = (household, userId) => household?.members.some(({ id }) => id === userId);

const requireOwner = (household, caller) => {
  if (household.ownerId !== caller.userId) throw new ApiError('ownerOnly');
};

/** Runs `work(transaction, household)` under the household's lock, if the caller still belongs. */
export const asMember = (database, caller, work) =>
  database.transaction(async (transaction) => {
    await queries.lockHousehold(transaction, caller.householdId);
    const household = await queries.readHousehold(transaction, caller.householdId);
    if (!hasMember(household, caller.userId)) throw new ApiError('notAMember');
    return work(transaction, household);
  });

/** As `asMember`; then tells the other phones, and resolves to the caller's account. */
export const changeHousehold = (database, caller, change) =>
  asMember(database, caller, async (transaction, household) => {
    await change(transaction, household);
    await queries.raiseRevision(transaction, household.id);
    return readAccount(transaction, caller.userId);
  });

const admit = async (transaction, householdId, userId) => {
  const isAdmitted = await queries.insertMember(transaction, householdId, userId);
  if (!isAdmitted) throw new ApiError('alreadyInHousehold');

  await bringPrivateRecords(transaction, householdId, userId);
  await queries.raiseRevision(transaction, householdId);
  return readAccount(transaction, userId);
};

export const createHousehold = (database, { userId }, place) =>
  database.transaction(async (transaction) => {
    const householdId = await queries.insertHousehold(transaction, userId, place);
    await renewInvite(transaction, householdId);
    return admit(transaction, householdId, userId);
  });

export const joinHousehold = async (database, { userId, householdId }, inviteCode) => {
  if (householdId) throw new ApiError('alreadyInHousehold');
  await spendAttempt(database, JOINS, userId);

  return database.transaction(async (transaction) =>
    admit(transaction, await redeemInvite(transaction, inviteCode), userId),
  );
};

export const moveHousehold = (database, caller, place) =>
  changeHousehold(database, caller, (transaction, { id }) =>
    queries.setPlace(transaction, id, place),
  );

export const inviteAgain = (database, caller) =>
  changeHousehold(database, caller, (transaction, { id }) => renewInvite(transaction, id));

export const transferOwnership = (database, caller, userId) =>
  changeHousehold(database, caller, async (transaction, household) => {
    requireOwner(household, caller);
    if (!hasMember(household, userId)) throw new ApiError('memberUnknown');
    await queries.setOwner(transaction, household.id, userId);
  });

export const removeMember = (database, caller, userId) =>
  changeHousehold(database, caller, async (transaction, household) => {
    if (userId !== caller.userId) requireOwner(household, caller);
    if (userId === household.ownerId) throw new ApiError('ownerMustTransfer');
    if (!hasMember(household, userId)) throw new ApiError('memberUnknown');

    await queries.deleteMember(transaction, userId);
    // They have seen the open invite, and could let themselves back in with it.
    await withdrawInvite(transaction, household.id);
  });

export const dissolveHousehold = (database, caller) =>
  changeHousehold(database, caller, async (transaction, household) => {
    requireOwner(household, caller);
    await queries.deleteHousehold(transaction, household.id);
  });
