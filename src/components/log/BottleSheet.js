import { useTranslation } from 'react-i18next';

import { lastOfType } from '../../../rules/care/index.js';
import { MILK_TYPES } from '../../../rules/records/kinds/care.js';
import { useDeferredEntries } from '../../context/useRecords.js';
import ChoiceField from '../forms/ChoiceField.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';
import VolumeField from './VolumeField.js';

const BottleSheet = (entry) => {
  const { t } = useTranslation();
  const last = lastOfType(useDeferredEntries(entry.child.id), 'bottle');
  const likeTheLast = { amountMl: last?.amountMl ?? null, milkType: last?.milkType ?? null };
  const form = useEntryForm({ ...entry, defaults: entry.event ? { milkType: null } : likeTheLast });

  return (
    <EntrySheet form={form}>
      <VolumeField form={form} />
      <ChoiceField
        control={form.control}
        name="milkType"
        label={t('log.milk.label')}
        options={MILK_TYPES.map((value) => ({ value, label: t(`log.milk.${value}`) }))}
      />
    </EntrySheet>
  );
};

export default BottleSheet;
