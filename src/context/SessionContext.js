import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '../../rules/time/index.js';
import { createAccountApi } from '../services/api/accountApi.js';
import { useClockReading } from './useClock.js';

export const SessionContext = createContext(null);

// Handed down by the navigator, so that a screen never sees them vanish while it is still mounted.
export const AccountContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useSession = () => useContext(SessionContext);

/** `{ user, household }`, or null when signed out. */
export const useAccount = () => useContext(AccountContext);

export const useHousehold = () => useAccount()?.household ?? null;

/** Expiry is checked here too, since a phone may be offline when it comes. */
export const useHasPlus = () => {
  const household = useHousehold();
  return useClockReading(
    MINUTE,
    (now) => household?.plan === 'plus' && now < household.planExpiresAt,
  );
};

export const useWorkspace = () => useContext(WorkspaceContext);

/** One field of the sync engine's state: 'isFailing', 'hasCaughtUp' or 'progress'. */
export const useSyncState = (field) => {
  const { state } = useWorkspace().sync;
  return useSyncExternalStore(state.subscribe, () => state.get()[field]);
};

/** An area's calls, from its `create…Api(client, session)` in `services/api`. */
export const useApi = (createApi) => {
  const session = useSession();
  return useMemo(() => createApi(session.client, session), [createApi, session]);
};

export const useAccountApi = () => useApi(createAccountApi);

/** Gives a function from a record's author to "You", a member's name, or null once they have gone. */
export const useAuthorName = () => {
  const { t } = useTranslation();
  const { user, household } = useAccount();

  return useCallback(
    (authorId) => {
      if (authorId === user.id) return t('common.you');
      return household.members.find((member) => member.id === authorId)?.displayName || null;
    },
    [user.id, household.members, t],
  );
};
