import { isBorn } from '../children/index.js';
import { derivedId } from '../records/ids.js';
import { planFor, visitsOf, withStatus } from '../schedules/index.js';
import { dateAt } from '../time/index.js';
import { morningBefore } from './morning.js';

const DAYS_AHEAD = 7;
const TABS = { checkup: 'checkups', vaccination: 'vaccinations' };

/**
 * One reminder for each visit that is still to come, a week before it is due. `schedules` are those
 * of the household's country.
 */
export const scheduleReminders = ({ children, records, now, timeZone, schedules }) => {
  const today = dateAt(now, timeZone);

  const remindersOf = (child, kind) => {
    const items = schedules[kind].items;
    const plan = planFor({ kind, child, items, records: records[kind], today });

    return visitsOf(withStatus(plan, 'upcoming')).map(({ date, appointments }) => ({
      id: derivedId(`${kind}Reminder`, child.id, date),
      at: morningBefore(date, DAYS_AHEAD, timeZone),
      text: {
        key: `schedules.${kind}.reminder`,
        values: {
          name: child.name,
          count: appointments.length,
          titles: appointments.map(({ name }) => name).join(', '),
        },
      },
      target: { screen: 'Health', params: { tab: TABS[kind] }, childId: child.id },
    }));
  };

  return children
    .filter((child) => isBorn(child) && !child.archived)
    .flatMap((child) => Object.keys(TABS).flatMap((kind) => remindersOf(child, kind)))
    .filter(({ at }) => at > now);
};
