import { range } from 'd3-array';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';

import { usePalette } from '../../context/usePalette.js';
import { JOURNEY_TONE } from './look.js';

const NEEDLE_ANGLE = 38;

const Compass = ({ size }) => {
  const { card, tones } = usePalette();
  const { ink, soft, fill } = tones[JOURNEY_TONE];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Circle r={32} fill={fill} />
      <Circle r={27.5} fill={card} />
      <Circle r={18} fill={soft} />
      {range(0, 360, 30).map((angle) => (
        <Line
          key={angle}
          y1={-25}
          y2={angle % 90 === 0 ? -20.5 : -23}
          stroke={ink}
          strokeWidth={angle % 90 === 0 ? 2 : 1}
          strokeLinecap="round"
          transform={`rotate(${angle})`}
        />
      ))}
      <G transform={`rotate(${NEEDLE_ANGLE})`}>
        <Path d="M0 -21 L6.5 0 H-6.5 Z" fill={tones.breast.ink} />
        <Path d="M0 21 L6.5 0 H-6.5 Z" fill={ink} />
      </G>
      <Circle r={2.8} fill={card} />
    </Svg>
  );
};

export default Compass;
