import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../constants/theme.js';

const SMALLEST_WIDTH = 320;
const NARROW_BELOW = 360;
const SHORT_BELOW = 700;

/** How much room there is for text, so that large text makes any phone a small one. */
export const useScreenSize = () => {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < NARROW_BELOW,
    isShort: height / fontScale < SHORT_BELOW,
    // Bars are full on the smallest phone, so their labels can only grow as the phone widens.
    compactFontScale: Math.min(Math.max(1, width / SMALLEST_WIDTH), COMPACT_FONT_SCALE),
  };
};
