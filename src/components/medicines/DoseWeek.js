import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInCourse, roundOn, slotsOf } from '../../../rules/medicines/index.js';
import { datesUpTo, WEEK_DAYS } from '../../../rules/time/index.js';
import { COMPACT_FONT_SCALE, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useToday } from '../../context/useClock.js';
import { useRecentRecords } from '../../context/useRecords.js';
import { formatClock } from '../../utils/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import { GIVEN_TONE } from './look.js';

const MARKS = {
  given: { name: 'check-circle', tone: GIVEN_TONE },
  open: { name: 'circle-outline', tone: 'border' },
  outsideCourse: { name: 'circle-small', tone: 'border' },
};

const SlotWeek = ({ medicine, slot }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();

  const days = datesUpTo(today, WEEK_DAYS).map((date) => {
    const round = roundOn(slot, date, timeZone);
    const unlogged = isInCourse(round, medicine, timeZone) ? 'open' : 'outsideCourse';
    return { date, mark: round.doses.length > 0 ? 'given' : unlogged };
  });
  const given = days.filter(({ mark }) => mark === 'given').map(({ date }) => format.weekday(date));
  const learned = { count: slot.learnedFrom, time: formatClock(slot.usualTime) };

  return (
    <View style={styles.slot}>
      <Row spread wrap gap="xs">
        <AppText variant="label">
          {t(slot.learnedFrom > 0 ? 'medicines.usually' : 'medicines.planned', learned)}
        </AppText>
        <AppText variant="detail" tone="muted">
          {t('medicines.week.learned', learned)}
        </AppText>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={t('medicines.week.summary', { count: given.length, days: given.join(', ') })}
        gap="xs"
      >
        {days.map(({ date, mark }) => (
          <View key={date} style={styles.day}>
            <Icon {...MARKS[mark]} size={26} />
            <AppText
              variant="caption"
              tone={date === today ? 'text' : 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {format.weekday(date)}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
};

/** The usual time of each daily dose, and the days of the last week on which it was logged. */
const DoseWeek = ({ medicine }) => {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const doses = useRecentRecords('medDose', medicine.childId);

  return (
    <Card>
      <Heading>{t('medicines.week.title')}</Heading>
      {slotsOf({ medicine, doses, timeZone }).map((slot) => (
        <SlotWeek key={slot.plannedTime} medicine={medicine} slot={slot} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  slot: { gap: SPACE.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});

export default DoseWeek;
