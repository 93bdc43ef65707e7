import { sum } from 'd3-array';

import { isSameVersion, supersedes } from '../../../rules/records/index.js';
import { MOST_CHANGES_PER_SYNC } from '../../../rules/sync/limits.js';

/** The record store as sync sees it: what to send, and what to do with the reply. */
export const createReplica = ({ shelf, ledger, onQueued }) => {
  const queued = () =>
    shelf
      .loadedShards()
      .flatMap((shard) => [...shard.pending].map((id) => ({ shard, id })))
      .slice(0, MOST_CHANGES_PER_SYNC)
      .map(({ shard, id }) => ({ shardName: shard.name, record: shard.records.get(id) }));

  /** A change leaves the queue by id and version, so an edit made during the request stays in. */
  const settle = ({ shardName, record }, problem) => {
    const shard = shelf.get(shardName);
    const current = shard.records.get(record.id);
    if (!current || !isSameVersion(current, record)) return;

    shard.pending.delete(record.id);
    if (problem) shard.rejected.set(record.id, problem);
    shelf.markChanged(shard);
  };

  const receive = (record) => {
    const shard = shelf.get(ledger.shardNameOf(record));
    const current = shard.records.get(record.id);
    if (!current || supersedes(record, current)) ledger.put(shard, record, { isPending: false });
  };

  const queueAgain = (name) => {
    const shard = shelf.get(name);
    shard.pending = new Set(shard.records.keys());
    shard.rejected.clear();
    shelf.markChanged(shard);
  };

  const applyReply = (sent, asked, reply) => {
    // A new epoch means that the server was restored from a backup and may lack what we hold.
    const isRestored = asked.epoch !== null && asked.epoch !== reply.epoch;
    const toQueueAgain = isRestored ? shelf.namesFor({}) : [];
    const problemWith = ({ kind, id }) =>
      reply.rejected.find((problem) => problem.id === id && problem.kind === kind);
    const names = [
      ...sent.map(({ shardName }) => shardName),
      ...reply.records.map(ledger.shardNameOf),
      ...toQueueAgain,
    ];

    return ledger.withShards(names, () => {
      sent.forEach((change) => settle(change, problemWith(change.record)));
      toQueueAgain.forEach(queueAgain);
      reply.records.forEach(receive);

      const wasRewound = shelf.getPosition() !== asked;
      shelf.movePosition({
        epoch: reply.epoch,
        cursor: wasRewound ? 0 : reply.cursor,
        hasCaughtUp: asked.hasCaughtUp || !reply.more,
      });
    });
  };

  return {
    /** The body of the next request, and the function that takes its reply. */
    prepareSync: () => {
      const sent = queued();
      const asked = shelf.getPosition();
      return {
        request: {
          epoch: asked.epoch,
          cursor: asked.cursor,
          changes: sent.map(({ record }) => record),
        },
        applyReply: (reply) => applyReply(sent, asked, reply),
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
    discard: async ({ kind, id }) => {
      await ledger.withShards([kind], () => {
        ledger.drop(ledger.shardHolding(kind, id), id);
        shelf.movePosition({ cursor: 0 });
      });
      onQueued();
    },
  };
};
