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

/**
 * Wraps what a button does: taps while it runs are ignored, and a failure is shown.
 *
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
export const useAction = (action) => {
  const showError = useShowError();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return [run, isBusy];
};
