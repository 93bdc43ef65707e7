import { findOrCreateUser } from '../../server/accounts/queries.js';
import { startSession } from '../../server/auth/sessions.js';
import { createCaller } from '../support/apiCaller.js';
import { BERLIN } from '../support/apiServer.js';
import { newEmail } from '../support/emails.js';
import { documentRecord } from '../support/syncRecords.js';
import { times, uploadForm } from './helpers.js';

// Skips the emailed code, whose slow hash adds up over hundreds of users.
const addUser = async ({ database, url }) => {
  const id = await findOrCreateUser(database, newEmail());
  return { ...createCaller(url, await startSession(database, id)), id };
};

/** A household with one of each kind of caller, and the things that their requests refer to. */
export const setScene = async (api) => {
  const [owner, member, third, removed, stranger] = await Promise.all(times(5, () => addUser(api)));
  await Promise.all([owner, stranger].map((user) => user.post('/households', BERLIN)));
  for (const user of [member, third, removed]) await api.invite(owner, user);
  await owner.delete(`/households/members/${removed.id}`);

  const { id: householdId, inviteCode } = (await owner.post('/households/invite')).body.household;
  const { remoteId } = (await owner.post('/documents', uploadForm(documentRecord()))).body;

  return {
    callers: { signedOut: api.anyone, stranger, removed, member, owner },
    targets: { householdId, memberId: third.id, inviteCode, remoteId },
  };
};
