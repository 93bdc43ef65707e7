import { min, pairs } from 'd3-array';

import { derivedId } from '../records/index.js';
import { MINUTES_PER_DAY } from '../time/index.js';

// Where the form's times start, by doses a day. They are for the parent to change.
const STARTING_HOURS = [
  [],
  [9],
  [8, 20],
  [6, 14, 22],
  [0, 6, 12, 18],
  [6, 10, 14, 18, 22],
  [2, 6, 10, 14, 18, 22],
];

export const startingTimes = (dosesADay) => STARTING_HOURS[dosesADay].map((hour) => hour * 60);

export const inClockOrder = (times) => [...times].sort((a, b) => a - b);

/** The minutes from each time to the next, and from the last round to the first. */
export const gapsAroundClock = (orderedTimes) =>
  pairs([...orderedTimes, orderedTimes[0] + MINUTES_PER_DAY], (from, to) => to - from);

export const shortestGapMinutes = ({ times }) => min(gapsAroundClock(inClockOrder(times)));

export const isAsNeeded = ({ times }) => times.length === 0;

/** Neither stopped nor past the last day of its course. */
export const isInUseOn = ({ active, lastDate }, date) => active && (!lastDate || date <= lastDate);

const vitaminDId = (childId) => derivedId('medication', childId, 'vitaminD');

/** Its id is derived, so that two parents who set it up at once get one medicine. */
export const vitaminD = ({ childId, name, now }) => ({
  id: vitaminDId(childId),
  childId,
  name,
  dose: null,
  times: startingTimes(1),
  active: true,
  startedAt: now,
  lastDate: null,
});

export const isVitaminD = ({ id, childId, name }) =>
  id === vitaminDId(childId) || /\bvit(amine?)?[\s.-]*d3?\b/i.test(name);
