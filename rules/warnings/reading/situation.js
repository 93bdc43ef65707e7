import * as people from '../words/people.js';

const DAYS_IN_WEEK = 7;
const NEWBORN_DAYS = 14;
const WEEKS_OF_PREGNANCY = { from: 4, to: 43 };

const lowest = (values) =>
  values.reduce(
    (low, value) => (low === null || (value !== null && value < low) ? value : low),
    null,
  );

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
 * Who the text may be about. The app's ages can be out of date or belong to a sibling, so where the
 * text states another, the younger one counts.
 */
export const findSituation = (reading, given) => {
  const ageDays = lowest([given.ageDays, ...statedAges(reading)]);
  const pregnancyWeek = lowest([given.pregnancyWeek, ...statedWeeks(reading)]);
  const isPregnant = pregnancyWeek !== null || reading.has(people.pregnant);
  return { ageDays, pregnancyWeek, isPregnant, isDiary: given.about === 'mother' };
};
