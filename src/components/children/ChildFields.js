import { useTranslation } from 'react-i18next';

import { SEXES } from '../../../rules/records/kinds/family.js';
import { useFormat } from '../../context/FormatContext.js';
import AmountField from '../forms/AmountField.js';
import ChoiceField from '../forms/ChoiceField.js';
import DateField from '../forms/DateField.js';
import TextField from '../forms/TextField.js';

/** What a child cannot do without: a name and birth date, or a due date. */
export const MainFields = ({ control, mode }) => {
  const { t } = useTranslation();
  const dateField = mode === 'baby' ? 'birthDate' : 'dueDate';

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('children.name', { context: mode })}
        autoCapitalize="words"
      />
      <DateField
        key={dateField}
        control={control}
        name={dateField}
        label={t(`children.${dateField}`)}
        allowsFuture={mode === 'pregnancy'}
      />
    </>
  );
};

export const DetailFields = ({ control }) => {
  const { t } = useTranslation();

  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t('children.sex')}
        hint={t('children.sexHint')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`children.sexes.${sex}`) }))}
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('children.optionalDueDate')}
        hint={t('children.dueDateHint')}
        allowsFuture
      />
    </>
  );
};

export const BirthSizeFields = ({ control }) => {
  const { t } = useTranslation();
  const { units } = useFormat();

  return (
    <>
      <AmountField
        control={control}
        name="weightG"
        label={t('children.birthWeight')}
        unit={units.weight}
      />
      <AmountField
        control={control}
        name="lengthMm"
        label={t('children.birthLength')}
        unit={units.length}
      />
    </>
  );
};
