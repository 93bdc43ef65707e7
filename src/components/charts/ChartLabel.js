import { Platform } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { useInk } from '../../context/usePalette.js';

const FONT_FAMILY = Platform.select({ web: '-apple-system, Segoe UI, Roboto, sans-serif' });

const ChartLabel = ({ tone = 'muted', ...textProps }) => (
  <SvgText
    fill={useInk(tone)}
    fontFamily={FONT_FAMILY}
    fontSize={12}
    textAnchor="middle"
    {...textProps}
  />
);

export default ChartLabel;
