import { useTranslation } from 'react-i18next';

import { SIDE_CHOICES } from '../../../rules/records/kinds/care.js';
import ChoiceField from '../forms/ChoiceField.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';
import VolumeField from './VolumeField.js';

const PumpSheet = (entry) => {
  const { t } = useTranslation();
  const form = useEntryForm({ ...entry, defaults: { amountMl: null, side: null } });

  return (
    <EntrySheet form={form}>
      <VolumeField form={form} />
      <ChoiceField
        control={form.control}
        name="side"
        tone="teal"
        label={t('log.side.label')}
        options={SIDE_CHOICES.map((value) => ({ value, label: t(`log.side.${value}`) }))}
      />
    </EntrySheet>
  );
};

export default PumpSheet;
