import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import Interruption from './Interruption.js';

const LockScreen = ({ onUnlocked }) => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { dismissAll } = useFeedback();

  const handleUnlock = useHandler(async () => {
    // Taking the lock off a phone needs its passcode, so 'unavailable' lets no stranger in.
    if ((await biometrics.authenticate(t('settings.lock.prompt'))) !== 'refused') onUnlocked();
  });

  const handleLocked = useEffectEvent(() => {
    Keyboard.dismiss();
    dismissAll();
    handleUnlock();
  });

  useEffect(() => handleLocked(), []);

  return <Interruption reason="lock" onContinue={handleUnlock} />;
};

export default LockScreen;
