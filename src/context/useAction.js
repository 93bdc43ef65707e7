import { useRef, useState } from 'react';

import { useShowError } from './useErrorText.js';

/** Wraps what a button does: taps while it runs are ignored, and a failure is shown. */
export const useHandler = (action) => {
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
 * As `useHandler`, for work that may take long enough to show. It costs two renders a tap.
 *
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
export const useAction = (action) => {
  const [isBusy, setIsBusy] = useState(false);

  const run = useHandler(async (...args) => {
    setIsBusy(true);
    try {
      await action(...args);
    } finally {
      setIsBusy(false);
    }
  });

  return [run, isBusy];
};
