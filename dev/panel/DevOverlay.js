import { useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { SPACE } from '../../src/constants/theme.js';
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
          <Text allowFontScaling={false} style={styles.letters}>
            {'D\nE\nV'}
          </Text>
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
  handle: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: 13,
    paddingVertical: SPACE.md,
    borderTopLeftRadius: SPACE.sm,
    borderBottomLeftRadius: SPACE.sm,
    backgroundColor: palette.tones.neutral.fill,
  },
  letters: {
    color: palette.text,
    fontSize: 9,
    lineHeight: 11,
    fontWeight: '700',
    textAlign: 'center',
  },
});

export default DevOverlay;
