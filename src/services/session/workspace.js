import { openRecordStore } from '../store/index.js';
import { createSyncEngine } from '../sync/syncEngine.js';

/** A user's record store for one household, with the engine that syncs it. */
export const openWorkspace = async ({ client, onRevision, onRemoved, ...storeParts }) => {
  const { userId, householdId } = storeParts;
  const store = await openRecordStore(storeParts);

  const send = async (request, options) => {
    try {
      const reply = await client.post('/sync', { ...request, householdId }, options);
      onRevision(reply.revision);
      return reply;
    } catch (error) {
      if (error.code === 'notAMember') onRemoved();
      throw error;
    }
  };

  const sync = createSyncEngine({ store, send });

  return {
    store,
    sync,
    belongsTo: (owner) => owner.userId === userId && owner.householdId === householdId,
    close: () => {
      sync.stop();
      return store.close();
    },
  };
};
