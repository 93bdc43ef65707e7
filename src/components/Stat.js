import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../context/useScreenSize.js';
import AppText from './AppText.js';

/** A figure over its label. Stats in a Row share its width. */
const Stat = ({ value, label, tone = 'text' }) => {
  const { isNarrow } = useScreenSize();

  return (
    <View accessible style={styles.stat}>
      <AppText variant={isNarrow ? 'label' : 'heading'} tone={tone} centred>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted" centred>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  stat: { flex: 1, alignSelf: 'flex-start', gap: 2 },
});

export default Stat;
