import { isBorn } from '../../../rules/children/index.js';
import { leapReminderAt, leapReminderTick } from '../../../rules/development/index.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useHandler } from '../../context/useAction.js';
import { useNow } from '../../context/useClock.js';
import { leaps } from '../../data/leaps/index.js';
import { useTicks } from './useTicks.js';

/** `remindable` holds the leaps whose reminder time is still to come. */
export const useLeapReminders = (child) => {
  const now = useNow();
  const timeZone = useTimeZone();
  const { isTicked, setTicked } = useTicks('leapReminder', child);
  const tickOf = (leap) => leapReminderTick(child.id, leap.number);
  const timeOf = (leap) => leapReminderAt(child, leap, timeZone);

  const setReminders = useHandler((chosen, isOn) => setTicked(chosen.map(tickOf), isOn));

  return {
    remindable: isBorn(child) ? leaps.filter((leap) => timeOf(leap) > now) : [],
    hasReminder: (leap) => isTicked(tickOf(leap)),
    timeOf,
    setReminders,
  };
};
