import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import { joinDetails } from '../../utils/format.js';
import Badge from '../Badge.js';
import ListRow from '../ListRow.js';
import { LEAP_TONE } from './look.js';
import NumberCircle from './NumberCircle.js';

const LeapRow = ({ leapWindow, isNearest, hasReminder }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { leap, status, startDate, easeDate } = leapWindow;
  const dates = t('discover.leaps.dates', {
    from: format.date(startDate),
    to: format.date(easeDate),
  });
  const badge = t(status === 'current' ? 'discover.leaps.now' : 'discover.leaps.next');

  return (
    <ListRow
      leading={
        <NumberCircle
          number={leap.number}
          tone={status === 'past' ? 'neutral' : LEAP_TONE}
          solid={status === 'current'}
        />
      }
      title={leap.title}
      detail={joinDetails(dates, hasReminder && t('discover.leaps.reminderOn'))}
      trailing={isNearest ? <Badge tone={LEAP_TONE} label={badge} /> : undefined}
      onPress={() => navigation.navigate('Leap', { leapNo: leap.number })}
    />
  );
};

export default LeapRow;
