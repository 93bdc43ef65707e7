import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { startingTimes } from '../../../rules/medicines/index.js';
import DateField from '../../components/forms/DateField.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import DoseTimesField from '../../components/medicines/DoseTimesField.js';
import Sheet from '../../components/Sheet.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const newMedicine = (childId) => ({
  childId,
  name: '',
  dose: '',
  times: startingTimes(1),
  active: true,
  startedAt: Date.now(),
  lastDate: null,
});

const InUseField = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'active' });

  return (
    <SwitchRow
      title={t('medicines.inUse')}
      detail={t('medicines.form.inUseHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

const MedicineFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, childId } = route.params;
  const [defaults] = useState(() => newMedicine(childId));
  const form = useRecordForm({ kind: 'medication', record: useRecord('medication', id), defaults });
  const { control } = form;

  return (
    <Sheet
      title={t(form.isEditing ? 'medicines.edit' : 'medicines.add')}
      footer={<FormActions form={form} />}
    >
      {form.isEditing && <InUseField control={control} />}
      <TextField
        control={control}
        name="name"
        label={t('medicines.form.name')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="dose"
        label={t('medicines.form.dose')}
        placeholder={t('medicines.form.dosePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DoseTimesField control={control} name="times" />
      <DateField
        allowsFuture
        control={control}
        name="lastDate"
        label={t('medicines.form.lastDate')}
        hint={t('medicines.form.lastDateHint')}
      />
    </Sheet>
  );
};

export default MedicineFormScreen;
