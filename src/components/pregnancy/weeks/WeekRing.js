import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { PREGNANCY_DAYS } from '../../../../rules/children/index.js';
import { usePalette } from '../../../context/usePalette.js';

const SIZE = 132;
const CENTRE = SIZE / 2;
const WEEKS = range(PREGNANCY_DAYS / 7);

/** One stroke for each of the forty weeks, coloured once that week is complete. */
const WeekRing = ({ weeks, children }) => {
  const { tones, line } = usePalette();

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {WEEKS.map((week) => (
          <Line
            key={week}
            x1={CENTRE}
            y1={3}
            x2={CENTRE}
            y2={11}
            stroke={week < weeks ? tones.breast.ink : line}
            strokeWidth={5}
            strokeLinecap="round"
            transform={`rotate(${((week + 0.5) * 360) / WEEKS.length} ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});

export default WeekRing;
