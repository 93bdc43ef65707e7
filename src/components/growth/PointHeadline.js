import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTone } from '../../context/usePalette.js';
import { describeAmount, describePointAge, describeStanding } from '../../utils/describeGrowth.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import { CHILD_TONE } from './look.js';

const PointHeadline = ({ child, indicator, point }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { soft } = useTone(CHILD_TONE);
  const standing = describeStanding(point, { t });

  return (
    <Row accessible role="status" spread wrap gap="sm">
      <View style={styles.figure}>
        <AppText variant="display">{describeAmount(indicator, point.value, { format })}</AppText>
        <AppText variant="detail" tone="muted">
          {joinDetails(format.date(point.date), describePointAge(point, child, { t, format }))}
        </AppText>
      </View>
      {standing && (
        <View style={[styles.standing, { backgroundColor: soft }]}>
          <AppText variant={point.percentile === null ? 'label' : 'heading'} tone={CHILD_TONE}>
            {standing}
          </AppText>
        </View>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  standing: { paddingHorizontal: SPACE.md, paddingVertical: 6, borderRadius: RADIUS.pill },
});

export default PointHeadline;
