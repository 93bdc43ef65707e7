import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that is a button to screen readers and shows when it is pressed. */
const Tappable = ({ style, disabled, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

export default Tappable;
