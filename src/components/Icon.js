import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';

import { useInk } from '../context/usePalette.js';

/** For start-up, so that the first screen has its icons. A failure must not keep the app from opening. */
export const loadIconFonts = () =>
  Promise.allSettled([MaterialIcons.loadFont(), MaterialCommunityIcons.loadFont()]);

/** Decoration only. The community set, which Paper needs anyway, has the bottle that Material lacks. */
const Icon = ({ name, size = 22, tone = 'text', color, style }) => {
  const ink = useInk(tone);
  const IconSet = name in MaterialIcons.glyphMap ? MaterialIcons : MaterialCommunityIcons;

  return <IconSet aria-hidden name={name} size={size} color={color ?? ink} style={style} />;
};

export default memo(Icon);
