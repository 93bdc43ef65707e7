import { Pressable, StyleSheet, Text, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../src/constants/theme.js';
import { palette } from './look.js';

export const Label = ({ type = 'body', muted = false, style, ...props }) => (
  <Text style={[TYPE[type], { color: muted ? palette.muted : palette.text }, style]} {...props} />
);

export const Group = ({ title, children }) => (
  <View style={styles.group}>
    <Label type="label" muted role="heading">
      {title}
    </Label>
    <View style={styles.card}>{children}</View>
  </View>
);

export const Line = ({ title, detail, children }) => (
  <View style={styles.line}>
    <View style={styles.lineText}>
      {title ? (
        <Label type="label" selectable={!children}>
          {title}
        </Label>
      ) : null}
      {detail ? (
        <Label type="detail" muted selectable={!children}>
          {detail}
        </Label>
      ) : null}
    </View>
    {children}
  </View>
);

export const Lines = ({ title, lines, emptyText }) => (
  <Group title={title}>
    {lines.length === 0 && <Line detail={emptyText} />}
    {lines.map((line, index) => (
      <Line key={index} {...line} />
    ))}
  </Group>
);

/** `options` maps each value to its label. */
export const Segments = ({ name, options, value, onChange }) => (
  <View role="radiogroup" aria-label={name} style={styles.segments}>
    {Object.entries(options).map(([option, label]) => (
      <Pressable
        key={option}
        role="radio"
        aria-checked={option === value}
        style={[styles.segment, option === value && styles.chosen]}
        onPress={() => onChange(option)}
      >
        <Label type="label" muted={option !== value}>
          {label}
        </Label>
      </Pressable>
    ))}
  </View>
);

export const Action = ({ label, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.action, pressed && styles.chosen]}
    {...props}
  >
    <Label type="label" style={styles.actionLabel}>
      {label}
    </Label>
  </Pressable>
);

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  card: { backgroundColor: palette.card, borderRadius: RADIUS.card, paddingVertical: SPACE.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  lineText: { flex: 1 },
  segments: { flexDirection: 'row', borderRadius: RADIUS.row, backgroundColor: palette.line },
  segment: { flexGrow: 1, alignItems: 'center', padding: SPACE.md, borderRadius: RADIUS.row },
  chosen: { backgroundColor: palette.tones.primary.fill },
  action: {
    padding: SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: palette.tones.primary.soft,
  },
  actionLabel: { color: palette.tones.primary.ink },
});
