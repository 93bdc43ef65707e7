import { useTranslation } from 'react-i18next';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate } from '../../../rules/time/index.js';
import { useToday } from '../../context/useClock.js';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

const CalendarPicker = ({ label, date, allowsFuture = false, onPick, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();

  const handleConfirm = ({ date: picked }) => {
    onClose();
    if (picked) onPick(fromLocalDate(picked));
  };

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      label={label}
      saveLabel={t('common.done')}
      startWeekOnMonday
      inputEnabled={false}
      allowEditing={false}
      startYear={2000}
      endYear={2099}
      date={date ? toLocalDate(date) : undefined}
      validRange={{ endDate: allowsFuture ? undefined : toLocalDate(today) }}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
};

export default CalendarPicker;
