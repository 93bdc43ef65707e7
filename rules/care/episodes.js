// Entries that follow each other closely are one episode: both sides and a top-up, a broken nap.
import { MINUTE } from '../time/index.js';
import { endOf } from './timers.js';
import { isFeed } from './types.js';

export const FEED_GAP = 45 * MINUTE;
export const SHORT_GAP = 15 * MINUTE;

/** @typedef {{startAt: number, lastStartAt: number, endAt: number, events: object[]}} Episode */

const isOfType = (type) => (event) => event.type === type;

const joinEpisodes = ({ events, now, includes, continues }) => {
  const included = events.filter((event) => !event.deleted && includes(event));
  const episodes = [];

  for (const event of included.sort((a, b) => a.startAt - b.startAt)) {
    if (episodes.length === 0 || !continues(episodes.at(-1), event)) {
      episodes.push({ startAt: event.startAt, endAt: event.startAt, events: [] });
    }
    const episode = episodes.at(-1);
    episode.lastStartAt = event.startAt;
    episode.endAt = Math.max(episode.endAt, endOf(event, now));
    episode.events.push(event);
  }
  return episodes;
};

const startsWithin = (gap) => (episode, event) => event.startAt - episode.lastStartAt < gap;

export const feedEpisodes = (events, now) =>
  joinEpisodes({ events, now, includes: isFeed, continues: startsWithin(FEED_GAP) });

export const nappyEpisodes = (events, now) =>
  joinEpisodes({ events, now, includes: isOfType('nappy'), continues: startsWithin(SHORT_GAP) });

/** With no `gap`, only overlapping sleeps join, so that no minute counts twice. */
export const sleepEpisodes = (events, now, gap = 0) =>
  joinEpisodes({
    events,
    now,
    includes: isOfType('sleep'),
    continues: (episode, event) => event.startAt - episode.endAt < gap,
  });
