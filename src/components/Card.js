import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import Tappable from './Tappable.js';

/** `roomy` spaces its content for a form. */
const Card = ({ roomy = false, style, ...props }) => {
  const palette = usePalette();
  const Surface = props.onPress ? Tappable : View;
  const colours = { backgroundColor: palette.card, boxShadow: palette.shadow };

  return <Surface style={[styles.card, roomy && styles.roomy, colours, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  roomy: { gap: SPACE.lg },
});

export default Card;
