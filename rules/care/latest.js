import { greatest } from 'd3-array';

import { DAY } from '../time/index.js';
import { isFeed } from './episodes.js';
import { endOf, isRunning, otherSide } from './timers.js';

const lastStarted = (events) => greatest(events, (event) => event.startAt) ?? null;

export const lastOfType = (events, type) => lastStarted(events.filter((e) => e.type === type));

export const lastFeed = (events) => lastStarted(events.filter(isFeed));

/** The sleep that is running, or else the one that ended last. */
export const lastSleep = (events, now) => {
  const sleeps = events.filter((event) => event.type === 'sleep');
  const running = sleeps.find((sleep) => isRunning(sleep, now));
  return running ?? greatest(sleeps, (sleep) => endOf(sleep, now)) ?? null;
};

/** The side that the last breastfeed did not end on, if there was one in the last day. */
export const sideToStartOn = (events, now) => {
  const feed = lastOfType(events, 'breast');
  if (!feed || now - feed.startAt > DAY) return null;
  const endedOn = feed.side === 'both' ? feed.lastSide : feed.side;
  return endedOn ? otherSide(endedOn) : null;
};
