import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS } from '../../src/constants/theme.js';
import DevPanel from './DevPanel.js';
import { usePhoneState } from './hooks.js';
import { palette } from './look.js';
import NotificationBanner from './NotificationBanner.js';

const DevOverlay = ({ services, onRestart }) => {
  const { hasPanel, deliveredNotifications } = usePhoneState();
  const [isOpen, setIsOpen] = useState(false);
  const newest = deliveredNotifications.at(-1);

  const handleRestart = () => {
    setIsOpen(false);
    onRestart();
  };

  return (
    <>
      {hasPanel && (
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          style={styles.handle}
          onPress={() => setIsOpen(true)}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
      {newest && <NotificationBanner notification={newest} />}
      {isOpen && (
        <DevPanel services={services} onRestart={handleRestart} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Narrower than the screens' margin, so it covers no control.
  handle: { position: 'absolute', top: '38%', right: 0, width: 14, height: 72, padding: 4 },
  grip: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.border, opacity: 0.7 },
});

export default DevOverlay;
