import { StyleSheet } from 'react-native';

import Chip from './Chip.js';
import Row from './Row.js';

/** Chips of which one is chosen. `options` are `{ value, label, icon? }`. */
const Choices = ({ label, options, value, onChange, tone }) => (
  <Row role="radiogroup" aria-label={label} gap="sm" wrap>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        tone={tone}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.choice}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});

export default Choices;
