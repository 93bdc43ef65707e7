// A running timer is a breastfeed or a sleep with no end. These functions give the fields to save.
import { HOUR, MINUTE, SECOND } from '../time/index.js';

export const TIMER_LIMITS = { breast: 3 * HOUR, sleep: 16 * HOUR };

const LONGEST_WRONG_TAP = 30 * SECOND;
const SHORTEST_REAL_FEED = 2 * MINUTE;

export const otherSide = (side) => (side === 'left' ? 'right' : 'left');

/** Running, or forgotten. */
export const isOpenTimer = (event) =>
  event.type in TIMER_LIMITS && event.endAt == null && !event.importId;

const limitOf = (event) => event.startAt + TIMER_LIMITS[event.type];

export const isRunning = (event, now) => isOpenTimer(event) && now < limitOf(event);

/**
 * A forgotten timer counts as ended at its limit. That is worked out and not stored, or a phone
 * that was offline would overwrite the true end that the other parent logged.
 */
export const hasAutoStopped = (event, now) => isOpenTimer(event) && now >= limitOf(event);

export const isPaused = (feed) => feed.sideSince == null && (feed.leftMs ?? feed.rightMs) != null;

/** Where an entry ends, or has got to by `now`. */
export const endOf = (event, now) => {
  if (!isOpenTimer(event)) return event.endAt ?? event.startAt;
  return Math.max(event.startAt, Math.min(now, limitOf(event)));
};

export const sideInUse = (feed) => feed.lastSide ?? (feed.side === 'right' ? 'right' : 'left');

export const sideTimesOf = (feed, now) => {
  const times = { leftMs: feed.leftMs ?? 0, rightMs: feed.rightMs ?? 0 };
  if (isOpenTimer(feed) && !isPaused(feed)) {
    const stretch = endOf(feed, now) - (feed.sideSince ?? feed.startAt);
    times[`${sideInUse(feed)}Ms`] += Math.max(0, stretch);
  }
  return times;
};

/** Time at the breast, without pauses. */
export const breastTimeOf = (feed, now) => {
  const { leftMs, rightMs } = sideTimesOf(feed, now);
  return isOpenTimer(feed) ? leftMs + rightMs : leftMs + rightMs || endOf(feed, now) - feed.startAt;
};

/** What a timer's stopwatch shows. */
export const timedLengthOf = (event, now) =>
  event.type === 'breast' ? breastTimeOf(event, now) : endOf(event, now) - event.startAt;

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

/** A few seconds on one side of a real feed were a wrong tap, and belong to the other. */
const withoutWrongTap = ({ leftMs, rightMs }) => {
  const total = leftMs + rightMs;
  if (Math.min(leftMs, rightMs) >= LONGEST_WRONG_TAP || total < SHORTEST_REAL_FEED) {
    return { leftMs, rightMs };
  }
  return leftMs > rightMs ? { leftMs: total, rightMs: 0 } : { leftMs: 0, rightMs: total };
};

export const stopTimer = (event, now) => {
  // The parent who started it may have a clock that runs ahead of this one.
  const endAt = Math.max(endOf(event, now), event.startAt + SECOND);
  if (event.type === 'sleep') return { endAt };

  const times = withoutWrongTap(sideTimesOf(event, now));
  return { ...times, sideSince: null, endAt, side: sideFromTimes(times) ?? sideInUse(event) };
};

const isSameSleep = (a, b) => a.type === 'sleep' && b.type === 'sleep' && a.childId === b.childId;

/** The timers to show, oldest first. A sleep that both parents started shows once. */
export const runningTimers = (events, now) =>
  events
    .filter((event) => isRunning(event, now))
    .filter(
      (timer, index, timers) =>
        !timers.slice(0, index).some((earlier) => isSameSleep(earlier, timer)),
    );

/** A child who is awake is awake on every timer. */
export const timersEndingWith = (timer, events, now) => [
  timer,
  ...events.filter(
    (other) => other.id !== timer.id && isSameSleep(other, timer) && isRunning(other, now),
  ),
];

/** The entry as it counts at `now`: a forgotten timer has its end. */
export const asCounted = (event, now) =>
  hasAutoStopped(event, now) ? { ...event, ...stopTimer(event, now) } : event;

/** An imported bottle may have an end that no form shows. That moves along with its start. */
export const withLengthKept = (edited, previous) => {
  if (edited.type in TIMER_LIMITS || previous?.endAt == null) return edited;
  return { ...edited, endAt: edited.startAt + (previous.endAt - previous.startAt) };
};
