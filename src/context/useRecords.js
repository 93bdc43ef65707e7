import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { addDays, startOfDate } from '../../rules/time/index.js';
import { RECENT_DAYS } from '../services/store/index.js';
import { useTimeZone } from './PhoneContext.js';
import { useWorkspace } from './SessionContext.js';
import { useShowError } from './useAction.js';
import { useToday } from './useClock.js';

export const useStore = () => useWorkspace().store;

/** Anything read from the store that compares by identity, such as a count. */
export const useStoreValue = (read) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => read(store));
};

/**
 * A kind's live records, as the same array until one of them changes. Kinds with a history come
 * oldest first, and the months from `from` to `to` are read from storage as needed.
 */
export const useRecords = (kind, { childId, from, to } = {}) => {
  const store = useStore();
  const showError = useShowError();
  const query = useMemo(() => ({ kind, childId, from, to }), [kind, childId, from, to]);
  const getRecords = useMemo(() => store.select(query), [store, query]);

  useEffect(() => {
    const { loaded, stop } = store.watch(query);
    loaded.catch(showError);
    return stop;
  }, [store, query, showError]);

  return useSyncExternalStore(store.subscribe, getRecords);
};

/** The last `days` of a kind with a history. The default of two weeks or so is always in memory. */
export const useRecentRecords = (kind, childId, days = RECENT_DAYS) => {
  const from = startOfDate(addDays(useToday(), -days), useTimeZone());
  return useRecords(kind, { childId, from });
};

export const useRecord = (kind, id) => useStoreValue((store) => store.find(kind, id));
