import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import { useScreenSize } from '../context/useScreenSize.js';
import Header from './frame/Header.js';
import RoundButton from './RoundButton.js';

const MOST_OF_WINDOW = 0.8;
// A month of six weeks needs this much.
const MOST_OF_SHORT_WINDOW = 0.93;

/** Picks one value over a screen or a sheet, low enough for a thumb. */
const PickerDialog = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const share = useScreenSize().isShort ? MOST_OF_SHORT_WINDOW : MOST_OF_WINDOW;
  // Not a percentage, which on iOS would be taken of a shadow layer that Paper puts in between.
  const maxHeight = share * useWindowDimensions().height;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal visible onDismiss={onClose} style={styles.place} contentContainerStyle={styles.frame}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.card, { maxHeight, backgroundColor: palette.card }]}
        >
          <Header title={title}>
            <RoundButton soft icon="close" label={t('common.cancel')} onPress={onClose} />
          </Header>
          {children}
        </View>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', padding: SPACE.sm },
  frame: { borderRadius: RADIUS.sheet },
  card: { flexShrink: 1, paddingTop: SPACE.xs, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});

export default PickerDialog;
