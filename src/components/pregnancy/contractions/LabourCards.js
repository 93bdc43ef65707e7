import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isOngoingPregnancy } from '../../../../rules/pregnancy/index.js';
import { useChildren } from '../../../context/ChildContext.js';
import AppText from '../../AppText.js';
import ListRow from '../../ListRow.js';
import RowGroup from '../../RowGroup.js';
import Stopwatch from '../../Stopwatch.js';
import { useContractions } from './useContractions.js';

const LabourCard = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { running, lastHour, reasonToPhone } = useContractions(child);
  const current = running.at(-1);

  if (lastHour.count === 0) return null;

  return (
    <RowGroup>
      <ListRow
        icon="timer"
        tone="breast"
        title={t(current ? 'contractions.underWay' : 'contractions.title')}
        detail={t('contractions.inLastHour', { count: lastHour.count })}
        trailing={
          current && (
            <Stopwatch variant="title" tone="breast" elapsedAt={(now) => now - current.startAt} />
          )
        }
        onPress={() => navigation.navigate('Contractions', { childId: child.id })}
      >
        {reasonToPhone && (
          <AppText variant="label" tone="danger">
            {t('contractions.phoneNow')}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
};

/** Shows on Today, on both parents' phones, while contractions are being timed. */
const LabourCards = () =>
  useChildren()
    .children.filter(isOngoingPregnancy)
    .map((child) => <LabourCard key={child.id} child={child} />);

export default LabourCards;
