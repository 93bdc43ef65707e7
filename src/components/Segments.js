import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../constants/theme.js';
import { usePalette } from '../context/usePalette.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

const INSET = 2;

/** Switches between views of one thing. `options` are `{ value, label, tone? }`; many of them scroll. */
const Segments = ({ label, options, value, onChange, raised = false }) => {
  const palette = usePalette();

  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.track, { backgroundColor: raised ? palette.card : palette.inset }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        const { fill, onFill } = palette.tones[option.tone ?? 'primary'];
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            style={[styles.segment, isActive && { backgroundColor: fill }]}
            hitSlop={INSET}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="label" tone="muted" style={isActive && { color: onFill }}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS.pill },
  content: { flexGrow: 1, padding: INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET - 2 * INSET,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});

export default Segments;
