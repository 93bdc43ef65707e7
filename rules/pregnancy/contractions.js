import { mean } from 'd3-array';

import { LONGEST_CONTRACTION } from '../records/kinds/pregnancy.js';
import { HOUR, MINUTE, SECOND } from '../time/index.js';

// After a longer pause, the next contraction begins a new run and has no interval.
const LONGEST_INTERVAL = HOUR;

/** A timer that nobody stopped is let go, so that the button is ready for the next contraction. */
export const isContractionRunning = ({ startAt, endAt }, now) =>
  endAt == null && now - startAt < LONGEST_CONTRACTION;

/** Valid even for a contraction that was started on a phone whose clock runs ahead. */
export const stopContraction = ({ id, startAt }, now) => ({
  id,
  endAt: startAt + Math.min(Math.max(now - startAt, SECOND), LONGEST_CONTRACTION),
});

// Both parents may press Start before either phone has heard from the other.
const timesTheSame = (record, earlier) =>
  record.startAt < Math.min(earlier.endAt ?? Infinity, earlier.startAt + MINUTE);

/**
 * Contractions in order, each with its `duration` and its `interval` from the start of the one
 * before. One that was timed twice is kept and marked `isRepeat`, so that it counts once.
 */
export const listContractions = (records) => {
  const contractions = [];
  let previous = null;

  for (const record of [...records].sort((a, b) => a.startAt - b.startAt)) {
    const isRepeat = previous !== null && timesTheSame(record, previous);
    const gap = previous && !isRepeat ? record.startAt - previous.startAt : Infinity;

    contractions.push({
      ...record,
      isRepeat,
      duration: record.endAt == null ? null : record.endAt - record.startAt,
      interval: gap <= LONGEST_INTERVAL ? gap : null,
    });
    if (!isRepeat) previous = record;
  }
  return contractions;
};

export const inLastHour = (contractions, now) =>
  contractions.filter(({ startAt }) => now - startAt <= HOUR);

export const withoutRepeats = (contractions) => contractions.filter(({ isRepeat }) => !isRepeat);

/** The last hour's count and averages. An average is null until there is something to average. */
export const summariseLastHour = (contractions, now) => {
  const recent = withoutRepeats(inLastHour(contractions, now));

  return {
    count: recent.length,
    duration: mean(recent, ({ duration }) => duration) ?? null,
    // The first one's interval reaches back beyond the hour.
    interval: mean(recent.slice(1), ({ interval }) => interval) ?? null,
  };
};
