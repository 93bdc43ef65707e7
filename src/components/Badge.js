import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import { useTone } from '../context/usePalette.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

const Badge = ({ label, icon, tone = 'neutral', style }) => {
  const { soft } = useTone(tone);

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: soft }, style]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { fontWeight: '600' },
});

export default Badge;
