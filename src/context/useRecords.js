import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { addDays, startOfDate } from '../../rules/time/index.js';
import { RECENT_DAYS } from '../services/store/index.js';
import { useTimeZone } from './PhoneContext.js';
import { useWorkspace } from './SessionContext.js';
import { useToday } from './useClock.js';
import { useShowError } from './useErrorText.js';

export const useStore = () => useWorkspace().store;

/** Anything read from the store that compares by identity, such as a count. */
export const useStoreValue = (read) => {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => read(store));
};

/** Keeps the months of a range in memory, and gives the getter of their records. */
const useSelection = (kind, { childId, from, to } = {}) => {
  const store = useStore();
  const showError = useShowError();
  const query = useMemo(() => ({ kind, childId, from, to }), [kind, childId, from, to]);

  useEffect(() => {
    const { loaded, stop } = store.watch(query);
    loaded.catch(showError);
    return stop;
  }, [store, query, showError]);

  return useMemo(() => store.select(query), [store, query]);
};

/**
 * A kind's live records, as the same array until one of them changes. Kinds with a history come
 * oldest first, and the months from `from` to `to` are read from storage as needed.
 *
 * @param {{childId?: string, from?: number, to?: number}} [range]
 */
export const useRecords = (kind, range) =>
  useSyncExternalStore(useStore().subscribe, useSelection(kind, range));

// Long enough for an entry to be drawn and stored, and too short to look like waiting.
const DEFERRAL_MS = 200;

/** As `useRecords`, a moment later, so that a tap never waits for what follows from its entry. */
export const useDeferredRecords = (kind, range) => {
  const store = useStore();
  const subscribe = useCallback(
    (onChange) => store.subscribe(() => setTimeout(onChange, DEFERRAL_MS)),
    [store],
  );
  return useSyncExternalStore(subscribe, useSelection(kind, range));
};

const useDaysAgo = (days) => startOfDate(addDays(useToday(), -days), useTimeZone());

/** The last `days` of a kind with a history. The default of two weeks or so is always in memory. */
export const useRecentRecords = (kind, childId, days = RECENT_DAYS) =>
  useRecords(kind, { childId, from: useDaysAgo(days) });

/** The recent entries, a moment later, for forecasts and totals. */
export const useDeferredEntries = (childId, days = RECENT_DAYS) =>
  useDeferredRecords('careEvent', { childId, from: useDaysAgo(days) });

export const useRecord = (kind, id) => useStoreValue((store) => store.find(kind, id));

/** A record as it was when the screen opened, so that the other phone cannot change a form's subject. */
export const useRecordAsOpened = (kind, id) => {
  const store = useStore();
  const [record] = useState(() => store.find(kind, id));

  return record;
};
