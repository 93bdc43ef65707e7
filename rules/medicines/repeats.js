// These spans decide only when the app speaks up. None of them is advice on how to space doses.
import { least, pairs } from 'd3-array';

import { DAY, HOUR, MINUTE } from '../time/index.js';
import { isAsNeeded, shortestGapMinutes } from './plan.js';
import { roundAt } from './rounds.js';
import { dosesOf, plannedTimeOf, slotsOf } from './slots.js';

const CLOSE_TOGETHER = 3 * HOUR;

const timeBetween = (a, b) => Math.abs(a.takenAt - b.takenAt);

const askWithin = (medicine) =>
  isAsNeeded(medicine) ? DAY : (shortestGapMinutes(medicine) * MINUTE) / 2;

const dosesInRoundOf = (dose, { medicine, doses, timeZone }) => {
  const plannedTime = plannedTimeOf(dose, medicine, timeZone);
  const slots = slotsOf({ medicine, doses, timeZone });
  const slot = slots.find((candidate) => candidate.plannedTime === plannedTime);
  return slot ? roundAt(slot, dose.takenAt, timeZone).doses : [];
};

/** The logged dose that a parent should hear of before logging `dose`, if there is one. */
export const doseToAskAbout = (dose, { medicine, doses, timeZone }) => {
  const inSameRound = dosesInRoundOf(dose, { medicine, doses, timeZone });
  const nearby = dosesOf(medicine, doses).filter(
    (other) => timeBetween(other, dose) < askWithin(medicine),
  );
  return least([...inSameRound, ...nearby], (other) => timeBetween(other, dose)) ?? null;
};

/** Pairs from the last 24 hours in which two people each logged what looks like the same dose. */
export const findDoubleDoses = ({ medicine, doses, now, timeZone }) => {
  const looksTheSame = ([first, second]) =>
    timeBetween(first, second) < Math.min(CLOSE_TOGETHER, askWithin(medicine)) ||
    dosesInRoundOf(second, { medicine, doses, timeZone }).includes(first);

  return pairs(dosesOf(medicine, doses))
    .filter(([first, second]) => second.takenAt > now - DAY && first.authorId !== second.authorId)
    .filter(looksTheSame);
};
