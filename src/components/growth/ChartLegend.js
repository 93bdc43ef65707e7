import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import { useTone } from '../../context/usePalette.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import { CHILD_TONE, WHO_TONE } from './look.js';

const Key = ({ label, tone, style }) => {
  const { ink } = useTone(tone);

  return (
    <Row gap="sm">
      <View style={[styles.swatch, { backgroundColor: ink }, style]} />
      <AppText variant="caption" tone="muted" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
};

const ChartLegend = ({ child, trend }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.legend}>
      {trend.latest && <Key label={child.name} tone={CHILD_TONE} style={styles.line} />}
      {trend.corridor && (
        <Key label={t('growth.legend.corridor')} tone={CHILD_TONE} style={styles.band} />
      )}
      {child.sex !== 'unknown' && (
        <Key label={t(`growth.legend.${child.sex}`)} tone={WHO_TONE} style={styles.band} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flex: 1 },
  swatch: { width: 16, borderRadius: RADIUS.pill },
  line: { height: 3 },
  band: { height: 9, opacity: 0.3 },
  label: { flexShrink: 1 },
});

export default ChartLegend;
