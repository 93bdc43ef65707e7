import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './FeedbackContext.js';

export const PreferencesContext = createContext(null);

/** Like `useState`, for a choice that this phone remembers. */
export const usePreference = (name) => {
  const preferences = useContext(PreferencesContext);
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get()[name]);

  const setValue = useCallback(
    (next) => preferences.change({ [name]: next }).catch(() => toast(t('errors.choiceNotSaved'))),
    [preferences, name, toast, t],
  );

  return [value, setValue];
};
