import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '../../../constants/theme.js';
import { useFormat } from '../../../context/FormatContext.js';
import { joinDetails } from '../../../utils/format.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Heading from '../../Heading.js';
import Icon from '../../Icon.js';
import Row from '../../Row.js';
import { useRecovery } from '../useRecovery.js';
import { useExerciseProgress } from './useExerciseProgress.js';

const ExerciseProgress = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { weeks } = useRecovery();
  const { week, daysThisWeek, daysInAll } = useExerciseProgress();

  return (
    <Card>
      <View>
        <Heading>
          {weeks === null ? t('exercises.ownPace') : t('exercises.weeksOn', { count: weeks })}
        </Heading>
        <AppText variant="detail" tone="muted">
          {joinDetails(
            t('exercises.daysThisWeek', { count: daysThisWeek }),
            daysInAll > daysThisWeek && t('exercises.daysInAll', { count: daysInAll }),
          )}
        </AppText>
      </View>
      <Row aria-hidden spread gap="xs">
        {week.map(({ date, isActive }) => (
          <View key={date} style={styles.day}>
            <Icon
              name={isActive ? 'check-circle' : 'circle'}
              tone={isActive ? 'nappy' : 'line'}
              size={32}
            />
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {format.weekday(date)}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 2 },
});

export default ExerciseProgress;
