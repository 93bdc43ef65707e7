import { useMemo } from 'react';

import {
  findReasonToPhone,
  isContractionRunning,
  listContractions,
  summariseLastHour,
} from '../../../../rules/pregnancy/index.js';
import { SECOND } from '../../../../rules/time/index.js';
import { useTimeZone } from '../../../context/PhoneContext.js';
import { useHousehold } from '../../../context/SessionContext.js';
import { useNow } from '../../../context/useClock.js';
import { useRecords } from '../../../context/useRecords.js';

const CLOCK_STEP = 5 * SECOND;

export const useContractions = (child) => {
  const records = useRecords('contraction', { childId: child.id });
  const contractions = useMemo(() => listContractions(records), [records]);
  const now = useNow(CLOCK_STEP);

  return {
    contractions,
    now,
    running: contractions.filter((contraction) => isContractionRunning(contraction, now)),
    lastHour: summariseLastHour(contractions, now),
    reasonToPhone: findReasonToPhone({
      contractions,
      child,
      country: useHousehold().country,
      now,
      timeZone: useTimeZone(),
    }),
  };
};
