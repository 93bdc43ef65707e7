import { greatest, group } from 'd3-array';

import { isFeed, sleepEpisodes } from '../care/index.js';
import {
  addDays,
  clockMinutesAt,
  dateAt,
  datesBetween,
  endOfDate,
  MINUTE,
  MINUTES_PER_DAY,
  startOfDate,
  WEEK_DAYS,
} from '../time/index.js';
import { overlapWith, summarise, summariseWeek } from './index.js';

// Smaller changes in a daily average are noise.
const NOTICEABLE = { feeds: 0.5, bottleMl: 30, nappies: 0.5, sleepMs: 20 * MINUTE };

const bandsOn = (date, sleeps, timeZone) => {
  const dayStart = startOfDate(date, timeZone);
  const dayEnd = endOfDate(date, timeZone);

  return sleeps
    .filter((sleep) => overlapWith(sleep, dayStart, dayEnd) > 0)
    .map(({ startAt, endAt }) => ({
      from: startAt <= dayStart ? 0 : clockMinutesAt(startAt, timeZone),
      to: endAt >= dayEnd ? MINUTES_PER_DAY : clockMinutesAt(endAt, timeZone),
    }));
};

/** For each day, its sleeps as bands and its feeds and nappies as marks, in minutes on the clock. */
export const dayColumns = ({ events, from, to, now, timeZone }) => {
  const sleeps = sleepEpisodes(events, now);
  const marked = events.filter((event) => isFeed(event) || event.type === 'nappy');
  const markedByDate = group(marked, ({ startAt }) => dateAt(startAt, timeZone));

  return datesBetween(from, to).map((date) => ({
    date,
    bands: bandsOn(date, sleeps, timeZone),
    marks: (markedByDate.get(date) ?? []).map(({ type, startAt }) => ({
      type,
      at: clockMinutesAt(startAt, timeZone),
    })),
  }));
};

/** The longest finished sleep that reached into the days from `from` on, or null. */
export const longestSleep = ({ events, from, now, timeZone }) => {
  const periodStart = startOfDate(from, timeZone);
  const finished = events.filter(({ endAt }) => endAt > periodStart);
  return greatest(sleepEpisodes(finished, now), ({ startAt, endAt }) => endAt - startAt) ?? null;
};

/** The daily averages of the last seven days against the seven before, where both were logged. */
export const compareWeeks = (history) => {
  const to = addDays(dateAt(history.now, history.timeZone), -WEEK_DAYS);
  const thisWeek = summariseWeek(history).averages;
  const lastWeek = summarise({ ...history, from: addDays(to, 1 - WEEK_DAYS), to }).averages;

  return Object.entries(NOTICEABLE)
    .filter(([figure]) => thisWeek[figure] > 0 && lastWeek[figure] > 0)
    .map(([figure, noticeable]) => {
      const change = thisWeek[figure] - lastWeek[figure];
      const direction = change > 0 ? 'more' : 'less';
      return {
        figure,
        thisWeek: thisWeek[figure],
        lastWeek: lastWeek[figure],
        direction: Math.abs(change) < noticeable ? 'same' : direction,
      };
    });
};
