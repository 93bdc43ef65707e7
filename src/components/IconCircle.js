import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTone } from '../context/usePalette.js';
import Icon from './Icon.js';

const IconCircle = ({ icon, tone = 'primary', size = 40 }) => {
  const { soft } = useTone(tone);

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: soft }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

export default IconCircle;
