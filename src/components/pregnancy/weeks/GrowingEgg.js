import { Circle, G, Path, Svg } from 'react-native-svg';

import { PREGNANCY_DAYS } from '../../../../rules/children/index.js';
import { usePalette } from '../../../context/usePalette.js';

const SIZE = 104;

// Drawn around the point where it rests, so that it grows upwards out of the nest.
const EGG = 'M0 0C-19 0-30-13-30-30C-30-52-16-76 0-76C16-76 30-52 30-30C30-13 19 0 0 0Z';
const SPECKLES = [
  [-12, -48, 2.4],
  [9, -58, 1.8],
  [15, -36, 2.8],
  [-3, -30, 1.8],
  [-17, -24, 2],
  [6, -16, 2.2],
];
const NEST = 'M-44-12Q0 12 44-12Q38 18 0 18Q-38 18-44-12Z';
const TWIGS = 'M-48-15Q0 13 48-15M-41-2Q-14 13 20 7M-22 14Q16 18 42-3';

/** A wren's egg that fills its outline as the weeks go by. */
const GrowingEgg = ({ week }) => {
  const { tones, border } = usePalette();
  const scale = Math.min(1, 0.08 + (0.92 * week * 7) / PREGNANCY_DAYS);

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-52 -81 104 104">
      <Path
        d={EGG}
        fill="none"
        stroke={border}
        strokeDasharray="1 5"
        strokeLinecap="round"
        strokeWidth={1.5}
      />
      <G transform={`scale(${scale})`}>
        <Path d={EGG} fill={tones.breast.soft} stroke={tones.breast.ink} strokeWidth={2 / scale} />
        {SPECKLES.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={tones.breast.ink} opacity={0.45} />
        ))}
      </G>
      <Path d={NEST} fill={tones.amber.soft} />
      <Path d={NEST} fill={tones.amber.ink} opacity={0.22} />
      <Path d={TWIGS} fill="none" stroke={tones.amber.ink} strokeLinecap="round" strokeWidth={2} />
    </Svg>
  );
};

export default GrowingEgg;
