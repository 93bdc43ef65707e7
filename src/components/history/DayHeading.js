import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';

const DayHeading = ({ day: { date, feeds, bottleMl, nappies, sleepMs } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText variant="heading">{format.day(date)}</AppText>
      <AppText variant="detail" tone="muted">
        {joinDetails(
          feeds && t('history.day.feeds', { count: feeds }),
          bottleMl && format.volume(bottleMl),
          nappies && t('history.day.nappies', { count: nappies }),
          sleepMs && t('history.day.sleep', { duration: format.duration(sleepMs) }),
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});

export default DayHeading;
