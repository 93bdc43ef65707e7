import { greatest } from 'd3-array';

import { DAY } from '../time/index.js';
import { endOf, isRunning, otherSide } from './timers.js';
import { isFeed, ofType } from './types.js';

const lastStarted = (events) => greatest(events, (event) => event.startAt) ?? null;

export const lastOfType = (events, type) => lastStarted(ofType(events, type));

export const lastFeed = (events) => lastStarted(events.filter(isFeed));

/** The sleep that is running, or else the one that ended last. */
export const lastSleep = (events, now) => {
  const sleeps = ofType(events, 'sleep');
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
