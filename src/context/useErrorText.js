import { useCallback } from 'react';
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
