import { calendarDate } from '../records/fields.js';
import { DATE_FIELDS } from '../records/kinds/schedules.js';

/** The fields that tie a record to its appointment. The name is stored, so that it outlasts a move. */
export const identityOf = ({ id, childId, name, doseNo, item, record }) => ({
  id,
  childId,
  code: (item ?? record).code ?? null,
  name,
  doseNo,
});

/** The fields that mark an appointment done. With no date, none is made up. */
export const doneFields = (appointment, date = null) => ({
  ...identityOf(appointment),
  outcome: 'done',
  // Stated, or the note of a deleted record with this id would come back.
  note: appointment.record?.note ?? null,
  [DATE_FIELDS[appointment.kind].done]: date,
});

/** The date to offer when ticking off. For something long past, today would be a wrong guess. */
export const likelyDoneDate = (appointment, today) => {
  const { status, movedBy, dueFrom } = appointment ?? {};
  if (movedBy === 'booked' && dueFrom <= today) return dueFrom;
  return status === 'earlier' || status === 'closed' ? null : today;
};

export const isForEveryChild = ({ item }) => !item?.proviso;

/** Two doses of one vaccine are never given at one visit. */
export const firstOfEachSeries = (appointments) =>
  appointments.filter(
    ({ item }) =>
      !item?.follows || !appointments.some((other) => other.item?.code === item.follows),
  );

/** Checks the date that several appointments share. It may be left empty. */
export const validateDoneDate = (date, { child, today }) => {
  const { error } = calendarDate
    .refine((value) => value >= child.birthDate, 'validation.beforeBirth')
    .refine((value) => value <= today, 'validation.future')
    .nullable()
    .safeParse(date);

  return error
    ? { problems: [{ field: 'date', message: error.issues[0].message }] }
    : { value: { date } };
};
