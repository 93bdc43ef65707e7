import { range } from 'd3-array';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { startingTimes } from '../../../rules/medicines/index.js';
import { MOST_DAILY_DOSES } from '../../../rules/records/kinds/medicines.js';
import { parseTypedClock } from '../../../rules/time/typed.js';
import { formatClock } from '../../utils/format.js';
import Choices from '../Choices.js';
import FieldFrame from '../forms/FieldFrame.js';
import PillInput from '../forms/PillInput.js';
import { useTypedValue } from '../forms/useTypedValue.js';
import Row from '../Row.js';

const readClock = (text) => parseTypedClock(text) ?? NaN;

const TimeInput = ({ value, onChange, ...inputProps }) => {
  const { t } = useTranslation();
  const typed = useTypedValue({ value, onChange, read: readClock, write: formatClock });

  return (
    <PillInput
      icon="schedule"
      placeholder={t('forms.timePlaceholder')}
      inputMode="decimal"
      selectTextOnFocus
      style={styles.time}
      {...inputProps}
      {...typed}
    />
  );
};

/** How many doses a day, and the time of each. */
const DoseTimesField = ({ control, name }) => {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const { value: times, onChange } = field;
  const openingTimes = formState.defaultValues[name];

  const counts = [...range(1, MOST_DAILY_DOSES + 1), 0].map((count) => ({
    value: count,
    label: t('medicines.form.count', { count }),
  }));

  const handleCount = (count) => {
    if (count === times.length) return;
    onChange(count === openingTimes.length ? openingTimes : startingTimes(count));
  };

  const handleTime = (changed, typed) =>
    onChange(times.map((time, index) => (index === changed ? typed : time)));

  const isUnusable = (time, index) => time === null || times.indexOf(time) !== index;

  return (
    <>
      <FieldFrame label={t('medicines.form.howOften')}>
        <Choices
          label={t('medicines.form.howOften')}
          options={counts}
          value={times.length}
          onChange={handleCount}
        />
      </FieldFrame>
      <FieldFrame
        label={times.length > 0 && t('medicines.form.times', { count: times.length })}
        hint={t('medicines.form.timesHint', { count: times.length })}
        error={fieldState.error}
      >
        {times.length > 0 && (
          <Row gap="sm" wrap>
            {times.map((time, index) => (
              <TimeInput
                key={index}
                label={t('medicines.form.timeOf', { position: index + 1, count: times.length })}
                value={time}
                hasError={fieldState.invalid && isUnusable(time, index)}
                onChange={(typed) => handleTime(index, typed)}
              />
            ))}
          </Row>
        )}
      </FieldFrame>
    </>
  );
};

const styles = StyleSheet.create({
  time: { flexBasis: '40%', flexGrow: 1 },
});

export default DoseTimesField;
