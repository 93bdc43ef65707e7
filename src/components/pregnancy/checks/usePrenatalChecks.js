import { listPrenatalChecks } from '../../../../rules/pregnancy/index.js';
import { useHousehold } from '../../../context/SessionContext.js';
import { useToday } from '../../../context/useClock.js';
import { useRecords } from '../../../context/useRecords.js';
import { prenatalScheduleFor } from '../../../data/prenatalChecks/index.js';

export const usePrenatalChecks = (child) => {
  const schedule = prenatalScheduleFor(useHousehold().country);
  const records = useRecords('prenatalCheck', { childId: child.id });
  const date = useToday();

  return { schedule, checks: listPrenatalChecks({ child, schedule, records, date }) };
};
