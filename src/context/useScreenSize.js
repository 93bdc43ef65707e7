import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;
const SHORT_BELOW = 700;

/** How much room there is for text, so that large text makes any phone a small one. */
export const useScreenSize = () => {
  const { width, height, fontScale } = useWindowDimensions();

  return { isNarrow: width / fontScale < NARROW_BELOW, isShort: height / fontScale < SHORT_BELOW };
};
