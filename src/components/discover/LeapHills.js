import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { leapWindowOn } from '../../../rules/development/index.js';
import { addDays, addMonths, daysBetween, monthsBetween } from '../../../rules/time/index.js';
import { useToday } from '../../context/useClock.js';
import { usePalette, useTone } from '../../context/usePalette.js';
import { leaps } from '../../data/leaps/index.js';
import { describeMonth } from '../../utils/describeDevelopment.js';
import ChartFrame from '../charts/ChartFrame.js';
import ChartLabel from '../charts/ChartLabel.js';
import WrenMark from '../WrenMark.js';
import { hillPath, landHeightOn } from './hills.js';
import { LEAP_TONE } from './look.js';

const HEIGHT = 128;
const GROUND = 98;
const LABEL_LINE = GROUND + 22;
const WREN_SIZE = 40;
const TODAY_WIDTH = 50;
const MONTH_WIDTH = 34;
const HILL_OPACITY = { past: 0.14, current: 1, ahead: 0.3 };

const Hill = ({ leap, status, x }) => {
  const { ink, fill, onFill } = useTone(LEAP_TONE);
  const { text } = usePalette();
  const isCurrent = status === 'current';

  return (
    <G>
      <Path
        d={hillPath(leap, x, GROUND)}
        fill={isCurrent ? fill : ink}
        opacity={HILL_OPACITY[status]}
      />
      <ChartLabel
        x={x((leap.startDay + leap.endDay) / 2)}
        y={GROUND - 7}
        fill={isCurrent ? onFill : text}
        fontWeight="700"
      >
        {leap.number}
      </ChartLabel>
    </G>
  );
};

const MonthMarks = ({ dueDate, x, todayX }) => {
  const { border } = usePalette();
  const [from, to] = x.domain().map((day) => addDays(dueDate, day));
  const [, width] = x.range();
  const monthStart = `${from.slice(0, 7)}-01`;

  const hasRoom = (at) =>
    Math.abs(at - todayX) > (TODAY_WIDTH + MONTH_WIDTH) / 2 &&
    Math.min(at, width - at) > MONTH_WIDTH / 2;

  return range(monthsBetween(monthStart, to)).map((index) => {
    const date = addMonths(monthStart, index + 1);
    const at = x(daysBetween(dueDate, date));
    return (
      <G key={date}>
        <Line x1={at} x2={at} y1={GROUND} y2={GROUND + 6} stroke={border} />
        {hasRoom(at) && (
          <ChartLabel x={at} y={LABEL_LINE}>
            {describeMonth(date)}
          </ChartLabel>
        )}
      </G>
    );
  });
};

const TodayMark = ({ at }) => {
  const { t } = useTranslation();
  const { ink, soft } = useTone(LEAP_TONE);
  const { card } = usePalette();

  return (
    <G>
      <Line x1={0} x2={at} y1={GROUND} y2={GROUND} stroke={ink} strokeWidth={2} />
      <Circle cx={at} cy={GROUND} r={4} fill={card} stroke={ink} strokeWidth={2} />
      <Rect
        x={at - TODAY_WIDTH / 2}
        y={GROUND + 8}
        width={TODAY_WIDTH}
        height={20}
        rx={10}
        fill={soft}
      />
      <ChartLabel x={at} y={LABEL_LINE} tone={LEAP_TONE} fontWeight="700">
        {t('time.today')}
      </ChartLabel>
    </G>
  );
};

/** The leap windows between two days after the due date, with the wren standing on today. */
const LeapHills = ({ child, fromDay, toDay, summary }) => {
  const today = useToday();
  const { line } = usePalette();
  const day = daysBetween(child.dueDate, today);
  const showsToday = day >= fromDay && day <= toDay;
  const wrenPlace = {
    left: `${(100 * (day - fromDay)) / (toDay - fromDay)}%`,
    top: GROUND - landHeightOn(leaps, day),
  };

  const draw = (width) => {
    const x = scaleLinear([fromDay, toDay], [0, width]);
    return (
      <>
        {leaps.map((leap) => (
          <Hill
            key={leap.number}
            leap={leap}
            status={leapWindowOn(child, today, leap).status}
            x={x}
          />
        ))}
        <Line x1={0} x2={width} y1={GROUND} y2={GROUND} stroke={line} strokeWidth={2} />
        <MonthMarks dueDate={child.dueDate} x={x} todayX={x(day)} />
        {showsToday && <TodayMark at={x(day)} />}
      </>
    );
  };

  return (
    <View>
      <ChartFrame height={HEIGHT} summary={summary}>
        {draw}
      </ChartFrame>
      {showsToday && (
        <View aria-hidden style={[styles.wren, wrenPlace]}>
          <WrenMark size={WREN_SIZE} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  wren: { position: 'absolute', marginLeft: -WREN_SIZE / 2, marginTop: 4 - WREN_SIZE },
});

export default LeapHills;
