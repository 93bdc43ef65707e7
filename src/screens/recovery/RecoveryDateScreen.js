import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import DateField from '../../components/forms/DateField.js';
import { useRecovery } from '../../components/recovery/useRecovery.js';
import Sheet from '../../components/Sheet.js';
import { useToday } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';

const RecoveryDateScreen = () => {
  const { t } = useTranslation();
  const { profile, profileId, path, startDate } = useRecovery();
  const form = useRecordForm({
    kind: 'recoveryProfile',
    record: profile,
    defaults: { id: profileId, path },
    proposed: { startDate, chosenOn: useToday() },
  });

  return (
    <Sheet
      title={t('exercises.countFrom')}
      footer={<AppButton tone="breast" label={t('common.save')} onPress={form.save} />}
    >
      <DateField
        control={form.control}
        name="startDate"
        label={t('common.date')}
        hint={t('exercises.dateHint')}
      />
    </Sheet>
  );
};

export default RecoveryDateScreen;
