import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../context/usePalette.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';

const MOST_ZOOM = 6;
const ZOOM_STEP = 2;

const useZoom = () => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zooms about the frame's middle and pans, never so far that the picture leaves the frame. */
  const move = ({ scaleChange = 1, changeX = 0, changeY = 0 }) => {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * scaleChange, 1, MOST_ZOOM);
    const slackX = (frame.get().width * (scale - 1)) / 2;
    const slackY = (frame.get().height * (scale - 1)) / 2;

    view.set({
      scale,
      x: clamp((before.x * scale) / before.scale + changeX, -slackX, slackX),
      y: clamp((before.y * scale) / before.scale + changeY, -slackY, slackY),
    });
  };

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SPACE.xl)
    .onStart(() => move({ scaleChange: view.get().scale > 1 ? 1 / MOST_ZOOM : ZOOM_STEP }));

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    style,
    gesture: Gesture.Simultaneous(
      Gesture.Pinch().onChange(move),
      Gesture.Pan().onChange(move),
      doubleTap,
    ),
    zoomBy: (scaleChange) => move({ scaleChange }),
    handleLayout: ({ nativeEvent }) => frame.set(nativeEvent.layout),
  };
};

/** A page to pinch, drag and double-tap. The buttons do the same for one hand. */
const ZoomableImage = ({ uri, label }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { style, gesture, zoomBy, handleLayout } = useZoom();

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
        <RoundButton
          icon="zoom-out"
          label={t('documents.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <RoundButton
          icon="zoom-in"
          label={t('documents.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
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
