import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';
import AppText from './AppText.js';

/** The question at the top of a step, and a line that explains it. */
const Intro = ({ title, text }) => (
  <View style={styles.intro}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    <AppText tone="muted">{text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
});

export default Intro;
