import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/theme.js';
import AppText from './AppText.js';
import Emblem from './Emblem.js';

/** A picture, a title and a line. It takes all spare height, so what follows lies under a thumb. */
const Intro = ({ title, variant = 'title', text, children, ...emblemProps }) => (
  <View style={styles.intro}>
    <Emblem {...emblemProps} />
    <View style={styles.words}>
      <AppText role="heading" variant={variant} centred>
        {title}
      </AppText>
      <AppText tone="muted" centred>
        {text}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
  },
  words: { alignSelf: 'stretch', gap: SPACE.sm },
});

export default Intro;
