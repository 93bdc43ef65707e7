import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../context/useClock.js';
import { useRecentRecords, useStoreValue } from '../../context/useRecords.js';
import AppButton from '../AppButton.js';
import MessageCard from '../MessageCard.js';
import CorridorCard from './CorridorCard.js';
import ForecastCard from './ForecastCard.js';
import LatestEntries from './LatestEntries.js';

const NothingRecent = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = { kind: 'careEvent', childId: child.id };
  const hasOlder = useStoreValue((store) => !store.isLoaded(query) || store.list(query).length > 0);
  const words = hasOlder ? 'today.quiet' : 'today.empty';

  return (
    <MessageCard title={t(`${words}.title`)} text={t(`${words}.text`, { name: child.name })}>
      {!hasOlder && (
        <AppButton
          variant="text"
          label={t('today.empty.import')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </MessageCard>
  );
};

/** What happened last, what is likely next, and the day so far. `children` go before the totals. */
const BabyDay = ({ child, children }) => {
  const events = useRecentRecords('careEvent', child.id);
  const now = useNow();
  const hasEntries = events.length > 0;

  return (
    <>
      {hasEntries ? <LatestEntries events={events} now={now} /> : <NothingRecent child={child} />}
      <ForecastCard child={child} now={now} />
      {children}
      {hasEntries && <CorridorCard child={child} now={now} />}
    </>
  );
};

export default BabyDay;
