import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { moodTrend } from '../../../../rules/recovery/index.js';
import { useFormat } from '../../../context/FormatContext.js';
import { useToday } from '../../../context/useClock.js';
import { useRecords } from '../../../context/useRecords.js';
import { joinDetails } from '../../../utils/format.js';
import { newestFirst } from '../../../utils/newestFirst.js';
import AppText from '../../AppText.js';
import Card from '../../Card.js';
import Heading from '../../Heading.js';
import ListRow from '../../ListRow.js';
import OrientationNote from '../../OrientationNote.js';
import PagedRows from '../../PagedRows.js';
import Section from '../../Section.js';
import UploadBadge from '../../UploadBadge.js';
import MoodChart from './MoodChart.js';
import MoodCheckIn from './MoodCheckIn.js';
import { MOOD_ICONS } from './look.js';
import SupportCard from './SupportCard.js';

const MoodView = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const entries = newestFirst(useRecords('moodEntry'), 'date');
  const { days, checkIns, direction, hasSeveralLowDays } = moodTrend(entries, useToday());

  const renderEntry = (entry) => (
    <ListRow
      key={entry.id}
      icon={MOOD_ICONS[entry.score]}
      tone="breast"
      title={joinDetails(format.day(entry.date), t(`mood.scores.${entry.score}`))}
      detail={entry.note}
      onPress={() => navigation.navigate('MoodEntry', { date: entry.date })}
    >
      <UploadBadge record={entry} />
    </ListRow>
  );

  return (
    <>
      <MoodCheckIn />
      {hasSeveralLowDays && <SupportCard />}
      <Card>
        <Heading>{t('mood.trend')}</Heading>
        {checkIns > 0 && <MoodChart days={days} />}
        <AppText variant="detail" tone="muted">
          {t(`mood.directions.${direction ?? 'unknown'}`)}
        </AppText>
      </Card>
      {entries.length > 0 && (
        <Section title={t('mood.history')}>
          <PagedRows items={entries} pageSize={5} renderItem={renderEntry} />
        </Section>
      )}
      <OrientationNote />
    </>
  );
};

export default MoodView;
