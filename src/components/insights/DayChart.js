import { range } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { MINUTES_PER_DAY, WEEK_DAYS } from '../../../rules/time/index.js';
import { CARE_LOOK } from '../../constants/careTypes.js';
import { useFormat } from '../../context/FormatContext.js';
import { usePalette } from '../../context/usePalette.js';
import { formatClock } from '../../utils/format.js';
import ChartFrame from '../charts/ChartFrame.js';
import ChartLabel from '../charts/ChartLabel.js';

const HEIGHT = 380;
const PLOT = { left: 38, top: 8, bottom: HEIGHT - 24 };
const TICKS = range(0, MINUTES_PER_DAY + 1, 180);
const FEED_MARK_HEIGHT = 3;

const y = scaleLinear([0, MINUTES_PER_DAY], [PLOT.top, PLOT.bottom]);

const Column = ({ bands, marks, x, width }) => {
  const palette = usePalette();
  const inkOf = (type) => palette.tones[CARE_LOOK[type].tone].ink;
  const across = { x, width, rx: Math.min(4, width / 3) };

  const drawMark = ({ type, at }, index) =>
    type === 'nappy' ? (
      <Circle
        key={index}
        cx={x + width / 2}
        cy={y(at)}
        r={Math.min(3.5, width / 3.5)}
        fill={inkOf(type)}
      />
    ) : (
      <Rect
        key={index}
        {...across}
        y={y(at) - FEED_MARK_HEIGHT / 2}
        height={FEED_MARK_HEIGHT}
        rx={FEED_MARK_HEIGHT / 2}
        fill={inkOf(type)}
      />
    );

  return (
    <G>
      <Rect {...across} y={PLOT.top} height={PLOT.bottom - PLOT.top} fill={palette.inset} />
      {bands.map(({ from, to }, index) => (
        <Rect
          key={index}
          {...across}
          y={y(from)}
          height={Math.max(1, y(to) - y(from))}
          fill={inkOf('sleep')}
          opacity={0.45}
        />
      ))}
      {marks.map(drawMark)}
    </G>
  );
};

/** Twenty-four hours from top to bottom, with a column for each day. */
const DayChart = ({ columns, summary }) => {
  const format = useFormat();
  const palette = usePalette();
  const dates = columns.map(({ date }) => date);
  const isOneWeek = dates.length <= WEEK_DAYS;
  const labelled = isOneWeek
    ? dates
    : dates.filter((_, index) => index % Math.round(dates.length / 5) === 1);

  const draw = (width) => {
    const x = scaleBand(dates, [PLOT.left, width]).paddingInner(0.2);
    return (
      <>
        {TICKS.map((minutes) => (
          <G key={minutes}>
            <Line x1={PLOT.left} x2={width} y1={y(minutes)} y2={y(minutes)} stroke={palette.line} />
            <ChartLabel x={PLOT.left - 6} y={y(minutes) + 4} textAnchor="end" fontSize={11}>
              {formatClock(minutes)}
            </ChartLabel>
          </G>
        ))}
        {columns.map(({ date, bands, marks }) => (
          <Column key={date} bands={bands} marks={marks} x={x(date)} width={x.bandwidth()} />
        ))}
        {labelled.map((date) => (
          <ChartLabel
            key={date}
            x={Math.min(x(date) + x.bandwidth() / 2, width - 18)}
            y={HEIGHT - 5}
            fontSize={11}
          >
            {isOneWeek ? format.weekday(date) : format.dayAndMonth(date)}
          </ChartLabel>
        ))}
      </>
    );
  };

  return (
    <ChartFrame height={HEIGHT} summary={summary}>
      {draw}
    </ChartFrame>
  );
};

export default DayChart;
