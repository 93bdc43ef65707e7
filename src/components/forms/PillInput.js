import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACE, TOUCH_TARGET, TYPE } from '../../constants/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

// On a phone, `rows` would set the greatest height, and a long note could never grow.
const leastHeightOf = (rows = 1) => TOUCH_TARGET + (rows - 1) * TYPE.detail.lineHeight;

/** The app's text input, without a form around it. */
const PillInput = ({
  label,
  icon,
  unit,
  trailing,
  rows,
  hasError,
  onBlur,
  style,
  ...inputProps
}) => {
  const { palette, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingColour = hasError ? palette.tones.danger.ink : palette.line;
  const borderColor = isFocused ? palette.tones.primary.ink : restingColour;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Row gap="sm" style={[styles.pill, { backgroundColor: palette.field, borderColor }, style]}>
      {icon && <Icon name={icon} tone="muted" size={20} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // This also gives the number pads of iOS, which have no return key, a way to close.
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        rows={Platform.OS === 'web' ? rows : undefined}
        style={[styles.input, { minHeight: leastHeightOf(rows), color: palette.text }]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {unit && (
        <AppText tone="muted" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { paddingLeft: SPACE.lg, borderWidth: 1.5, borderRadius: 26 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 160,
    paddingVertical: 13,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    fontSize: TYPE.body.fontSize,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingRight: SPACE.lg },
});

export default PillInput;
