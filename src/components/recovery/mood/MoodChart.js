import { scaleLinear, scalePoint } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';

import { MOOD_SCORES } from '../../../../rules/recovery/index.js';
import { useFormat } from '../../../context/FormatContext.js';
import { usePalette } from '../../../context/usePalette.js';
import ChartFrame from '../../charts/ChartFrame.js';
import ChartLabel from '../../charts/ChartLabel.js';
import Icon from '../../Icon.js';
import Row from '../../Row.js';
import { MOOD_ICONS } from './look.js';

const HEIGHT = 132;
const MARGIN = 8;
const LABEL_ROOM = 28;

const yOf = scaleLinear([1, 5], [HEIGHT - LABEL_ROOM, MARGIN]);

/** A day without a check-in leaves a gap in the line. */
const MoodChart = ({ days }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { ink } = palette.tones.breast;
  const checkIns = days.filter(({ score }) => score !== null);
  const summary = checkIns
    .map(({ date, score }) => `${format.day(date)}: ${t(`mood.scores.${score}`)}`)
    .join('. ');

  const draw = (width) => {
    const xOf = scalePoint(
      days.map(({ date }) => date),
      [MARGIN, width - MARGIN],
    );
    const curve = line(
      ({ date }) => xOf(date),
      ({ score }) => yOf(score),
    )
      .defined(({ score }) => score !== null)
      .curve(curveMonotoneX);

    return (
      <>
        {MOOD_SCORES.map((score) => (
          <Line
            key={score}
            x1={0}
            x2={width}
            y1={yOf(score)}
            y2={yOf(score)}
            stroke={palette.line}
          />
        ))}
        <Path d={curve(days)} fill="none" stroke={ink} strokeWidth={2.5} opacity={0.55} />
        {checkIns.map(({ date, score }) => (
          <Circle
            key={date}
            cx={xOf(date)}
            cy={yOf(score)}
            r={5.5}
            fill={ink}
            stroke={palette.card}
            strokeWidth={2}
          />
        ))}
        <ChartLabel x={0} y={HEIGHT - 4} textAnchor="start">
          {format.date(days[0].date)}
        </ChartLabel>
        <ChartLabel x={width} y={HEIGHT - 4} textAnchor="end">
          {t('time.today')}
        </ChartLabel>
      </>
    );
  };

  return (
    <Row gap="sm">
      <View style={styles.scale}>
        {[5, 3, 1].map((score) => (
          <Icon key={score} name={MOOD_ICONS[score]} tone="muted" size={2 * MARGIN} />
        ))}
      </View>
      <View style={styles.chart}>
        <ChartFrame height={HEIGHT} summary={summary}>
          {draw}
        </ChartFrame>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  scale: { alignSelf: 'flex-start', justifyContent: 'space-between', height: yOf(1) + MARGIN },
  chart: { flex: 1 },
});

export default MoodChart;
