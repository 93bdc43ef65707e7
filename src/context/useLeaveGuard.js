import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './FeedbackContext.js';

/** Asks before unsaved input is left behind. Gives a function that lets the screen go unasked. */
export const useLeaveGuard = (hasUnsavedInput) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isAllowed = useRef(false);

  const askToDiscard = () =>
    confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isAllowed.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isAllowed.current = true;
  }, []);
};
