import { isBorn } from '../../../rules/children/index.js';
import {
  doneFields,
  identityOf,
  isForEveryChild,
  planFor,
} from '../../../rules/schedules/index.js';
import { addDays, daysBetween } from '../../../rules/time/index.js';
import { schedulesFor } from '../../../src/data/schedules/index.js';

const NOTES = { 'de-U3': 'Hip scan fine. Slept through most of it.' };

// Check-ups come late in their window, so that there is often one still due.
const visitDate = ({ kind, dueFrom, dueTo }) =>
  addDays(dueFrom, kind === 'checkup' ? Math.floor(0.75 * daysBetween(dueFrom, dueTo)) : 0);

export const schedules = ({ child, today }) => {
  if (!isBorn(child)) return [];

  return Object.entries(schedulesFor('DE')).flatMap(([kind, { items }]) =>
    planFor({ kind, child, items, records: [], today })
      .filter((appointment) => visitDate(appointment) < today)
      .map((appointment) => ({
        kind,
        ...(isForEveryChild(appointment)
          ? doneFields(appointment, visitDate(appointment))
          : { ...identityOf(appointment), outcome: 'skipped' }),
        note: NOTES[appointment.item.code],
      })),
  );
};
