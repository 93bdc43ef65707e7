import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';

/** A figure over its label. Stats in a Row share its width, and a long one gets more. */
const Stat = ({ value, label, tone = 'text' }) => (
  <View accessible style={styles.stat}>
    <AppText variant="heading" tone={tone} centred>
      {value}
    </AppText>
    <AppText variant="caption" tone="muted" centred>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start', gap: 2 },
});

export default Stat;
