// A breastfeed's start, end and minutes per side describe the same thing, so editing one moves the rest.
import { LONGEST_ENTRY } from '../records/kinds/care.js';
import { isPaused, otherSide, sideFromTimes, sideInUse, sideTimesOf } from './timers.js';

const totalOf = ({ leftMs, rightMs }) => (leftMs || 0) + (rightMs || 0);

/** Reaches `total` by changing `side`, and the other only if that is used up or was never used. */
const withTotal = (times, total, side) => {
  const changing = sideFromTimes(times) === otherSide(side) ? otherSide(side) : side;
  const keptField = `${otherSide(changing)}Ms`;
  const kept = Math.min(times[keptField] || 0, total);
  return { [`${changing}Ms`]: total - kept, [keptField]: kept };
};

/** Minutes typed for a feed that has only just "started" mean that it has just ended. */
const afterMinutesChange = (feed, before, now) => {
  const total = totalOf(feed);
  if (total === 0 || total > LONGEST_ENTRY || !Number.isFinite(before.startAt)) {
    return { startAt: before.startAt, endAt: before.endAt };
  }

  const endAt = Math.min(before.startAt + total, now);
  return { startAt: endAt - total, endAt };
};

/** A timer that was stopped too early or too late was wrong about its last side. */
const afterEndChange = (feed, before) => {
  const length = feed.endAt - feed.startAt;
  const timed = sideTimesOf(before, feed.endAt);
  if (!(length > 0 && length <= LONGEST_ENTRY) || totalOf(timed) === 0) {
    return { leftMs: before.leftMs, rightMs: before.rightMs, sideSince: before.sideSince ?? null };
  }

  const added = before.endAt ? Math.max(0, feed.endAt - before.endAt) : 0;
  const total = Math.min(totalOf(timed) + added, length);
  return { ...withTotal(timed, total, sideInUse(feed)), sideSince: null };
};

/** A finished feed moves as a whole. A running one began sooner or later, on its first side. */
const afterStartChange = (feed, before) => {
  if (!Number.isFinite(feed.startAt)) return {};
  const total = totalOf(before);
  if (feed.endAt != null) return total > 0 ? { endAt: feed.startAt + total } : {};
  if (total === 0) return isPaused(before) ? {} : { sideSince: feed.startAt };

  const gained = before.startAt - feed.startAt || 0;
  const firstSide = isPaused(before) ? otherSide(sideInUse(before)) : sideInUse(before);
  return {
    ...withTotal(before, Math.max(0, total + gained), firstSide),
    sideSince: isPaused(before) ? null : Math.max(before.sideSince, feed.startAt),
  };
};

const FOLLOWERS = {
  leftMs: afterMinutesChange,
  rightMs: afterMinutesChange,
  startAt: afterStartChange,
  endAt: afterEndChange,
};

/**
 * The other fields to change after `field` was edited. `before` is the feed as it was until typing
 * in that field began, so that a half-typed time leaves no trace.
 */
export const followFeedEdit = (feed, { field, before, now }) =>
  FOLLOWERS[field]?.(feed, before, now) ?? {};

export const withSettledSide = (feed) => ({ ...feed, side: sideFromTimes(feed) ?? feed.side });
