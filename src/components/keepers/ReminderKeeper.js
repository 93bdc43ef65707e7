import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../../context/PhoneContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useReminderDelivery, useReminderService } from '../reminders/useReminderDelivery.js';
import { useNotificationTaps } from '../reminders/useReminderTaps.js';
import { useWantedReminders } from '../reminders/useWantedReminders.js';

const usePermissionPrompt = (shouldAsk) => {
  const service = useReminderService();
  const isForeground = useIsForeground();
  const [, setWasRefused] = usePreference('remindersRefused');

  // The permission can be changed in the phone's settings while the app is behind them.
  useEffect(() => {
    if (isForeground) service.checkPermission();
  }, [service, isForeground]);

  useEffect(() => {
    if (shouldAsk) {
      service.requestPermission().then((answer) => setWasRefused(answer !== 'granted'));
    }
  }, [service, shouldAsk, setWasRefused]);
};

/** Keeps the phone's notifications in step with the records, and follows a tap on one. */
const ReminderKeeper = () => {
  const { t } = useTranslation();
  const service = useReminderService();
  const delivery = useReminderDelivery();
  const reminders = useWantedReminders();

  usePermissionPrompt(delivery === 'unasked' && reminders.length > 0);
  useNotificationTaps();

  useEffect(() => {
    if (delivery === 'unknown') return;

    const toNotification = ({ id, at, text, target }) => ({
      id,
      date: new Date(at),
      text: t(text.key, text.values),
      target,
    });
    service.reconcile(delivery === 'granted' ? reminders.map(toNotification) : []);
  }, [service, delivery, reminders, t]);

  return null;
};

export default ReminderKeeper;
