import { validateFields } from '../records/index.js';
import { dateAt, daysBetween } from '../time/index.js';
import { PREGNANCY_DAYS } from './index.js';

const MOST_DAYS_OVERDUE = 28;

/** With no due date, the birth date serves, and goes on serving when that is corrected. */
export const withDueDate = (values, previous) => {
  const wasBirthDate =
    previous && previous.dueDate === previous.birthDate && values.dueDate === previous.dueDate;
  return {
    ...values,
    dueDate: wasBirthDate ? values.birthDate : (values.dueDate ?? values.birthDate),
  };
};

/** A due date left as it was is not judged again, however long ago it passed. */
export const dueDateProblems = ({ mode, dueDate }, { now, timeZone, previous }) => {
  const daysToGo = daysBetween(dateAt(now, timeZone), dueDate);
  const isUnlikely = daysToGo > PREGNANCY_DAYS || daysToGo < -MOST_DAYS_OVERDUE;
  return mode === 'pregnancy' && isUnlikely && dueDate !== previous?.dueDate
    ? [{ field: 'dueDate', message: 'validation.dueDateUnlikely' }]
    : [];
};

const validateBirthMeasurement = ({ id, mode, birthDate, weightG, lengthMm }) => {
  if (mode !== 'baby' || (weightG ?? lengthMm) == null) return { value: null };
  return validateFields('measurement', { childId: id, date: birthDate, weightG, lengthMm });
};

/** Checks what onboarding asks for. The value is `{ child, measurement }`. */
export const validateNewChild = (values, clock) => {
  if (values.mode === 'baby' && !values.birthDate) {
    return { problems: [{ field: 'birthDate', message: 'validation.dateNeeded' }] };
  }

  const child = validateFields('child', withDueDate(values), clock);
  if (child.problems) return child;

  const measurement = validateBirthMeasurement(values);
  const problems = [...dueDateProblems(child.value, clock), ...(measurement.problems ?? [])];
  if (problems.length > 0) return { problems };
  return { value: { child: child.value, measurement: measurement.value } };
};
