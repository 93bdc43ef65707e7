import { POLL_INTERVAL } from '../../../rules/sync/limits.js';
import { MINUTE, SECOND } from '../../../rules/time/index.js';
import { createObservable } from '../observable.js';

const LONGEST_REST = 5 * MINUTE;

// Lets a new entry be drawn before its upload is set up.
const UPLOAD_DELAY_MS = 100;

const restAfter = (failures, { retryAfter = 0 }) => {
  const doubling = Math.min(2 ** (failures - 1) * SECOND, POLL_INTERVAL);
  return Math.max(doubling, Math.min(retryAfter, LONGEST_REST));
};

const pause = (duration, signal) =>
  new Promise((resolve) => {
    if (duration <= 0 || signal.aborted) return resolve();
    const timer = setTimeout(resolve, duration);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });

/**
 * Keeps a record store in step with the server, one request at a time.
 *
 * @param {object} parts
 * @param {(request: object, options: {signal?: AbortSignal}) => Promise<object>} parts.send
 */
export const createSyncEngine = ({ store, send }) => {
  const state = createObservable({
    isFailing: false,
    hasCaughtUp: store.hasCaughtUp(),
    // The share of a download of several pages that has arrived, or null.
    progress: null,
  });
  let isActive = false;
  let loop = null;
  let idling = new AbortController();
  let received = 0;
  let failures = 0;

  const exchange = async ({ wait = false, signal } = {}) => {
    const { request, applyReply } = store.prepareSync();
    const reply = await send({ ...request, wait }, { signal });
    await applyReply(reply);
    // Stored months leave memory, so a long download holds only a page at a time.
    await store.flush();

    received = reply.more ? received + reply.records.length : 0;
    state.update({
      isFailing: false,
      hasCaughtUp: store.hasCaughtUp(),
      progress: reply.more ? received / (received + reply.remaining) : null,
    });
    return { isIdle: request.changes.length === 0 && reply.cursor === request.cursor, reply };
  };

  /** Makes one request, and tells how long to rest before the next. */
  const takeTurn = async ({ mayWait, signal }) => {
    const wait = mayWait && failures === 0 && store.pendingCount() === 0;
    const startedAt = Date.now();
    try {
      // Only a held poll is cut short: an upload always gets its answer.
      const { isIdle } = await exchange(wait ? { wait, signal } : {});
      failures = 0;
      return wait && isIdle ? POLL_INTERVAL - Math.abs(Date.now() - startedAt) : 0;
    } catch (error) {
      if (wait && signal.aborted) return 0;
      failures += 1;
      state.update({ isFailing: true });
      return restAfter(failures, error);
    }
  };

  const run = async () => {
    for (let turn = 0; isActive; turn += 1) {
      idling = new AbortController();
      const rest = await takeTurn({ mayWait: turn > 0, signal: idling.signal });
      await pause(rest, idling.signal);
    }
    loop = null;
  };

  const wake = () => idling.abort();

  store.subscribeToQueue(() => setTimeout(wake, UPLOAD_DELAY_MS));

  return {
    state,
    wake,

    /** One request and its reply, for callers that drive the engine themselves. */
    exchange,

    start: () => {
      isActive = true;
      wake();
      loop ??= run();
    },

    /** Resolves once no request is under way. */
    stop: async () => {
      isActive = false;
      wake();
      await loop;
    },
  };
};
