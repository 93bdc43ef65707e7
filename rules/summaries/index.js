import { group, mean, sum } from 'd3-array';

import {
  believableIntervals,
  breastTimeOf,
  feedEpisodes,
  ofType,
  sleepEpisodes,
  spansBetween,
} from '../care/index.js';
import {
  addDays,
  dateAt,
  datesBetween,
  endOfDate,
  instantAt,
  startOfDate,
  WEEK_DAYS,
} from '../time/index.js';

/** In minutes on the clock. Sleep outside it is night sleep. */
export const DAYTIME = [7 * 60, 19 * 60];

// Each figure is averaged over the days on which its sort of entry was logged at all.
const LOGGED_WHEN = {
  feeds: 'feeds',
  bottleMl: 'feeds',
  breastMs: 'feeds',
  nappies: 'nappies',
  wetNappies: 'nappies',
  dirtyNappies: 'nappies',
  sleepMs: 'sleepMs',
  daySleepMs: 'sleepMs',
  pumpedMl: 'pumpedMl',
};

const eachFigure = (valueOf) =>
  Object.fromEntries(Object.keys(LOGGED_WHEN).map((figure) => [figure, valueOf(figure)]));

export const daysLogging = (days, figure) => days.filter((day) => day[LOGGED_WHEN[figure]] > 0);

/** How much of an episode lies between two instants. */
export const overlapWith = ({ startAt, endAt }, from, to) =>
  Math.max(0, Math.min(endAt, to) - Math.max(startAt, from));

export const timeOnDate = (episode, date, timeZone) =>
  overlapWith(episode, startOfDate(date, timeZone), endOfDate(date, timeZone));

const summariseDay = ({ date, events, feeds, sleeps, now, timeZone }) => {
  const nappies = ofType(events, 'nappy');
  const dayStart = startOfDate(date, timeZone);
  const dayEnd = endOfDate(date, timeZone);
  const daytime = DAYTIME.map((minutes) => instantAt(date, minutes, timeZone));

  return {
    date,
    feeds: feeds.length,
    bottleMl: sum(ofType(events, 'bottle'), (bottle) => bottle.amountMl),
    breastMs: sum(ofType(events, 'breast'), (feed) => breastTimeOf(feed, now)),
    nappies: nappies.length,
    wetNappies: nappies.filter(({ nappy }) => nappy !== 'dirty').length,
    dirtyNappies: nappies.filter(({ nappy }) => nappy !== 'wet').length,
    sleepMs: sum(sleeps, (sleep) => overlapWith(sleep, dayStart, dayEnd)),
    daySleepMs: sum(sleeps, (sleep) => overlapWith(sleep, ...daytime)),
    pumpedMl: sum(ofType(events, 'pump'), (pumping) => pumping.amountMl),
  };
};

/**
 * A child's figures for the calendar days `from` to `to`, for Today, History, Ask and the report.
 * A feed belongs to the day it starts, and sleep is split at midnight, so `events` must begin a day
 * early. An average is null without data, and counts the unfinished today only if it has no other day.
 */
export const summarise = ({ child, events, from, to, now, timeZone }) => {
  const own = events.filter((event) => event.childId === child.id && !event.deleted);
  const startDate = ({ startAt }) => dateAt(startAt, timeZone);
  const eventsByDate = group(own, startDate);
  const feedsByDate = group(feedEpisodes(own, now), startDate);
  const sleeps = sleepEpisodes(own, now);
  const feedsOn = (date) => feedsByDate.get(date) ?? [];

  const dates = datesBetween(from, to);
  const days = dates.map((date) => {
    const dayEvents = eventsByDate.get(date) ?? [];
    return summariseDay({ date, events: dayEvents, feeds: feedsOn(date), sleeps, now, timeZone });
  });

  const today = dateAt(now, timeZone);
  const daysToAverage = (figure) => {
    const logged = daysLogging(days, figure).filter(({ date }) => date >= child.birthDate);
    const finished = logged.filter(({ date }) => date < today);
    return finished.length > 0 ? finished : logged;
  };
  const feedIntervals = believableIntervals(spansBetween(dates.flatMap(feedsOn)), { timeZone });

  return {
    days,
    totals: eachFigure((figure) => sum(days, (day) => day[figure])),
    averages: eachFigure((figure) => mean(daysToAverage(figure), (day) => day[figure]) ?? null),
    feedIntervalMs: mean(feedIntervals, ({ length }) => length) ?? null,
  };
};

/** Today and the six days before it. */
export const summariseWeek = ({ now, timeZone, ...rest }) => {
  const today = dateAt(now, timeZone);
  return summarise({ ...rest, from: addDays(today, 1 - WEEK_DAYS), to: today, now, timeZone });
};
