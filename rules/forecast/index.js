import { believableIntervals } from '../care/index.js';
import { ageDaysOn } from '../children/index.js';
import { clockMinutesAt, dateAt, DAY, MINUTE } from '../time/index.js';
import { defaultInterval } from './defaults.js';
import { currentRhythms } from './rhythms.js';
import { middleHalf, weightOf } from './weights.js';

const LEARNING_PERIOD = 14 * DAY;
export const FEWEST_INTERVALS = 5;

const NARROWEST_WINDOW = 20 * MINUTE;

// After a day without an entry, a window would only point far into the past.
const STALE_AFTER = DAY;

const confidenceOf = (count) => {
  if (count >= 60) return 'high';
  return count >= 20 ? 'medium' : 'low';
};

const windowFor = ({ from, earliest }, [shortest, longest]) => {
  const width = Math.max(longest - shortest, NARROWEST_WINDOW);
  const middle = from + (shortest + longest) / 2;
  const windowStart = Math.round(Math.max(middle - width / 2, earliest));
  return { windowStart, windowEnd: windowStart + width };
};

const forecast = (rhythm, { ageDays, now, timeZone }) => {
  const clock = clockMinutesAt(rhythm.from, timeZone);
  const samples = believableIntervals(rhythm.spans, { timeZone, longest: rhythm.longest }).map(
    (interval) => ({
      length: interval.length,
      weight: weightOf(interval, { clock, ageDays, now }),
    }),
  );
  const usual =
    samples.length < FEWEST_INTERVALS
      ? defaultInterval(rhythm.kind, { ageDays, clock })
      : middleHalf(samples);

  return {
    kind: rhythm.kind,
    countedFrom: rhythm.from,
    ...windowFor(rhythm, usual),
    confidence: confidenceOf(samples.length),
    basedOnCount: samples.length,
  };
};

/** The windows for the next feed and nappy, and for getting tired or waking up. */
export const forecastRhythm = ({ child, events, now, timeZone }) => {
  const ageDays = Math.max(0, ageDaysOn(child, dateAt(now, timeZone)));
  const recent = events.filter(
    (event) => event.childId === child.id && now - event.startAt <= LEARNING_PERIOD,
  );

  return currentRhythms(recent, now)
    .filter((rhythm) => now - rhythm.earliest < STALE_AFTER)
    .map((rhythm) => forecast(rhythm, { ageDays, now, timeZone }));
};
