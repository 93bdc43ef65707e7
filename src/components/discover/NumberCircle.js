import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';

const NumberCircle = ({ number, tone, solid = false, size = 40 }) => {
  const { ink, soft, fill, onFill } = useTone(tone);

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: solid ? fill : soft }]}
    >
      <AppText
        variant="strong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color: solid ? onFill : ink }}
      >
        {number}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

export default NumberCircle;
