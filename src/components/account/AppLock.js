import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { MINUTE } from '../../../rules/time/index.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useIsForeground } from '../../context/PhoneContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import Backdrop from '../frame/Backdrop.js';
import Interruption from '../frame/Interruption.js';

const LOCKS_AFTER = MINUTE;

const LockScreen = ({ onUnlocked }) => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { dismissAll } = useFeedback();

  const [handleUnlock] = useAction(async () => {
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

/** Locks at launch and after a minute away. The app stays mounted, so that nothing typed is lost. */
const AppLock = ({ children }) => {
  const { biometrics } = useServices();
  const isForeground = useIsForeground();
  const [isWanted] = usePreference('biometricLock');
  const isOn = Boolean(useAccount() && isWanted);
  const [isLocked, setIsLocked] = useState(isOn);
  const leftAt = useRef(null);

  useEffect(() => {
    biometrics.hideInAppSwitcher(isOn);
  }, [biometrics, isOn]);

  useLayoutEffect(() => {
    // Turning the clock back counts as time away too.
    const timeAway = Math.abs(Date.now() - (leftAt.current ?? Date.now()));
    leftAt.current = isForeground ? null : Date.now();
    if (isOn && timeAway >= LOCKS_AFTER) setIsLocked(true);
  }, [isForeground, isOn]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={isLocked ? styles.hidden : styles.shown}
      >
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && <LockScreen onUnlocked={() => setIsLocked(false)} />}
      {/* A phone draws the app again before it says that it is back. */}
      {isOn && !isForeground && <Backdrop style={StyleSheet.absoluteFill} />}
    </>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: Platform.select({
    // iOS throws away views that are not displayed, with their scroll positions and gestures.
    ios: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});

export default AppLock;
