import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext.js';
import { describeDates } from '../../utils/describeAppointment.js';
import { joinDetails, joinSentences } from '../../utils/format.js';
import Notice from '../Notice.js';

/** What the schedule says about an appointment. */
const ItemFacts = ({ appointment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, item, status, lastDate, movedBy } = appointment;
  const isOpen = ['upcoming', 'due', 'earlier'].includes(status);

  const text = joinSentences(
    item.about && t(`schedules.${kind}.about`, { about: item.about }),
    item.hint,
    isOpen && movedBy === 'afterLastDose' && t('schedules.movedAfterLastDose'),
    isOpen && lastDate && t('schedules.lastDate', { date: format.date(lastDate) }),
  );

  return (
    <Notice
      icon="event"
      title={joinDetails(item.when, describeDates(appointment, { t, format }))}
      text={text}
    />
  );
};

export default ItemFacts;
