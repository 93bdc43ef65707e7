import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import SwitchRow from '../SwitchRow.js';
import { useReminderDelivery, useReminderService } from './useReminderDelivery.js';

const NotificationsRow = () => {
  const { t } = useTranslation();
  const { links } = useServices();
  const { confirm } = useFeedback();
  const service = useReminderService();
  const delivery = useReminderDelivery();
  const [, setIsOff] = usePreference('remindersOff');

  const offerPhoneSettings = async () => {
    const isWanted = await confirm({
      title: t('reminders.blocked.title'),
      message: t('reminders.blocked.message'),
      confirmLabel: t('reminders.blocked.open'),
    });
    if (isWanted) await links.openSettings();
  };

  const handleChange = useHandler(async (isOn) => {
    await setIsOff(!isOn);
    if (isOn && (await service.requestPermission()) !== 'granted') await offerPhoneSettings();
  });

  return (
    <SwitchRow
      icon="notifications"
      tone="amber"
      title={t('reminders.notifications')}
      detail={t('reminders.delivery', { context: delivery })}
      value={delivery !== 'off' && delivery !== 'denied'}
      onChange={handleChange}
    />
  );
};

export default NotificationsRow;
