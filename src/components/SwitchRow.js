import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import ListRow from './ListRow.js';

/** The whole row is the switch, since a thumb misses the toggle alone. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const { tones, inset, border, card } = usePalette();
  const track = value
    ? { backgroundColor: tones.primary.ink, borderColor: tones.primary.ink, alignItems: 'flex-end' }
    : { backgroundColor: inset, borderColor: border };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? card : border }]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});

export default SwitchRow;
