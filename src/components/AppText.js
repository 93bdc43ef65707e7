import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TYPE } from '../constants/theme.js';
import { useInk } from '../context/usePalette.js';

const AppText = ({ variant = 'body', tone = 'text', centred = false, style, ...textProps }) => {
  const color = useInk(tone);

  return (
    <Text style={[TYPE[variant], { color }, centred && styles.centred, style]} {...textProps} />
  );
};

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});

export default memo(AppText);
