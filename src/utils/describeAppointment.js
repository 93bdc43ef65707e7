import { joinDetails } from './format.js';

/** "6-in-1, dose 2". */
export const describeAppointment = ({ name, doseNo }, { t }) =>
  doseNo ? t('schedules.nameAndDose', { name, doseNo }) : name;

/** The age that the schedule gives for it. Empty for a parent's own. */
export const describeUsualAge = ({ item }) => joinDetails(item?.when, item?.proviso);

const describeWindow = ({ dueFrom, dueTo }, { t, format }) =>
  dueFrom >= dueTo
    ? format.date(dueFrom)
    : t('schedules.dates.window', { from: format.date(dueFrom), to: format.date(dueTo) });

/** When an appointment is due, or what became of it. */
export const describeDates = (appointment, { t, format }) => {
  const { kind, status, dueFrom, dueTo, lastDate, doneOn, movedBy } = appointment;
  const withDate = (key, date) => t(`schedules.dates.${key}`, { date: format.date(date) });

  if (status === 'done') return doneOn ? withDate('done', doneOn) : t('schedules.outcomes.done');
  if (status === 'skipped') return t('schedules.outcomes.skipped');
  if (status === 'closed') return withDate('closed', lastDate);
  if (movedBy === 'booked') return withDate('booked', dueFrom);
  if (status === 'due') return withDate('due', dueTo);
  if (status === 'upcoming') return describeWindow(appointment, { t, format });
  // A vaccine's limit can be years away, and naming it here would invite waiting.
  if (kind === 'checkup' && lastDate) return withDate('stillOpen', lastDate);
  return dueFrom ? withDate('since', dueFrom) : t('schedules.outcomes.planned');
};
