import { max, sum } from 'd3-array';

import { feedEpisodes, ofType, sleepEpisodes } from '../care/index.js';
import { DAY } from '../time/index.js';

const SPELT_OUT = ['temperature', 'solids', 'note'];

/**
 * What others logged between the user's last look or last entry and their return, within a day.
 * Null if there is nothing.
 */
export const handover = ({ events, doses, userId, lookedAt, returnedAt }) => {
  const ownTimes = events
    .filter(({ authorId }) => authorId === userId)
    .map(({ startAt }) => startAt);
  const since = max([returnedAt - DAY, lookedAt, ...ownTimes]);
  const byOthers = (records) =>
    records.filter(({ authorId, importId }) => authorId !== userId && !importId);

  const news = byOthers(events).filter(
    ({ startAt, endAt }) => (endAt ?? startAt) > since && startAt <= returnedAt,
  );
  const newDoses = byOthers(doses).filter(
    ({ takenAt }) => takenAt > since && takenAt <= returnedAt,
  );
  const told = [...news.filter(({ type }) => type !== 'pump'), ...newDoses];
  if (told.length === 0) return null;

  return {
    authorIds: [...new Set(told.map(({ authorId }) => authorId))],
    feeds: feedEpisodes(news, returnedAt).length,
    bottleMl: sum(ofType(news, 'bottle'), ({ amountMl }) => amountMl),
    nappies: ofType(news, 'nappy').length,
    sleepMs: sum(sleepEpisodes(news, returnedAt), ({ startAt, endAt }) => endAt - startAt),
    remarks: news.filter(({ type, note }) => SPELT_OUT.includes(type) || note),
    doses: newDoses,
  };
};
