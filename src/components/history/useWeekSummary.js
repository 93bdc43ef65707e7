import { useMemo } from 'react';

import { summariseWeek } from '../../../rules/summaries/index.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow } from '../../context/useClock.js';
import { useDeferredEntries } from '../../context/useRecords.js';

export const useWeekSummary = (child) => {
  const events = useDeferredEntries(child.id);
  const now = useNow();
  const timeZone = useTimeZone();

  return useMemo(
    () => summariseWeek({ child, events, now, timeZone }),
    [child, events, now, timeZone],
  );
};
