import { isBorn } from '../children/index.js';
import { leapReminderAt, leapReminderTick } from '../development/index.js';

/** The leap reminders that a parent has switched on and that are still to come. */
export const leapReminders = ({ children, records, now, timeZone, leaps }) => {
  const switchedOn = new Set(records.leapReminder.map(({ id }) => id));

  const toReminder = (child, leap) => ({
    id: leapReminderTick(child.id, leap.number).id,
    at: leapReminderAt(child, leap, timeZone),
    text: { key: 'discover.leapReminder', values: { name: child.name, title: leap.title } },
    target: { screen: 'Leap', params: { leapNo: leap.number }, childId: child.id },
  });

  return children
    .filter((child) => isBorn(child) && !child.archived)
    .flatMap((child) => leaps.map((leap) => toReminder(child, leap)))
    .filter(({ id, at }) => switchedOn.has(id) && at > now);
};
