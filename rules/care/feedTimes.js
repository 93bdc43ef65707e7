// A breastfeed's start, end and minutes per side describe the same thing, so editing one moves the rest.
import { LONGEST_ENTRY } from '../records/kinds/care.js';
import { sideFromTimes, sideInUse } from './timers.js';

const totalOf = ({ leftMs, rightMs }) => (leftMs || 0) + (rightMs || 0);

/** Minutes typed for a feed that has only just "started" mean that it has just ended. */
const afterMinutesChange = (feed, now) => {
  const total = totalOf(feed);
  if (total === 0 || total > LONGEST_ENTRY || !Number.isFinite(feed.startAt)) return {};
  const endAt = Math.min(feed.startAt + total, now);
  return { startAt: endAt - total, endAt };
};

const afterEndChange = (feed) => {
  const length = feed.endAt - feed.startAt;
  if (!(length > 0 && length <= LONGEST_ENTRY)) return {};

  const total = totalOf(feed);
  if (total === 0) return feed.lastSide ? { [`${sideInUse(feed)}Ms`]: length } : {};
  const leftMs = Math.round((length * (feed.leftMs || 0)) / total);
  return { leftMs, rightMs: length - leftMs };
};

const afterStartChange = (feed) => {
  if (!Number.isFinite(feed.startAt)) return {};
  const total = totalOf(feed);
  if (feed.endAt != null) return total > 0 ? { endAt: feed.startAt + total } : {};
  return total === 0 && feed.sideSince != null ? { sideSince: feed.startAt } : {};
};

const FOLLOWERS = {
  leftMs: afterMinutesChange,
  rightMs: afterMinutesChange,
  startAt: afterStartChange,
  endAt: afterEndChange,
};

/** The other fields to change after `field` was edited. */
export const followFeedEdit = (feed, field, now) => FOLLOWERS[field]?.(feed, now) ?? {};

export const withSettledSide = (feed) => ({ ...feed, side: sideFromTimes(feed) ?? feed.side });
