import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SPACE } from '../../constants/theme.js';

const MOST_ZOOM = 6;
const ZOOM_STEP = 2;

export const useZoom = () => {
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
    zoomIn: () => move({ scaleChange: ZOOM_STEP }),
    zoomOut: () => move({ scaleChange: 1 / ZOOM_STEP }),
    handleLayout: ({ nativeEvent }) => frame.set(nativeEvent.layout),
  };
};
