import { isBorn } from '../../../rules/children/index.js';
import { vitaminD } from '../../../rules/medicines/index.js';
import { derivedId } from '../../../rules/records/index.js';
import { addDays, datesBetween, instantAt, startOfDate } from '../../../rules/time/index.js';

const FIRST_DAY = 7;
const USUAL_TIME = 8 * 60 + 20;

/** Daily vitamin D with today's dose left to tick off, and a medicine that is given as needed. */
export const medicines = ({ child, parentIds, today, timeZone, random }) => {
  const firstDate = isBorn(child) && addDays(child.birthDate, FIRST_DAY);
  if (!firstDate || firstDate > today) return [];

  const childId = child.id;
  const daily = vitaminD({ childId, name: 'Vitamin D', now: startOfDate(firstDate, timeZone) });
  const asNeeded = {
    ...daily,
    id: derivedId('medication', childId, 'saline'),
    name: 'Saline nose drops',
    times: [],
  };

  const doses = datesBetween(firstDate, addDays(today, -1)).map((date) => ({
    kind: 'medDose',
    id: derivedId('medDose', childId, date),
    authorId: random.oneOf(parentIds),
    childId,
    medicationId: daily.id,
    plannedTime: daily.times[0],
    takenAt: instantAt(date, Math.round(random.around(USUAL_TIME, 0.05)), timeZone),
  }));

  return [...[daily, asNeeded].map((fields) => ({ kind: 'medication', ...fields })), ...doses];
};
