import { useMemo } from 'react';

import { planFor } from '../../../rules/schedules/index.js';
import { useHousehold } from '../../context/SessionContext.js';
import { useToday } from '../../context/useClock.js';
import { useRecords } from '../../context/useRecords.js';
import { schedulesFor } from '../../data/schedules/index.js';

/** The household's country's schedule for 'checkup' or 'vaccination'. */
export const useSchedule = (kind) => schedulesFor(useHousehold().country)[kind];

export const usePlan = (kind, child) => {
  const { items } = useSchedule(kind);
  const records = useRecords(kind, { childId: child.id });
  const today = useToday();

  return useMemo(
    () => planFor({ kind, child, items, records, today }),
    [kind, child, items, records, today],
  );
};
