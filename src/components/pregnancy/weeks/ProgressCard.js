import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACE } from '../../../constants/theme.js';
import { useFormat } from '../../../context/FormatContext.js';
import { pregnancyWeeks } from '../../../data/pregnancyWeeks/index.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import ListRow from '../../ListRow.js';
import Row from '../../Row.js';
import WeekRing from './WeekRing.js';

const ProgressCard = ({ child, progress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { weeks, days, daysToGo, trimester, readingWeek } = progress;
  const { title, size } = pregnancyWeeks.find(({ week }) => week === readingWeek);

  return (
    <Card style={styles.card}>
      <Row gap="lg" wrap accessible>
        <WeekRing weeks={weeks}>
          <AppText variant="display" maxFontSizeMultiplier={1}>
            {t('pregnancy.gestation', { weeks, days })}
          </AppText>
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1}>
            {t('pregnancy.weeksAndDays')}
          </AppText>
        </WeekRing>
        <View style={styles.countdown}>
          <AppText variant="label" tone="breast">
            {t(`pregnancy.trimesters.${trimester}`)}
          </AppText>
          <AppText variant="title">
            {t(daysToGo < 0 ? 'pregnancy.daysBeyond' : 'pregnancy.daysToGo', {
              count: Math.abs(daysToGo),
            })}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t('pregnancy.due', { date: format.fullDate(child.dueDate) })}
          </AppText>
        </View>
      </Row>
      <View>
        <Divider />
        <ListRow
          title={title}
          detail={t('pregnancy.weeks.size', { size })}
          onPress={() => navigation.navigate('Pregnancy', { view: 'weeks', week: null })}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingBottom: SPACE.xs },
  countdown: { flex: 1, gap: SPACE.xs, minWidth: 100 },
});

export default ProgressCard;
