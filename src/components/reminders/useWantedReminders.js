import { useMemo } from 'react';

import { wantedReminders } from '../../../rules/reminders/index.js';
import { HOUR } from '../../../rules/time/index.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useHousehold } from '../../context/SessionContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecentRecords, useRecords } from '../../context/useRecords.js';
import { leaps } from '../../data/leaps/index.js';
import { schedulesFor } from '../../data/schedules/index.js';

/** Worked out again when a record behind them changes, and otherwise once an hour. */
export const useWantedReminders = () => {
  const children = useRecords('child');
  const medication = useRecords('medication');
  const medDose = useRecentRecords('medDose');
  const leapReminder = useRecords('leapReminder');
  const checkup = useRecords('checkup');
  const vaccination = useRecords('vaccination');
  const schedules = schedulesFor(useHousehold().country);
  const now = useNow(HOUR);
  const timeZone = useTimeZone();

  return useMemo(() => {
    const records = { medication, medDose, leapReminder, checkup, vaccination };
    return wantedReminders({ children, records, now, timeZone, leaps, schedules });
  }, [children, medication, medDose, leapReminder, checkup, vaccination, schedules, now, timeZone]);
};
