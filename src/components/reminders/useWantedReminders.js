import { useMemo } from 'react';

import { wantedReminders } from '../../../rules/reminders/index.js';
import { HOUR } from '../../../rules/time/index.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecentRecords, useRecords } from '../../context/useRecords.js';
import { leaps } from '../../data/leaps/index.js';

/** Worked out again when a record behind them changes, and otherwise once an hour. */
export const useWantedReminders = () => {
  const children = useRecords('child');
  const medication = useRecords('medication');
  const medDose = useRecentRecords('medDose');
  const leapReminder = useRecords('leapReminder');
  const now = useNow(HOUR);
  const timeZone = useTimeZone();

  return useMemo(() => {
    const records = { medication, medDose, leapReminder };
    return wantedReminders({ children, records, now, timeZone, leaps });
  }, [children, medication, medDose, leapReminder, now, timeZone]);
};
