import { validateNewChild } from '../children/validateChild.js';
import { derivedId } from '../records/index.js';
import { birthMeasurementId } from '../records/kinds/growth.js';

export const MOST_BABIES = 4;
export const EARLIEST_BIRTH_WEEK = 21;

// The first baby is the pregnancy's own record. A twin's id is derived, so that two parents who
// both announce the birth end up with the same two children.
const babyId = (pregnancy, index) =>
  index === 0 ? pregnancy.id : derivedId('child', pregnancy.id, index + 1);

// The form asks for one date and not for the due date, so a clash of the two is that date's problem.
const placeProblem = ({ field, message }, index) => {
  if (field === 'dueDate') return { field: 'birthDate', message: 'validation.birthFarFromDueDate' };
  return { field: field === 'birthDate' ? field : `babies.${index}.${field}`, message };
};

/**
 * Checks a birth and gives the `children` and `measurements` to save. Each baby keeps the due date,
 * for leaps and corrected age, and whatever belonged to the pregnancy stays with the first.
 *
 * @param {{name: string, sex: string, weightG?: number, lengthMm?: number}[]} birth.babies
 */
export const validateBirth = (pregnancy, { birthDate, babies }, clock) => {
  const results = babies.map((baby, index) => {
    const id = babyId(pregnancy, index);
    const fields = { ...baby, id, mode: 'baby', birthDate, dueDate: pregnancy.dueDate };
    return { id, ...validateNewChild(fields, clock) };
  });

  const problems = results.flatMap((result, index) =>
    (result.problems ?? []).map((problem) => placeProblem(problem, index)),
  );
  if (problems.length > 0) return { problems };

  const children = results.map(({ id, value }) => ({ ...value.child, id }));
  const measurements = results
    .filter(({ value }) => value.measurement)
    .map(({ id, value }) => ({ ...value.measurement, id: birthMeasurementId(id) }));
  return { value: { children, measurements } };
};
