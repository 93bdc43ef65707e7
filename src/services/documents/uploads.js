import { createObservable } from '../observable.js';
import { createQueue } from '../queue.js';

// Sending the same file again cannot change these answers. A proxy's 413 carries no code of ours.
const refusalIn = ({ code, status }) => {
  if (code === 'documentsFull' || code === 'documentType') return code;
  return status === 413 ? 'documentTooLarge' : null;
};

/** The upload queue is every document that has no `remoteId` and whose file is on this phone. */
export const createUploads = ({ store, api, files, copies, isOpen }) => {
  const refusals = createObservable({});
  const inTurn = createQueue();

  const upload = async ({ id }) => {
    const record = store.find('document', id);
    const file = record && (await copies.find(record));
    // The client outlives this household, and would send the file to the next one.
    if (!file || !isOpen()) return;

    const remoteId = await api.upload(record, await files.formPart(file));
    await store.annotate(record, { remoteId });
  };

  const uploadEach = async () => {
    const pending = store
      .list({ kind: 'document' })
      .filter(({ id, remoteId }) => !remoteId && !refusals.get()[id]);
    let needsRetry = false;

    for (const record of pending) {
      try {
        await upload(record);
      } catch (error) {
        const refusal = refusalIn(error);
        if (refusal) refusals.update({ [record.id]: refusal });
        else needsRetry = true;
      }
    }
    return { needsRetry };
  };

  return {
    /** Why the server turned a file away, as an error code by document id. */
    refusals,
    forgetRefusal: ({ id }) => refusals.update({ [id]: null }),

    /** Has any phone that holds the file upload it again, as after a restore of the server. */
    recall: (record) => store.annotate(record, { remoteId: null }),

    uploadPending: () => inTurn(uploadEach),
  };
};
