import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../context/usePalette.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import { useZoom } from './useZoom.js';

/** A page to pinch, drag and double-tap. The buttons do the same for one hand. */
const ZoomableImage = ({ uri, label }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { style, gesture, zoomIn, zoomOut, handleLayout } = useZoom();

  return (
    <View style={[styles.frame, { backgroundColor: palette.card }]} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, style]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode it at the frame's size, and blur it when zoomed.
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="sm" style={styles.buttons}>
        <RoundButton icon="zoom-out" label={t('documents.zoomOut')} onPress={zoomOut} />
        <RoundButton icon="zoom-in" label={t('documents.zoomIn')} onPress={zoomIn} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  fill: { flex: 1 },
  buttons: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
});

export default ZoomableImage;
