import { householdPrefix, userPrefix } from './fileNames.js';

/** Removes a user's files, apart from those of the household that they are in, if any. */
const wipeFormerFiles = async (files, owner) => {
  const isFormer = (name) =>
    name.startsWith(userPrefix(owner.userId)) && !name.startsWith(householdPrefix(owner));
  const names = await files.list();

  // Only `clear` reaches temporary copies, but it would take another user's pending files too.
  if (!owner.householdId && names.every(isFormer)) await files.clear();
  else await Promise.all(names.filter(isFormer).map((name) => files.remove(name)));
};

/**
 * Files leave the phone when their records do: on signing out, and on losing the household. An
 * expired session keeps them, so that a pending upload goes on after signing in again.
 */
export const wipeFilesOnLeaving = (session, { files, crashReports }) => {
  let owner = {};

  const wipeIfLeft = () => {
    const { account, wasExpired } = session.state.get();
    const userId = account?.user.id ?? owner.userId;
    const householdId = account?.household?.id;
    if (wasExpired || (userId === owner.userId && householdId === owner.householdId)) return;

    owner = { userId, householdId };
    wipeFormerFiles(files, owner).catch((error) => crashReports?.report(error));
  };

  wipeIfLeft();
  return session.state.subscribe(wipeIfLeft);
};
