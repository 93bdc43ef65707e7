import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate } from '../../../rules/time/index.js';
import { useToday } from '../../context/useClock.js';
import PickerDialog from '../PickerDialog.js';

registerTranslation('en-GB', enGB);

const CalendarPicker = ({ label, date, allowsFuture = false, onPick, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();

  const handleChange = ({ date: picked }) => {
    onClose();
    onPick(fromLocalDate(picked));
  };

  return (
    <PickerDialog title={label} onClose={onClose}>
      <View style={styles.month}>
        <Calendar
          mode="single"
          locale={t('common.locale')}
          startWeekOnMonday
          startYear={2000}
          endYear={2099}
          date={date ? toLocalDate(date) : undefined}
          validRange={{ endDate: allowsFuture ? undefined : toLocalDate(today) }}
          onChange={handleChange}
        />
      </View>
    </PickerDialog>
  );
};

const styles = StyleSheet.create({
  month: { height: 470, flexShrink: 1 },
});

export default CalendarPicker;
