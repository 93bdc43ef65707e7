// A slot is one of a medicine's daily doses, such as "the morning one", across all days.
import { greatest, least, maxIndex } from 'd3-array';

import { clockDistance, clockMinutesAt, MINUTES_PER_DAY } from '../time/index.js';
import { gapsAroundClock, inClockOrder } from './plan.js';

const DOSES_TO_LEARN_FROM = 7;
const MOST_MINUTES_AVERAGED = 4 * 60;

/**
 * The median of clock times, given oldest first. The clock face is cut open at its widest gap, so
 * that 23:50 and 00:10 give midnight, not noon.
 */
export const clockMedian = (times) => {
  const ordered = inClockOrder(times);
  const cut = maxIndex(gapsAroundClock(ordered)) + 1;
  const unrolled = [...ordered.slice(cut), ...ordered.slice(0, cut)];
  const lower = unrolled[Math.floor((times.length - 1) / 2)];
  const upper = unrolled[Math.floor(times.length / 2)];
  const apart = clockDistance(lower, upper);

  // Halfway between an evening and a morning dose, a reminder would wake the family for nothing.
  if (apart > MOST_MINUTES_AVERAGED) {
    return greatest([lower, upper], (time) => times.lastIndexOf(time));
  }
  return Math.round(lower + apart / 2) % MINUTES_PER_DAY;
};

const nearestPlannedTime = ({ times }, minutes) =>
  least(times, (time) => clockDistance(time, minutes));

/** A dose from before the plan was changed counts for the nearest slot of today's plan. */
export const plannedTimeOf = (dose, medicine, timeZone) =>
  nearestPlannedTime(medicine, dose.plannedTime ?? clockMinutesAt(dose.takenAt, timeZone)) ?? null;

/** Oldest first. */
export const dosesOf = (medicine, doses) =>
  doses
    .filter(({ medicationId }) => medicationId === medicine.id)
    .sort((a, b) => a.takenAt - b.takenAt);

/**
 * Setting a new time starts the learning afresh. A morning dose that was only ticked off in the
 * evening teaches nothing, or tomorrow's morning reminder would come in the evening too.
 */
const timesToLearnFrom = (doses, { medicine, plannedTime, timeZone }) =>
  doses
    .filter((dose) => dose.plannedTime === plannedTime)
    .map(({ takenAt }) => clockMinutesAt(takenAt, timeZone))
    .filter((minutes) => nearestPlannedTime(medicine, minutes) === plannedTime)
    .slice(-DOSES_TO_LEARN_FROM);

/**
 * @returns {{plannedTime: number, usualTime: number, learnedFrom: number, doses: object[]}[]}
 *   `usualTime` is the learned time, or the planned one until there is a dose to learn from.
 */
export const slotsOf = ({ medicine, doses, timeZone }) => {
  const given = dosesOf(medicine, doses);

  return inClockOrder(medicine.times).map((plannedTime) => {
    const own = given.filter((dose) => plannedTimeOf(dose, medicine, timeZone) === plannedTime);
    const times = timesToLearnFrom(own, { medicine, plannedTime, timeZone });
    const usualTime = times.length > 0 ? clockMedian(times) : plannedTime;
    return { plannedTime, usualTime, learnedFrom: times.length, doses: own };
  });
};
