import { CardStyleInterpolators, TransitionPresets } from '@react-navigation/stack';
import { Animated, StyleSheet } from 'react-native';

import { usePalette } from '../context/usePalette.js';

const Scrim = ({ style }) => (
  <Animated.View
    style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }, style]}
  />
);

/** A sheet rises over the same scrim as a picker or a question. */
export const SHEET_OPTIONS = {
  ...TransitionPresets.BottomSheetAndroid,
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardOverlay: (overlayProps) => <Scrim {...overlayProps} />,
  cardStyleInterpolator: (transition) => ({
    ...CardStyleInterpolators.forBottomSheetAndroid(transition),
    overlayStyle: { opacity: transition.current.progress },
  }),
};
