import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useHandler } from '../../context/useAction.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';

const TOAST_DURATION = 6000;

/** It rises with the keyboard, which would otherwise hide why a form could not be sent. */
const Toast = ({ toast, bottom, onDismiss }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const handleUndo = useHandler(() => toast.onUndo());

  // A Snackbar is a live region, which iOS does not have.
  useAnnouncement(Platform.OS === 'ios' && toast.text);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.place, { bottom: bottom + insets.bottom }]}
    >
      <Snackbar
        visible
        duration={TOAST_DURATION}
        onDismiss={onDismiss}
        action={toast.onUndo && { label: t('common.undo'), onPress: handleUndo }}
        wrapperStyle={styles.inPlace}
        style={styles.toast}
      >
        {toast.text}
      </Snackbar>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0 },
  inPlace: { position: 'relative', paddingBottom: 0 },
  toast: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.row },
});

export default Toast;
