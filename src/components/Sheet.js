import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useCloseScreen } from '../context/useCloseScreen.js';
import { usePalette } from '../context/usePalette.js';
import EmergencyButton from './frame/EmergencyButton.js';
import Footer from './frame/Footer.js';
import Header from './frame/Header.js';
import SheetBody from './frame/SheetBody.js';
import RoundButton from './RoundButton.js';

/** The frame of a bottom sheet. Sheets are routes, so the phone's back button closes them. */
const Sheet = ({ title, footer, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const { dismissToast } = useFeedback();
  const handleClose = useCloseScreen();

  // The last entry's toast would lie over this sheet's controls.
  useEffect(() => dismissToast(), [dismissToast]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[styles.fill, { minHeight: insets.top + SPACE.lg }]}
        onPress={handleClose}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
        onAccessibilityEscape={handleClose}
      >
        <Header title={title}>
          <EmergencyButton soft />
          <RoundButton soft icon="close" label={t('common.close')} onPress={handleClose} />
        </Header>
        <SheetBody>{children}</SheetBody>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});

export default Sheet;
