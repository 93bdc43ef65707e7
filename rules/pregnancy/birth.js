import { derivedId } from '../records/index.js';
import { birthMeasurementId } from '../records/kinds/growth.js';

export const MOST_BABIES = 4;

// The first baby is the pregnancy's own record. A twin's id is derived, so that two parents who
// both announce the birth end up with the same two children.
const babyId = (pregnancy, index) =>
  index === 0 ? pregnancy.id : derivedId('child', pregnancy.id, index + 1);

/**
 * The records that turn a pregnancy into one baby or several. Each keeps the due date, for leaps
 * and corrected age, and whatever belonged to the pregnancy stays with the first.
 *
 * @param {{name: string, sex: string, weightG?: number, lengthMm?: number}[]} birth.babies
 */
export const recordsForBirth = (pregnancy, { birthDate, babies }) =>
  babies.flatMap(({ name, sex, weightG, lengthMm }, index) => {
    const id = babyId(pregnancy, index);
    const child = {
      kind: 'child',
      id,
      mode: 'baby',
      name,
      sex,
      birthDate,
      dueDate: pregnancy.dueDate,
    };
    if (weightG == null && lengthMm == null) return [child];

    const measurement = {
      kind: 'measurement',
      id: birthMeasurementId(id),
      childId: id,
      date: birthDate,
      weightG,
      lengthMm,
    };
    return [child, measurement];
  });
