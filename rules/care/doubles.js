import { flatGroup, greatest, pairs } from 'd3-array';

import { SHORT_GAP } from './episodes.js';
import { TIMER_LIMITS } from './timers.js';

const COUNTED_TYPES = ['breast', 'bottle', 'nappy', 'sleep'];

const lookTheSame = ([first, second]) => {
  const followsOn = first.type in TIMER_LIMITS && first.endAt && first.endAt <= second.startAt;
  return (
    first.authorId !== second.authorId && second.startAt - first.startAt < SHORT_GAP && !followsOn
  );
};

const detailsIn = ({ endAt, note }) => [endAt, note].filter(Boolean).length;

/**
 * Pairs in which two people each logged what looks like one event, as happens while a phone is
 * offline. `spare` is the one that says less. `events` come oldest first, and the newest pair leads.
 */
export const findDoubleEntries = (events) =>
  flatGroup(
    events.filter(({ type, importId }) => COUNTED_TYPES.includes(type) && !importId),
    ({ childId, type }) => `${childId} ${type}`,
  )
    .flatMap(([, alike]) => pairs(alike).filter(lookTheSame))
    .map(([first, second]) => {
      const kept = greatest([first, second], detailsIn);
      return { first, second, spare: kept === first ? second : first };
    })
    .sort((a, b) => b.second.startAt - a.second.startAt);
