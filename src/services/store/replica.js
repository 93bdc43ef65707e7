import { sum } from 'd3-array';

import { isSameVersion, supersedes } from '../../../rules/records/index.js';
import { MOST_CHANGES_PER_SYNC } from '../../../rules/sync/limits.js';
import { planErasure } from './erasure.js';
import { possibleShardNames } from './shardNames.js';

// At up to 3 bytes a character, a request stays under the megabyte that proxies commonly allow.
const MOST_CHARACTERS_PER_SYNC = 300_000;

/** When an account is deleted, the server sends its entries again: the same versions, unsigned. */
const hasLostAuthor = (record, current) =>
  isSameVersion(record, current) && current.authorId && !record.authorId;

const firstBatch = (shards) => {
  const batch = [];
  let length = 0;

  for (const { records, pending } of shards) {
    for (const id of pending) {
      if (batch.length === MOST_CHANGES_PER_SYNC || length > MOST_CHARACTERS_PER_SYNC) return batch;
      batch.push(records.get(id));
      length += JSON.stringify(records.get(id)).length;
    }
  }
  return batch;
};

/** The record store as sync sees it: what to send, and what to do with the reply. */
export const createReplica = ({ shelf, ledger }) => {
  /** A change leaves the queue by id and version, so an edit made during the request stays in. */
  const settle = (change, problem) => {
    const current = ledger.current(change);
    const isQueued = ledger.shardHolding(change)?.pending.has(change.id);
    if (isQueued && isSameVersion(current, change)) ledger.put(current, { problem });
  };

  const receive = (record) => {
    const current = ledger.current(record);
    const isNews = !current || supersedes(record, current) || hasLostAuthor(record, current);
    if (isNews) ledger.put(record);
    else settle(record);
  };

  const queueAgain = (name) =>
    shelf.get(name).records.forEach((record) => ledger.put(record, { isPending: true }));

  const applyReply = (sent, asked, reply) => {
    // A new epoch means that the server was restored from a backup and may lack what we hold.
    const toQueueAgain = reply.epoch === asked.epoch ? [] : shelf.namesFor({});
    const erasure = planErasure(reply.records, { shelf, ledger });
    const names = [
      ...toQueueAgain,
      ...erasure.shardNames,
      ...reply.records.flatMap(possibleShardNames),
    ];
    const problemWith = ({ kind, id }) =>
      reply.rejected.find((problem) => problem.id === id && problem.kind === kind);

    return ledger.withShards(names, () => {
      // After a rewind, this reply's cursor would skip what we need. Asking again does no harm.
      if (shelf.getPosition() !== asked) return;

      toQueueAgain.forEach(queueAgain);
      sent.forEach((change) => settle(change, problemWith(change)));
      reply.records.forEach(receive);
      erasure.run();
      shelf.setPosition({
        epoch: reply.epoch,
        cursor: reply.cursor,
        hasCaughtUp: asked.hasCaughtUp || !reply.more,
      });
    });
  };

  return {
    /** The body of the next request, and the function that takes its reply. */
    prepareSync: () => {
      const changes = firstBatch(shelf.loadedShards());
      const asked = shelf.getPosition();
      return {
        request: { epoch: asked.epoch, cursor: asked.cursor, changes },
        applyReply: (reply) => applyReply(changes, asked, reply),
      };
    },

    hasCaughtUp: () => shelf.getPosition().hasCaughtUp,
    pendingCount: () => sum(shelf.loadedShards(), (shard) => shard.pending.size),
    rejectedCount: () => sum(shelf.loadedShards(), (shard) => shard.rejected.size),

    rejections: () =>
      shelf.loadedShards().flatMap((shard) =>
        [...shard.rejected.values()].map((problem) => ({
          problem,
          record: shard.records.get(problem.id),
        })),
      ),

    /** Gives up a refused change. Pulling from the start brings back the server's version, if any. */
    discard: (record) =>
      ledger.withShards([], () => {
        if (!ledger.shardHolding(record)?.rejected.has(record.id)) return;
        ledger.drop(record);
        shelf.rewind();
      }),
  };
};
