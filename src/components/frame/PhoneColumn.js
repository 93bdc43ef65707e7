import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../constants/theme.js';
import { usePalette } from '../../context/usePalette.js';

/** Keeps the app at a phone's width on anything wider. */
const PhoneColumn = ({ children }) => {
  const palette = usePalette();

  return (
    <View style={[styles.surround, { backgroundColor: palette.gradient[1] }]}>
      <View style={[styles.column, { boxShadow: palette.shadow }]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
});

export default PhoneColumn;
