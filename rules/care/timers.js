// A running timer is a breastfeed or a sleep with no end. These functions give the fields to save.
import { HOUR, SECOND } from '../time/index.js';

export const TIMER_LIMITS = { breast: 3 * HOUR, sleep: 16 * HOUR };

export const otherSide = (side) => (side === 'left' ? 'right' : 'left');

const isOpen = (event) => event.type in TIMER_LIMITS && event.endAt == null && !event.importId;

const limitOf = (event) => event.startAt + TIMER_LIMITS[event.type];

export const isRunning = (event, now) => isOpen(event) && now < limitOf(event);

/**
 * A forgotten timer counts as ended at its limit. That is worked out and not stored, or a phone
 * that was offline would overwrite the true end that the other parent logged.
 */
export const hasAutoStopped = (event, now) => isOpen(event) && now >= limitOf(event);

export const isPaused = (feed) => feed.sideSince == null && (feed.leftMs ?? feed.rightMs) != null;

/** Where an entry ends, or has got to by `now`. */
export const endOf = (event, now) => {
  if (!isOpen(event)) return event.endAt ?? event.startAt;
  return Math.max(event.startAt, Math.min(now, limitOf(event)));
};

export const sideInUse = (feed) => feed.lastSide ?? (feed.side === 'right' ? 'right' : 'left');

export const sideTimesOf = (feed, now) => {
  const times = { leftMs: feed.leftMs ?? 0, rightMs: feed.rightMs ?? 0 };
  if (isOpen(feed) && !isPaused(feed)) {
    const stretch = endOf(feed, now) - (feed.sideSince ?? feed.startAt);
    times[`${sideInUse(feed)}Ms`] += Math.max(0, stretch);
  }
  return times;
};

/** Time at the breast, without pauses. */
export const breastTimeOf = (feed, now) => {
  const { leftMs, rightMs } = sideTimesOf(feed, now);
  return isOpen(feed) ? leftMs + rightMs : leftMs + rightMs || endOf(feed, now) - feed.startAt;
};

export const sideFromTimes = ({ leftMs, rightMs }) => {
  if (leftMs > 0) return rightMs > 0 ? 'both' : 'left';
  return rightMs > 0 ? 'right' : null;
};

export const startFeed = (side, startAt) => ({ startAt, side, lastSide: side, sideSince: startAt });

export const pauseFeed = (feed, now) => ({ ...sideTimesOf(feed, now), sideSince: null });

export const resumeFeed = (feed, now) => ({ ...sideTimesOf(feed, now), sideSince: now });

export const switchSide = (feed, now) => ({
  ...resumeFeed(feed, now),
  lastSide: otherSide(sideInUse(feed)),
});

export const stopTimer = (event, now) => {
  // The parent who started it may have a clock that runs ahead of this one.
  const endAt = Math.max(endOf(event, now), event.startAt + SECOND);
  if (event.type === 'sleep') return { endAt };

  const paused = pauseFeed(event, now);
  return { ...paused, endAt, side: sideFromTimes(paused) ?? sideInUse(event) };
};

/** The entry as it counts at `now`: a forgotten timer has its end. */
export const asCounted = (event, now) =>
  hasAutoStopped(event, now) ? { ...event, ...stopTimer(event, now) } : event;

/** An imported bottle may have an end that no form shows. That moves along with its start. */
export const withLengthKept = (edited, previous) => {
  if (edited.type in TIMER_LIMITS || previous?.endAt == null) return edited;
  return { ...edited, endAt: edited.startAt + (previous.endAt - previous.startAt) };
};
