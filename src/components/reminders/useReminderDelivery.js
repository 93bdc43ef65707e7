import { usePreference } from '../../context/PreferencesContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useObservable } from '../../context/useObservable.js';
import { reminderServiceFor } from '../../services/reminders/index.js';

export const useReminderService = () => reminderServiceFor(useServices());

/**
 * How reminders reach the parent on this phone. When 'off' or 'denied', they show in the app.
 *
 * @returns {'off' | 'unknown' | 'unasked' | 'granted' | 'denied'}
 */
export const useReminderDelivery = () => {
  const { permission } = useObservable(useReminderService().state);
  const [isOff] = usePreference('remindersOff');
  const [wasRefused] = usePreference('remindersRefused');

  if (isOff) return 'off';
  // Android would let us ask again after a first no, but one no is enough.
  if (permission === 'undetermined') return wasRefused ? 'denied' : 'unasked';
  return permission ?? 'unknown';
};
