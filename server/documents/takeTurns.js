import { finished } from 'node:stream/promises';

import pLimit from 'p-limit';

const FILES_AT_ONCE = 4;

/** A file is in memory while it travels, so this hook makes a user's further requests wait. */
export const takeTurns = () => {
  const queues = new Map();

  return ({ caller: { userId } }, reply, proceed) => {
    const queue = queues.get(userId) ?? pLimit(FILES_AT_ONCE);
    queues.set(userId, queue);

    queue(async () => {
      proceed();
      await Promise.allSettled([finished(reply.raw)]);

      const isLast = queue.activeCount + queue.pendingCount === 1;
      if (isLast) queues.delete(userId);
    });
  };
};
