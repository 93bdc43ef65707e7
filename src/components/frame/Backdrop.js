import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../context/usePalette.js';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const Backdrop = ({ style, children }) => (
  <LinearGradient
    colors={usePalette().gradient}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    style={[styles.backdrop, style]}
  >
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});

export default Backdrop;
