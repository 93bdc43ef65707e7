import { pairs } from 'd3-array';

import { clockDistance, clockMinutesAt, HOUR } from '../time/index.js';

const LONGEST_ORDINARY = 6 * HOUR;
const LONGEST_HABIT = 16 * HOUR;
const HABIT = { count: 3, clockMinutesApart: 120 };

/** From each episode's start, or from another of its instants, to the start of the next. */
export const spansBetween = (episodes, fromField = 'startAt') =>
  pairs(episodes, (episode, next) => ({ from: episode[fromField], to: next.startAt }));

/**
 * Leaves out spans that are probably a missed entry: those over six hours, unless they are a habit,
 * such as the long stretch that starts at about the same time each night.
 */
export const believableIntervals = (spans, { timeZone, longest = LONGEST_HABIT }) => {
  const intervals = spans
    .map(({ from, to }) => ({ from, length: to - from, clock: clockMinutesAt(from, timeZone) }))
    .filter(({ length }) => length <= longest);
  const long = intervals.filter(({ length }) => length > LONGEST_ORDINARY);

  const isHabit = ({ clock }) => {
    const alike = long.filter(
      (other) => clockDistance(other.clock, clock) <= HABIT.clockMinutesApart,
    );
    return alike.length >= HABIT.count;
  };

  return intervals.filter((interval) => interval.length <= LONGEST_ORDINARY || isHabit(interval));
};
