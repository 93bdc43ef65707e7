import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shownWindow } from '../../../rules/forecast/display.js';
import { HOUR } from '../../../rules/time/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { usePalette } from '../../context/usePalette.js';
import AppText from '../AppText.js';

const LANE = { height: 10, gap: 5, top: 8 };
const LABEL_WIDTH = 48;
const HOUR_MARKS = 4;

const Mark = ({ left, label, colour, isNow }) => (
  <View style={[styles.mark, { left }]}>
    <View style={[styles.line, isNow && styles.nowLine, { backgroundColor: colour }]} />
    <AppText variant="caption" tone={isNow ? 'text' : 'muted'} allowFontScaling={false}>
      {label}
    </AppText>
  </View>
);

/** The coming hours at a glance. The rows beneath it say the same in words. */
const RhythmStrip = ({ forecasts, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();

  const windows = forecasts.map((forecast) => ({ ...forecast, ...shownWindow(forecast, now) }));
  const reach = Math.max(...windows.map(({ end }) => end)) - now;
  const step = Math.max(1, Math.ceil(reach / HOUR / HOUR_MARKS)) * HOUR;
  const span = [now - step / 2, now + (HOUR_MARKS + 0.5) * step];
  const position = scaleLinear(span, [0, 100]).clamp(true);
  const firstHour = Math.ceil((now + 0.6 * step) / HOUR) * HOUR;

  return (
    <View aria-hidden style={[styles.strip, { backgroundColor: palette.inset }]}>
      {range(firstHour, span[1] - step / 3, step).map((hour) => (
        <Mark
          key={hour}
          left={`${position(hour)}%`}
          label={format.time(hour)}
          colour={palette.line}
        />
      ))}
      {windows.map(({ kind, tone, start, end }) => (
        <View
          key={kind}
          style={[
            styles.window,
            {
              left: `${position(start)}%`,
              width: `${position(end) - position(start)}%`,
              backgroundColor: palette.tones[tone].ink,
            },
          ]}
        />
      ))}
      <Mark isNow left={`${position(now)}%`} label={t('forecast.now')} colour={palette.text} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    gap: LANE.gap,
    paddingTop: LANE.top + SPACE.xs,
    paddingBottom: 30,
    borderRadius: RADIUS.row,
  },
  window: { height: LANE.height, borderRadius: RADIUS.pill, opacity: 0.85 },
  mark: {
    position: 'absolute',
    top: LANE.top,
    bottom: 6,
    alignItems: 'center',
    gap: 3,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  line: { flex: 1, width: 1 },
  nowLine: { width: 2, borderRadius: 1 },
});

export default RhythmStrip;
