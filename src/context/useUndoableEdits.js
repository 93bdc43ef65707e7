import { useMemo } from 'react';

import { useFeedback } from './FeedbackContext.js';
import { useServices } from './ServicesContext.js';
import { useStore } from './useRecords.js';

/** Saving and deleting as the user feels them: a tap of haptics, and a toast that offers undo. */
export const useUndoableEdits = () => {
  const store = useStore();
  const { toast } = useFeedback();
  const { haptics } = useServices();

  return useMemo(() => {
    const saveMany = async (kind, fieldsList, toastText) => {
      const previous = fieldsList.map(({ id }) => store.find(kind, id));
      const records = await store.saveMany(kind, fieldsList);
      const undo = (record, at) =>
        previous[at] ? store.restore(previous[at]) : store.remove(record);
      haptics.success();
      toast(toastText, { onUndo: () => Promise.all(records.map(undo)) });
      return records;
    };

    return {
      createId: store.createId,
      saveMany,
      save: async (kind, fields, toastText) => (await saveMany(kind, [fields], toastText))[0],

      remove: async (record, toastText) => {
        const removed = await store.remove(record);
        haptics.tap();
        toast(toastText, { onUndo: () => store.restore({ ...removed, deleted: false }) });
      },
    };
  }, [store, toast, haptics]);
};
