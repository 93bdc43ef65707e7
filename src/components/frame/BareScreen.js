import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme.js';
import Backdrop from './Backdrop.js';

/** A screen that needs no navigator, for when the app itself cannot be shown. */
const BareScreen = ({ children }) => {
  const insets = useSafeAreaInsets();

  return (
    <Backdrop style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
});

export default BareScreen;
