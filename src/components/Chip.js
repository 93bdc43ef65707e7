import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** One of several choices if `selected` is given, and otherwise a small button. */
const Chip = ({ label, icon, selected, tone = 'primary', style, ...tappableProps }) => {
  const palette = usePalette();
  const { fill, onFill } = palette.tones[tone];
  const color = selected ? onFill : palette.text;
  const surface = selected
    ? { backgroundColor: fill, borderColor: fill }
    : { backgroundColor: palette.card, borderColor: palette.line };
  const choiceProps = selected !== undefined && { role: 'radio', 'aria-checked': selected };

  return (
    <Tappable style={[styles.chip, surface, style]} {...choiceProps} {...tappableProps}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="label" centred style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

export default Chip;
