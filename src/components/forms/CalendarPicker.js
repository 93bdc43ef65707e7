import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate } from '../../../rules/time/index.js';
import { TYPE } from '../../constants/theme.js';
import { useToday } from '../../context/useClock.js';
import PickerDialog from '../PickerDialog.js';

registerTranslation('en-GB', enGB);

// The calendar writes its days in Paper's smallest text, and thins out its muted colour further.
const toCalendarTheme = ({ fonts, colors, ...theme }) => ({
  ...theme,
  colors: { ...colors, onSurfaceVariant: colors.onSurface },
  fonts: {
    ...fonts,
    bodySmall: { ...fonts.bodySmall, ...TYPE.body },
    titleSmall: { ...fonts.titleSmall, ...TYPE.strong },
  },
});

const CalendarPicker = ({ label, date, allowsFuture = false, onPick, onClose }) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();

  const handleChange = ({ date: picked }) => {
    onClose();
    onPick(fromLocalDate(picked));
  };

  return (
    <PickerDialog title={label} onClose={onClose}>
      <View style={styles.month}>
        <ThemeProvider theme={toCalendarTheme(theme)}>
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
        </ThemeProvider>
      </View>
    </PickerDialog>
  );
};

const styles = StyleSheet.create({
  month: { height: 470, flexShrink: 1 },
});

export default CalendarPicker;
