import { forgetAttempts } from '../attempts/counters.js';
import { forgetEmailCodes } from '../auth/emailCodes.js';
import { markTokensDead } from '../auth/sessions.js';
import { withdrawInvite } from '../households/invites.js';
import {
  deleteHousehold,
  lockJoinedHouseholds,
  raiseRevision,
  readHousehold,
  setOwner,
} from '../households/queries.js';
import { removeAuthor } from '../records/queries.js';
import { queueRevocations, sendRevocations } from '../social/revocations.js';
import { forgetTickets } from '../social/tickets.js';
import { deleteUser, lockUser } from './queries.js';

/** The household goes with its last member, and otherwise to whoever has been in it longest. */
const partWithHousehold = async (transaction, user) => {
  const household = await readHousehold(transaction, user.householdId);
  const heir = household.members.find(({ id }) => id !== user.id);
  if (!heir) {
    await deleteHousehold(transaction, household.id);
    return;
  }

  if (household.ownerId === user.id) await setOwner(transaction, household.id, heir.id);
  await withdrawInvite(transaction, household.id);
  await raiseRevision(transaction, household.id);
};

const forgetAddress = async (transaction, email) => {
  await forgetEmailCodes(transaction, email);
  await forgetTickets(transaction, email);
  await forgetAttempts(transaction, email);
};

export const deleteAccount = async ({ database, providers, log }, userId) => {
  const revocations = await database.transaction(async (transaction) => {
    const households = await lockJoinedHouseholds(transaction, userId);
    const user = await lockUser(transaction, userId);

    if (user.householdId) await partWithHousehold(transaction, user);
    for (const { id } of households) await removeAuthor(transaction, id, userId);
    if (user.email) await forgetAddress(transaction, user.email);
    await forgetAttempts(transaction, userId);

    const queued = await queueRevocations(transaction, userId);
    await markTokensDead(transaction, userId);
    await deleteUser(transaction, userId);
    return queued;
  });

  await sendRevocations({ database, providers, log }, revocations);
};
