import { usePreference } from './PreferencesContext.js';

// Whatever can be dismissed also passes by itself within days, so older ids can be forgotten.
const MOST_REMEMBERED = 100;

/** The notices that the parent has waved away on this phone. */
export const useDismissed = () => {
  const [ids = [], setIds] = usePreference('dismissedNotices');

  return {
    isDismissed: (id) => ids.includes(id),
    dismiss: (...dismissed) => setIds([...ids, ...dismissed].slice(-MOST_REMEMBERED)),
  };
};
