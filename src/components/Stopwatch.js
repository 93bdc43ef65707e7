import { StyleSheet } from 'react-native';

import { SECOND } from '../../rules/time/index.js';
import { useClockReading } from '../context/useClock.js';
import { formatStopwatch } from '../utils/format.js';
import AppText from './AppText.js';

/** Running digits, and the only thing that redraws each second. */
const Stopwatch = ({ elapsedAt, style, ...textProps }) => {
  const digits = useClockReading(SECOND, (now) => formatStopwatch(elapsedAt(now)));

  return (
    <AppText role="timer" style={[styles.digits, style]} {...textProps}>
      {digits}
    </AppText>
  );
};

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});

export default Stopwatch;
