import { MINUTE } from '../time/index.js';

// Starting guesses in minutes, shown with low confidence until a child has five intervals of their
// own. They are not recommendations; docs/forecasts.md says where they come from.
const BY_AGE = [
  { untilDays: 60, feed: [120, 180], nappy: [120, 240], tired: [30, 60], wake: [45, 150] },
  { untilDays: 91, feed: [150, 210], nappy: [120, 240], tired: [60, 90], wake: [40, 120] },
  { untilDays: 122, feed: [150, 210], nappy: [120, 240], tired: [75, 120], wake: [40, 120] },
  { untilDays: 152, feed: [180, 240], nappy: [150, 240], tired: [90, 120], wake: [40, 120] },
  { untilDays: 213, feed: [180, 240], nappy: [150, 240], tired: [120, 180], wake: [40, 120] },
  { untilDays: 335, feed: [180, 270], nappy: [150, 270], tired: [150, 210], wake: [45, 120] },
  { untilDays: 396, feed: [180, 270], nappy: [150, 270], tired: [180, 240], wake: [45, 120] },
  { untilDays: Infinity, feed: [180, 300], nappy: [180, 270], tired: [240, 360], wake: [60, 150] },
];

// A toddler who is put to bed in the evening is not having a nap.
const NIGHT = { fromDays: 365, fromClock: 18 * 60, untilClock: 22 * 60, wake: [570, 690] };

const isBedtime = ({ ageDays, clock }) =>
  ageDays >= NIGHT.fromDays && clock >= NIGHT.fromClock && clock < NIGHT.untilClock;

/** `clock` is when the interval began, in minutes after 00:00. */
export const defaultInterval = (kind, { ageDays, clock }) => {
  const guesses =
    kind === 'wake' && isBedtime({ ageDays, clock })
      ? NIGHT
      : BY_AGE.find(({ untilDays }) => ageDays < untilDays);
  return guesses[kind].map((minutes) => minutes * MINUTE);
};
