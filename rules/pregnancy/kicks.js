// No number of movements is normal, so nothing here sets a target or compares sessions.
import { HOUR } from '../time/index.js';

export const MOVEMENTS_FELT_BY_WEEK = 24;

const LEFT_OPEN_AFTER = 2 * HOUR;

const lastActiveAt = (session) => Math.max(session.startAt, session.lastKickAt ?? 0);

export const isKickSessionRunning = (session, now) =>
  session.endAt == null && now - lastActiveAt(session) < LEFT_OPEN_AFTER;

/** A session that was left open counts up to its last movement. */
export const kickSessionLength = (session, now) => {
  const openUntil = isKickSessionRunning(session, now) ? now : lastActiveAt(session);
  return Math.max(0, (session.endAt ?? openUntil) - session.startAt);
};

export const withKick = (session, now) => ({
  ...session,
  count: session.count + 1,
  lastKickAt: now,
});

export const withoutLastKick = (session) => ({ ...session, count: Math.max(0, session.count - 1) });

/** Ends after its start even when it was started on a phone whose clock runs ahead. */
export const finishKickSession = (session, now) => ({
  ...session,
  endAt: Math.max(now, session.startAt + 1),
});

/** A reason to phone. Its absence is no sign that all is well. */
export const isWorryinglyStill = (session, week) =>
  session.count === 0 && week >= MOVEMENTS_FELT_BY_WEEK;
