import { useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useTone } from '../context/usePalette.js';
import { useScreenSize } from '../context/useScreenSize.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const PRESSED_SCALE = 0.94;

/** A colour tile that springs when pressed. Tiles in a Row share its width and height. */
const Tile = ({ icon, label, detail, tone = 'primary', soft = false, compact, ...props }) => {
  const colours = useTone(tone);
  const { compactFontScale } = useScreenSize();
  const [scale] = useState(() => new Animated.Value(1));
  const color = soft ? colours.ink : colours.onFill;
  const surface = { backgroundColor: soft ? colours.soft : colours.fill, transform: [{ scale }] };
  const textProps = {
    centred: true,
    style: { color },
    maxFontSizeMultiplier: compact ? compactFontScale : undefined,
  };

  const springTo = (toValue) =>
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();

  return (
    <Pressable
      role="button"
      style={styles.target}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      {...props}
    >
      <Animated.View style={[styles.tile, compact && styles.compact, surface]}>
        <Icon name={icon} color={color} size={compact ? 26 : 32} />
        <AppText variant={compact ? 'label' : 'strong'} {...textProps}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" {...textProps}>
            {detail}
          </AppText>
        )}
      </Animated.View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, alignSelf: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 108,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  compact: { gap: 2, minHeight: 68, paddingHorizontal: 0, paddingVertical: SPACE.sm },
});

export default Tile;
