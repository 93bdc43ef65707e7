import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** White and raised on the gradient; `soft` tints it for use on a card. */
const RoundButton = ({ icon, label, tone = 'neutral', soft = false, ...tappableProps }) => {
  const palette = usePalette();
  const surface = soft
    ? { backgroundColor: palette.tones[tone].soft }
    : { backgroundColor: palette.card, boxShadow: palette.shadow };

  return (
    <Tappable aria-label={label} style={[styles.button, surface]} {...tappableProps}>
      <Icon name={icon} tone={tone} size={24} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
  },
});

export default RoundButton;
