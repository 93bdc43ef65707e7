import { memo, useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  clockMinutesAt,
  dateAt,
  HOUR,
  instantAt,
  nearestInstantAt,
} from '../../../rules/time/index.js';
import { parseTypedClock } from '../../../rules/time/typed.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import Chip from '../Chip.js';
import Row from '../Row.js';
import CalendarPicker from './CalendarPicker.js';
import FieldFrame from './FieldFrame.js';
import MinutesAgoChips from './MinutesAgoChips.js';
import PillInput from './PillInput.js';
import { useTypedValue } from './useTypedValue.js';

// A typed end is looked for around this long after its start, so 05:30 can follow 21:00.
const MIDDLE_OF_A_LONG_ENTRY = 8 * HOUR;

/**
 * An instant, as a day and a time. Left alone it keeps its exact value, even in a repeated hour.
 * An end is given its start as `after`.
 */
const MomentField = ({ control, name, label, hint, placeholder, after, withShortcuts = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [mountedAt] = useState(Date.now);
  const [pickedDate, setPickedDate] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const opening = formState.defaultValues[name] ?? mountedAt;
  const near = Number.isFinite(after) ? after + MIDDLE_OF_A_LONG_ENTRY : opening;
  const shown = [value, after, opening].find(Number.isFinite);
  const date = pickedDate ?? dateAt(shown, timeZone);

  // Until a day is picked, the typed time settles the day too.
  const readTime = (text) => {
    const minutes = parseTypedClock(text);
    if (minutes === null) return NaN;
    if (pickedDate) return instantAt(pickedDate, minutes, timeZone);
    return nearestInstantAt(minutes, { near, now: Date.now(), timeZone });
  };

  const typed = useTypedValue({ value, onChange, read: readTime, write: format.time });

  const handlePickDate = (picked) => {
    setPickedDate(picked);
    onChange(instantAt(picked, clockMinutesAt(shown, timeZone), timeZone));
  };

  const handleShortcut = useCallback(
    (instant) => {
      setPickedDate(null);
      onChange(instant);
    },
    [onChange],
  );

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Row gap="sm">
        <Chip
          icon="calendar-month"
          label={format.day(date)}
          aria-label={t('forms.dayOf', { label, day: format.day(date) })}
          style={styles.half}
          onPress={() => setIsPicking(true)}
        />
        <PillInput
          ref={ref}
          icon="schedule"
          label={label}
          placeholder={placeholder ?? t('forms.timePlaceholder')}
          inputMode="decimal"
          selectTextOnFocus
          hasError={fieldState.invalid}
          style={styles.half}
          {...typed}
        />
      </Row>
      {withShortcuts && <MinutesAgoChips onPick={handleShortcut} />}
      {isPicking && (
        <CalendarPicker
          label={label}
          date={date}
          onPick={handlePickDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: 'stretch' },
});

export default memo(MomentField);
