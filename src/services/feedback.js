import { createObservable } from './observable.js';

/** The one toast and the one question that the app shows at a time. */
export const createFeedback = () => {
  const state = createObservable({ toast: null, question: null, footer: null });
  let toastCount = 0;

  return {
    state,

    toast: (text, { onUndo } = {}) => {
      toastCount += 1;
      state.update({ toast: { key: toastCount, text, onUndo } });
    },

    dismissToast: () => state.update({ toast: null }),

    dismissAll: () => {
      state.get().question?.answer(false);
      state.update({ toast: null });
    },

    /** Holds until the returned function is called, or another footer takes over. */
    keepToastAbove: (top) => {
      const footer = { top };
      state.update({ footer });
      return () => {
        if (state.get().footer === footer) state.update({ footer: null });
      };
    },

    /**
     * @param {{title, message, confirmLabel, cancelLabel?, isDestructive?}} question
     * @returns {Promise<boolean>}
     */
    confirm: (question) =>
      new Promise((resolve) => {
        state.get().question?.answer(false);
        const answer = (isConfirmed) => {
          state.update({ question: null });
          resolve(isConfirmed);
        };
        state.update({ question: { ...question, answer } });
      }),
  };
};
