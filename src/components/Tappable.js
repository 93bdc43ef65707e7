import { Platform, Pressable, StyleSheet } from 'react-native';

// VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A Pressable that is a button to screen readers and shows when it is pressed. */
const Tappable = ({ role = 'button', style, disabled, ...pressableProps }) => (
  <Pressable
    role={role === 'tab' ? TAB_ROLE : role}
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
