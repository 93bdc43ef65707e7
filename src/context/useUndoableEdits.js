import { useMemo } from 'react';

import { useFeedback } from './FeedbackContext.js';
import { useServices } from './ServicesContext.js';
import { useStore } from './useRecords.js';

/** Saving and deleting as the user feels them: a tap of haptics, and a toast that offers undo. */
export const useUndoableEdits = () => {
  const store = useStore();
  const { toast } = useFeedback();
  const { haptics } = useServices();

  return useMemo(
    () => ({
      createId: store.createId,

      save: async (kind, fields, toastText) => {
        const previous = store.find(kind, fields.id);
        const record = await store.save(kind, fields);
        haptics.success();
        toast(toastText, {
          onUndo: () => (previous ? store.restore(previous) : store.remove(record)),
        });
        return record;
      },

      remove: async (record, toastText) => {
        const removed = await store.remove(record);
        haptics.tap();
        toast(toastText, { onUndo: () => store.restore({ ...removed, deleted: false }) });
      },
    }),
    [store, toast, haptics],
  );
};
