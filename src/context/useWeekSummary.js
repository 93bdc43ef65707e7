import { useMemo } from 'react';

import { summariseWeek } from '../../rules/summaries/index.js';
import { useTimeZone } from './PhoneContext.js';
import { useNow } from './useClock.js';
import { useDeferredEntries } from './useRecords.js';

export const useWeekSummary = (child) => {
  const events = useDeferredEntries(child.id);
  const now = useNow();
  const timeZone = useTimeZone();

  return useMemo(
    () => summariseWeek({ child, events, now, timeZone }),
    [child, events, now, timeZone],
  );
};
