// iOS holds 64 notifications for an app, and drops the rest.
import { createQueue } from '../queue.js';

const MOST_SCHEDULED = 60;

// A reminder's id settles its target, so only its time and words can change.
const fingerprint = ({ id, date, text }) => `${id} ${Number(date)} ${text}`;

/**
 * Keeps the phone's scheduled notifications equal to the wanted ones, touching only those that
 * differ. The function that it gives takes `{id, date, text, target}[]`, soonest first.
 */
export const createReconciler = ({ notifications, onError, now = () => Date.now() }) => {
  const inTurn = createQueue();
  let wanted = [];
  let applied = null;

  /** One failure must not cost the other reminders. The next run tries it again. */
  const attempt = async (step) => {
    try {
      await step();
    } catch (error) {
      applied = null;
      onError(error);
    }
  };

  const apply = async () => {
    const startedAt = now();
    const upcoming = wanted.filter(({ date }) => date > startedAt).slice(0, MOST_SCHEDULED);
    // Android may deliver late, so one that is due and still wanted is left to arrive.
    const allowed = [...wanted.filter(({ date }) => date <= startedAt), ...upcoming];

    const outcome = allowed.map(fingerprint).join('\n');
    if (outcome === applied) return;
    applied = outcome;

    const scheduled = await notifications.scheduled();
    const allowedPrints = new Set(allowed.map(fingerprint));
    const scheduledPrints = new Set(scheduled.map(fingerprint));
    const stale = scheduled.filter((reminder) => !allowedPrints.has(fingerprint(reminder)));
    const missing = upcoming.filter((reminder) => !scheduledPrints.has(fingerprint(reminder)));

    for (const { id } of stale) await attempt(() => notifications.cancel(id));
    for (const { id, date, text, target } of missing) {
      await attempt(() => notifications.schedule(id, date, text, target));
    }
  };

  return (reminders) => {
    wanted = reminders;
    return inTurn(() => attempt(apply));
  };
};
