import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';

const Row = ({ gap = 'md', wrap = false, spread = false, style, ...viewProps }) => (
  <View
    style={[styles.row, { gap: SPACE[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export default Row;
