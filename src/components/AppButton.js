import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

const coloursFor = (variant, tone, palette) =>
  ({
    filled: { backgroundColor: tone.fill, color: tone.onFill },
    soft: { backgroundColor: tone.soft, color: tone.ink },
    raised: { backgroundColor: palette.card, color: tone.ink, boxShadow: palette.shadow },
    text: { color: tone.ink },
  })[variant];

/** Use `soft` on a card and `raised` on the gradient. The label wraps, so large text never clips. */
const AppButton = ({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isBusy = false,
  compact = false,
  style,
  ...tappableProps
}) => {
  const palette = usePalette();
  const { color, ...surface } = coloursFor(variant, palette.tones[tone], palette);

  return (
    <Tappable
      aria-busy={isBusy}
      style={[styles.button, compact && styles.compact, surface, style]}
      {...tappableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <AppText variant={compact ? 'label' : 'strong'} centred style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 6 },
  label: { flexShrink: 1 },
});

export default AppButton;
