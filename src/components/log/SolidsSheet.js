import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { foodsNotIn, foodsTried, parseFoods } from '../../../rules/care/index.js';
import { useDeferredRecords } from '../../context/useRecords.js';
import Chip from '../Chip.js';
import FieldFrame from '../forms/FieldFrame.js';
import PillInput from '../forms/PillInput.js';
import { useTypedValue } from '../forms/useTypedValue.js';
import Row from '../Row.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const MOST_SUGGESTIONS = 6;

const listed = (foods) => foods.join(', ');

const FoodsField = ({ control, tried }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'foods' });
  const { value, onChange } = field;
  const typed = useTypedValue({ value, onChange, read: parseFoods, write: listed });
  const foods = value ?? [];
  const firstTries = foodsNotIn(foods, tried);
  const suggestions = foodsNotIn(tried, foods).slice(0, MOST_SUGGESTIONS);
  const hint =
    firstTries.length > 0 ? t('log.firstTry', { foods: listed(firstTries) }) : t('log.foodsHint');

  return (
    <FieldFrame label={t('log.foods')} hint={hint} error={fieldState.error}>
      <PillInput label={t('log.foods')} hasError={fieldState.invalid} {...typed} />
      {suggestions.length > 0 && (
        <Row gap="sm" wrap>
          {suggestions.map((food) => (
            <Chip key={food} icon="add" label={food} onPress={() => onChange([...foods, food])} />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
};

const SolidsSheet = (entry) => {
  const earlier = useDeferredRecords('careEvent', {
    childId: entry.child.id,
    to: entry.event?.startAt,
  });
  const tried = useMemo(() => foodsTried(earlier), [earlier]);
  const form = useEntryForm({
    ...entry,
    defaults: { foods: null },
    toFields: (values) => ({ ...values, firstTries: foodsNotIn(values.foods ?? [], tried) }),
  });

  return (
    <EntrySheet form={form}>
      <FoodsField control={form.control} tried={tried} />
    </EntrySheet>
  );
};

export default SolidsSheet;
