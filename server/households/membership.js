import { HOUR } from '../../rules/time/index.js';
import { lockUser, readAccount } from '../accounts/queries.js';
import { spendAttempt } from '../attempts/counters.js';
import { ApiError } from '../http/errors.js';
import { bringPrivateRecords } from '../records/queries.js';
import { changeHousehold, hasMember } from './asMember.js';
import { redeemInvite, renewInvite, withdrawInvite } from './invites.js';
import * as queries from './queries.js';

const JOINS = { action: 'join', most: 10, period: HOUR, refusal: 'tooManyTries' };
// Entering a household rewrites all of the user's private records.
const CREATIONS = { action: 'create', most: 10, period: HOUR, refusal: 'rateLimited' };

const requireOwner = (household, caller) => {
  if (household.ownerId !== caller.userId) throw new ApiError('ownerOnly');
};

const admit = async (transaction, householdId, userId) => {
  const isAdmitted = await queries.insertMember(transaction, householdId, userId);
  if (!isAdmitted) throw new ApiError('alreadyInHousehold');

  await bringPrivateRecords(transaction, householdId, userId);
  await queries.raiseRevision(transaction, householdId);
  return readAccount(transaction, userId);
};

export const createHousehold = (database, { userId }, place) =>
  database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.householdId) throw new ApiError('alreadyInHousehold');
    await spendAttempt(transaction, CREATIONS, userId);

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
