import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { MINUTE } from '../../../rules/time/index.js';
import { useIsForeground } from '../../context/PhoneContext.js';
import { usePreference } from '../../context/PreferencesContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../context/SessionContext.js';
import Backdrop from './Backdrop.js';
import LockScreen from './LockScreen.js';

const LOCKS_AFTER = MINUTE;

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
