import { useMemo } from 'react';

import { forecastRhythm } from '../../rules/forecast/index.js';
import { useTimeZone } from './PhoneContext.js';
import { useNow } from './useClock.js';
import { useRecentRecords } from './useRecords.js';

export const useForecasts = (child) => {
  const events = useRecentRecords('careEvent', child.id);
  const now = useNow();
  const timeZone = useTimeZone();

  return useMemo(
    () => forecastRhythm({ child, events, now, timeZone }),
    [child, events, now, timeZone],
  );
};
