import { useServices } from '../../context/ServicesContext.js';
import { useAccount, useSession, useWorkspace } from '../../context/SessionContext.js';
import { useObservable } from '../../context/useObservable.js';
import { documentLibraryFor } from '../../services/documents/index.js';

export const useDocumentLibrary = () => {
  const { user, household } = useAccount();

  return documentLibraryFor({
    session: useSession(),
    workspace: useWorkspace(),
    services: useServices(),
    owner: { userId: user.id, householdId: household.id },
  });
};

/** Why the server turned each file away, as an error code by document id. */
export const useRefusals = () => useObservable(useDocumentLibrary().refusals);
