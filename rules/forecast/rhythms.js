import {
  FEED_GAP,
  feedEpisodes,
  hasAutoStopped,
  isRunning,
  nappyEpisodes,
  SHORT_GAP,
  sleepEpisodes,
  spansBetween,
} from '../care/index.js';
import { HOUR, MINUTE } from '../time/index.js';

const SHORTEST_SLEEP = 5 * MINUTE;
const LONGEST_SLEEP = 15 * HOUR;
const LONGEST_AWAKE = 8 * HOUR;

/**
 * @typedef {object} Rhythm
 * @property {'feed' | 'nappy' | 'tired' | 'wake'} kind
 * @property {{from: number, to: number}[]} spans The intervals so far.
 * @property {number} [from] Where the current interval began.
 * @property {number} earliest Anything sooner would still be part of the last episode.
 * @property {number} [longest] The longest interval that can be a habit.
 */

const startToStart = (kind, episodes, gap) => ({
  kind,
  spans: spansBetween(episodes),
  from: episodes.at(-1)?.startAt,
  earliest: episodes.at(-1)?.lastStartAt + gap,
});

const sleepRhythm = (events, now) => {
  // Nobody knows when a sleep with a forgotten timer ended.
  const known = events.filter((event) => !hasAutoStopped(event, now));
  const episodes = sleepEpisodes(known, now, SHORT_GAP);
  const current = episodes.find((episode) => episode.events.some((event) => isRunning(event, now)));
  const sleeps = episodes.filter(
    (episode) => episode !== current && episode.endAt - episode.startAt >= SHORTEST_SLEEP,
  );

  if (current) {
    return {
      kind: 'wake',
      spans: sleeps.map(({ startAt, endAt }) => ({ from: startAt, to: endAt })),
      from: current.startAt,
      earliest: current.lastStartAt + SHORTEST_SLEEP,
      longest: LONGEST_SLEEP,
    };
  }
  return {
    kind: 'tired',
    spans: spansBetween(sleeps, 'endAt'),
    from: sleeps.at(-1)?.endAt,
    earliest: sleeps.at(-1)?.endAt + SHORT_GAP,
    longest: LONGEST_AWAKE,
  };
};

/** @returns {Rhythm[]} Those that have an entry to count from. */
export const currentRhythms = (events, now) =>
  [
    startToStart('feed', feedEpisodes(events, now), FEED_GAP),
    startToStart('nappy', nappyEpisodes(events, now), SHORT_GAP),
    sleepRhythm(events, now),
  ].filter((rhythm) => rhythm.from !== undefined);

/** One kind's finished intervals, oldest first. */
export const pastSpans = (kind, events, now) =>
  currentRhythms(events, now).find((rhythm) => rhythm.kind === kind)?.spans ?? [];
