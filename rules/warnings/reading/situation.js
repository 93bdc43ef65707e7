import * as people from '../words/people.js';

const DAYS_IN_WEEK = 7;
const NEWBORN_DAYS = 14;
const WEEKS_OF_PREGNANCY = { from: 4, to: 43 };

const rangeOf = (values) => {
  const known = values.filter(Number.isFinite).sort((one, other) => one - other);
  return [known[0] ?? null, known[known.length - 1] ?? null];
};

const measuresIn = (reading, concept) =>
  reading.measures.filter(({ start }) => reading.positionsOf(concept)[start]);

const statedAges = (reading) => {
  const ages = measuresIn(reading, people.statedAge).map(({ kind, value }) =>
    kind === 'days' ? value : Math.floor(value / 24),
  );
  return ages.length === 0 && reading.has(people.newborn) ? [NEWBORN_DAYS] : ages;
};

const statedWeeks = (reading) =>
  measuresIn(reading, people.statedWeek)
    .map(({ kind, value }) => (kind === 'days' ? Math.floor(value / DAYS_IN_WEEK) : value))
    .filter((week) => week >= WEEKS_OF_PREGNANCY.from && week <= WEEKS_OF_PREGNANCY.to);

/**
 * Who the text may be about. The app's ages can be out of date or belong to a sibling, and an age in
 * the text can be misread, so each sign is judged by whichever of them makes it count.
 */
export const findSituation = (reading, given) => {
  const [ageDays, oldestDays] = rangeOf([given.ageDays, ...statedAges(reading)]);
  const [earliestWeek, latestWeek] = rangeOf([given.pregnancyWeek, ...statedWeeks(reading)]);
  const isPregnant = earliestWeek !== null || reading.has(people.pregnant);
  const mayHaveChild = ageDays !== null || !isPregnant || reading.has(people.bornChild);
  const isDiary = given.about === 'mother';
  return { ageDays, oldestDays, earliestWeek, latestWeek, isPregnant, mayHaveChild, isDiary };
};
