import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import { useScreenSize } from '../context/useScreenSize.js';
import Icon from './Icon.js';
import WrenMark from './WrenMark.js';

const SIZES = { small: 112, large: 200 };

const RINGS = [
  { share: 1, opacity: 0.3 },
  { share: 0.84, opacity: 0.45 },
  { share: 0.68, opacity: 1 },
];

/** A screen's picture: an icon in a halo with the wren beside it, or the wren alone. */
const Emblem = ({ icon, tone = 'primary', small = false }) => {
  const { card } = usePalette();
  const { isShort } = useScreenSize();
  const size = SIZES[small || isShort ? 'small' : 'large'];

  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      {RINGS.map(({ share, opacity }) => (
        <View
          key={share}
          style={[styles.ring, { width: size * share, opacity, backgroundColor: card }]}
        />
      ))}
      {icon && <Icon name={icon} tone={tone} size={size * 0.34} />}
      <View style={icon && styles.beside}>
        <WrenMark size={size * (icon ? 0.38 : 0.56)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.pill },
  beside: { position: 'absolute', bottom: 0, left: 0 },
});

export default Emblem;
