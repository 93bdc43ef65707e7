import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import SwitchRow from '../SwitchRow.js';

const LockRow = () => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { toast } = useFeedback();
  const [isOn = false, setIsOn] = usePreference('biometricLock');

  // Asking first shows that unlocking works, and stops anyone else from switching it off.
  const handleChange = useHandler(async (isWanted) => {
    const result = await biometrics.authenticate(t('settings.lock.prompt'));
    if (result === 'unavailable' && isWanted) toast(t('settings.lock.unavailable'));
    else if (result !== 'refused') await setIsOn(isWanted);
  });

  return (
    <SwitchRow
      icon="fingerprint"
      tone="sleep"
      title={t('settings.lock.title')}
      detail={t('settings.lock.detail')}
      value={isOn}
      onChange={handleChange}
    />
  );
};

export default LockRow;
