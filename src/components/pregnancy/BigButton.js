import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import { useScreenSize } from '../../context/useScreenSize.js';
import AppText from '../AppText.js';
import Tappable from '../Tappable.js';

/** A button to hit without looking. `children` go above the label, in the colour that it is given. */
const BigButton = ({ label, tone, onPress, children }) => {
  const { fill, onFill } = useTone(tone);
  const { isShort } = useScreenSize();
  const colour = { color: onFill };

  return (
    <Tappable
      aria-label={label}
      style={[styles.button, isShort && styles.lowButton, { backgroundColor: fill }]}
      onPress={onPress}
    >
      {children(colour)}
      <AppText variant="title" centred maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={colour}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 132,
    padding: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
  lowButton: { minHeight: 96, padding: SPACE.sm },
});

export default BigButton;
