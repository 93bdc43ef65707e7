import { isInUseOn, roundOn, slotsOf } from '../medicines/index.js';
import { derivedId } from '../records/index.js';
import { addDays, dateAt, datesBetween } from '../time/index.js';

// Renewed whenever the app opens. More would crowd check-ups out of the few that a phone holds.
const DAYS_AHEAD = 14;

/** A reminder at the usual time of each daily dose that nobody has logged yet. */
export const medicineReminders = ({ children, records, now, timeZone }) => {
  const today = dateAt(now, timeZone);
  const dates = datesBetween(addDays(today, -1), addDays(today, DAYS_AHEAD));

  const openRoundsOf = (medicine) =>
    slotsOf({ medicine, doses: records.medDose, timeZone })
      .flatMap((slot) => dates.map((date) => roundOn(slot, date, timeZone)))
      .filter(({ date, dueAt }) => isInUseOn(medicine, date) && dueAt > medicine.startedAt)
      .filter(({ doses, until }) => doses.length === 0 && until > now);

  const toReminder = (child, medicine, { slot, date, dueAt, until }) => ({
    id: derivedId('dose', medicine.id, date, slot.plannedTime),
    at: dueAt,
    until,
    text: { key: 'medicines.reminder', values: { name: child.name, medicine: medicine.name } },
    target: { screen: 'Medicine', params: { id: medicine.id }, childId: child.id },
  });

  return children.flatMap((child) =>
    records.medication
      .filter(({ childId, active }) => childId === child.id && active)
      .flatMap((medicine) =>
        openRoundsOf(medicine).map((round) => toReminder(child, medicine, round)),
      ),
  );
};
