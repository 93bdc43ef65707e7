import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TAB_BAR_HEIGHT } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';

/** A screen's main actions, which toasts keep clear of. */
const Footer = ({ isAboveTabs = false, children }) => {
  const { keepToastAbove } = useFeedback();
  const [height, setHeight] = useState(0);
  const top = height + (isAboveTabs ? TAB_BAR_HEIGHT : 0);

  useFocusEffect(useCallback(() => keepToastAbove(top), [keepToastAbove, top]));

  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});

export default Footer;
