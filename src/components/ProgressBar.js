import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTone } from '../context/usePalette.js';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ progress, label, tone = 'primary', height = 6 }) => {
  const { ink } = useTone(tone);
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height }}
    >
      <View style={[styles.bar, styles.track, { backgroundColor: ink }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  track: { width: '100%', opacity: 0.16 },
});

export default ProgressBar;
