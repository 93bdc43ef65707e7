import { extent, rollup } from 'd3-array';

import { isPrivate } from '../records/index.js';
import { dateAt, startOfDate } from '../time/index.js';

const NAMED_KINDS = ['child', 'measurement', 'document'];

const groupOf = (record) => {
  if (record.kind === 'careEvent') return record.type;
  if (isPrivate(record)) return 'private';
  return NAMED_KINDS.includes(record.kind) ? record.kind : 'other';
};

/** Entries from before a birth suggest that a sibling's file was matched to the wrong child. */
const countBeforeBirth = (child, events, timeZone) => {
  const bornAt = startOfDate(child.birthDate, timeZone);
  return events.filter(({ childId, startAt }) => childId === child.id && startAt < bornAt).length;
};

/** What the preview says: counts by type of entry or kind of record, and the first and last date. */
export const summarisePlan = ({ additions }, { children, timeZone }) => {
  const events = additions.filter(({ kind }) => kind === 'careEvent');

  return {
    counts: Object.fromEntries(rollup(additions, (group) => group.length, groupOf)),
    dates:
      events.length > 0
        ? extent(events, ({ startAt }) => startAt).map((instant) => dateAt(instant, timeZone))
        : null,
    beforeBirth: children
      .filter(({ birthDate }) => birthDate)
      .map((child) => ({ child, count: countBeforeBirth(child, events, timeZone) }))
      .filter(({ count }) => count > 0),
  };
};
