import { instantAt } from '../../rules/time/index.js';
import { parseTypedClock } from '../../rules/time/typed.js';

export const timeZone = 'Europe/Berlin';

const clock = parseTypedClock;

/** An instant from a Berlin day and time in 2026, such as "01-09 23:50". */
export const at = (dayAndTime) => {
  const [day, time] = dayAndTime.split(' ');
  return instantAt(`2026-${day}`, clock(time), timeZone);
};

export const medicineAt = (times, fields) => ({
  kind: 'medication',
  id: 'drops',
  name: 'Iron drops',
  times: times.map(clock),
  active: true,
  startedAt: at('01-01 00:00'),
  ...fields,
});

export const doseAt = (dayAndTime, planned, fields) => ({
  kind: 'medDose',
  medicationId: 'drops',
  takenAt: at(dayAndTime),
  plannedTime: planned ? clock(planned) : null,
  ...fields,
});
