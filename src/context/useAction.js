import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './FeedbackContext.js';

/** Gives a function from any error to a sentence for the user. */
export const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error.code}`, 'errors.unexpected']), [t]);
};

export const useShowError = () => {
  const errorText = useErrorText();
  const { toast } = useFeedback();
  return useCallback((error) => toast(errorText(error)), [toast, errorText]);
};

/** Wraps what a button does: taps while it runs are ignored, and a failure is shown. */
export const useQuickAction = (action) => {
  const showError = useShowError();
  const isRunning = useRef(false);

  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
    }
  };
};

/**
 * As `useQuickAction`, for work that may take long enough to show. It costs two renders a tap.
 *
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
export const useAction = (action) => {
  const [isBusy, setIsBusy] = useState(false);

  const run = useQuickAction(async (...args) => {
    setIsBusy(true);
    try {
      await action(...args);
    } finally {
      setIsBusy(false);
    }
  });

  return [run, isBusy];
};
