import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseTypedDate } from '../../../rules/time/typed.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import RoundButton from '../RoundButton.js';
import CalendarPicker from './CalendarPicker.js';
import FieldFrame from './FieldFrame.js';
import PillInput from './PillInput.js';
import { useTypedValue } from './useTypedValue.js';

/** A calendar date, typed or picked. It is written back in words, so a slip shows at once. */
const DateField = ({ control, name, label, hint, allowsFuture }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const typed = useTypedValue({
    value,
    onChange,
    read: (text) => parseTypedDate(text, today) ?? NaN,
    write: format.fullDate,
  });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <PillInput
        ref={ref}
        label={label}
        placeholder={t('forms.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
        hasError={fieldState.invalid}
        trailing={
          <RoundButton
            soft
            icon="calendar-month"
            tone="primary"
            label={t('forms.openCalendar')}
            onPress={() => setIsPicking(true)}
          />
        }
        {...typed}
      />
      {isPicking && (
        <CalendarPicker
          label={label}
          date={value}
          allowsFuture={allowsFuture}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

export default DateField;
