import { max } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { G, Rect } from 'react-native-svg';

import { usePalette } from '../../context/usePalette.js';
import ChartFrame from './ChartFrame.js';
import ChartLabel from './ChartLabel.js';

const HEIGHT = 140;
const LABEL_ROOM = 20;
const EMPTY_BAR = 3;

/** `bars` are `{ key, label, value, text, isPartial? }`. */
const BarChart = ({ bars, tone, summary }) => {
  const palette = usePalette();
  const baseline = HEIGHT - LABEL_ROOM;
  const highest = max(bars, ({ value }) => value) || 1;
  const heightOf = scaleLinear([0, highest], [EMPTY_BAR, baseline - LABEL_ROOM]);

  const draw = (width) => {
    const keys = bars.map(({ key }) => key);
    const columns = scaleBand(keys, [0, width]).paddingInner(0.34).paddingOuter(0.12);

    return bars.map(({ key, label, value, text, isPartial }) => {
      const middle = columns(key) + columns.bandwidth() / 2;
      const top = baseline - heightOf(value);
      return (
        <G key={key}>
          <Rect
            x={columns(key)}
            y={top}
            width={columns.bandwidth()}
            height={heightOf(value)}
            rx={Math.min(8, heightOf(value) / 2)}
            fill={value > 0 ? palette.tones[tone].ink : palette.line}
            opacity={isPartial ? 0.45 : 0.85}
          />
          {value > 0 && (
            <ChartLabel x={middle} y={top - 6} tone="text" fontWeight="600">
              {text}
            </ChartLabel>
          )}
          <ChartLabel x={middle} y={HEIGHT - 3}>
            {label}
          </ChartLabel>
        </G>
      );
    });
  };

  return (
    <ChartFrame height={HEIGHT} summary={summary}>
      {draw}
    </ChartFrame>
  );
};

export default BarChart;
