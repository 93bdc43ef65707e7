import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { describeTotals } from '../../utils/describeEntry.js';
import AppText from '../AppText.js';

const DayHeading = ({ day }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText variant="heading">{format.day(day.date)}</AppText>
      <AppText variant="detail" tone="muted">
        {describeTotals(day, { t, format })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});

export default DayHeading;
