import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inClockOrder, plannedTimeOf } from '../../../rules/medicines/index.js';
import Choices from '../../components/Choices.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import FormActions from '../../components/forms/FormActions.js';
import MomentField from '../../components/forms/MomentField.js';
import TextField from '../../components/forms/TextField.js';
import { doseGivenNow, useSecondDoseCheck } from '../../components/medicines/useLogDose.js';
import Sheet from '../../components/Sheet.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';
import { formatClock } from '../../utils/format.js';

/** Until the parent chooses one of the daily doses, the typed time chooses it. */
const chosenSlot = (dose, medicine, timeZone) =>
  Number.isFinite(dose.takenAt) ? plannedTimeOf(dose, medicine, timeZone) : dose.plannedTime;

const SlotField = ({ control, medicine }) => {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const takenAt = useWatch({ control, name: 'takenAt' });
  const { field } = useController({ control, name: 'plannedTime' });
  const label = t('medicines.dose.slot');

  return (
    <FieldFrame label={label}>
      <Choices
        label={label}
        options={inClockOrder(medicine.times).map((value) => ({
          value,
          label: formatClock(value),
        }))}
        value={chosenSlot({ takenAt, plannedTime: field.value }, medicine, timeZone)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

const DoseScreen = ({ route }) => {
  const { t } = useTranslation();
  const { medicine, id } = route.params;
  const timeZone = useTimeZone();
  const mayLog = useSecondDoseCheck(medicine);
  const [defaults] = useState(() => ({ ...doseGivenNow(medicine), note: null }));

  const form = useRecordForm({
    kind: 'medDose',
    record: useRecord('medDose', id),
    defaults,
    toFields: (values) => ({
      ...values,
      plannedTime: values.plannedTime ?? chosenSlot(values, medicine, timeZone),
    }),
    beforeSave: id ? undefined : mayLog,
  });
  const { control } = form;

  return (
    <Sheet title={medicine.name} footer={<FormActions form={form} />}>
      <MomentField
        withShortcuts
        control={control}
        name="takenAt"
        label={t('medicines.dose.time')}
      />
      {medicine.times.length > 1 && <SlotField control={control} medicine={medicine} />}
      <TextField
        control={control}
        name="dose"
        label={t('medicines.dose.amount')}
        placeholder={t('common.optional')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
};

export default DoseScreen;
