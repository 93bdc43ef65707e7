import { median } from 'd3-array';

import { shownWindow } from './display.js';
import { forecastRhythm } from './index.js';
import { pastSpans } from './rhythms.js';

const MOST_WINDOWS = 20;

const knownAt = (events, moment) =>
  events
    .filter(({ startAt }) => startAt <= moment)
    .map((event) => (event.endAt > moment ? { ...event, endAt: null } : event));

/**
 * Replays a kind's last windows from what was logged before each, and compares them with what
 * happened. `usualMiss` is the median distance to the window, of those that fell outside it.
 */
export const trackRecord = ({ child, kind, events, now, timeZone }) => {
  const missOf = ({ from, to }) => {
    const moment = kind === 'wake' ? from : to - 1;
    const forecast = forecastRhythm({
      child,
      events: knownAt(events, moment),
      now: moment,
      timeZone,
    }).find((candidate) => candidate.kind === kind);
    if (!forecast) return [];
    const { start, end } = shownWindow(forecast, moment);
    return [Math.max(0, start - to, to - end)];
  };

  const misses = pastSpans(kind, events, now).slice(-MOST_WINDOWS).flatMap(missOf);
  const outside = misses.filter((miss) => miss > 0);
  return {
    count: misses.length,
    met: misses.length - outside.length,
    usualMiss: median(outside) ?? null,
  };
};
