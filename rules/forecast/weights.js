import { sum } from 'd3-array';

import { clockDistance, DAY } from '../time/index.js';

const RECENT = { within: 3 * DAY, factor: 2 };
const CLOCK_SPREAD_MINUTES = 45;
const WEIGHT_AT_ANY_HOUR = 0.003;
const DAY_RHYTHM_HALF_LIFE_DAYS = 7;

/** An interval counts for more if it is recent and began at about the same time of day. */
export const weightOf = (interval, { clock, ageDays, now }) => {
  const recency = now - interval.from <= RECENT.within ? RECENT.factor : 1;
  const spreads = clockDistance(interval.clock, clock) / CLOCK_SPREAD_MINUTES;
  const sameTimeOfDay = Math.exp(-0.5 * spreads ** 2);
  // Newborns have no day rhythm yet, so every hour counts for them.
  const newborn = 2 ** (-ageDays / DAY_RHYTHM_HALF_LIFE_DAYS);
  return recency * (sameTimeOfDay + WEIGHT_AT_ANY_HOUR + newborn);
};

/** The weighted 25th and 75th percentile of `{ length, weight }` samples. */
export const middleHalf = (samples) => {
  const sorted = [...samples].sort((a, b) => a.length - b.length);
  const total = sum(sorted, ({ weight }) => weight);

  return [0.25, 0.75].map((share) => {
    let reached = 0;
    const sample = sorted.find(({ weight }) => {
      reached += weight;
      return reached >= share * total;
    });
    return sample.length;
  });
};
