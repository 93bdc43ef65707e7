import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { moodEntryId } from '../../../rules/recovery/index.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import MoodFaces from '../../components/recovery/mood/MoodFaces.js';
import { useNoteCheck } from '../../components/recovery/useNoteCheck.js';
import Sheet from '../../components/Sheet.js';
import { useFormat } from '../../context/FormatContext.js';
import { useAccount } from '../../context/SessionContext.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const MoodEntryScreen = ({ route }) => {
  const { date } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const id = moodEntryId(useAccount().user.id, date);
  const form = useRecordForm({
    kind: 'moodEntry',
    record: useRecord('moodEntry', id),
    defaults: { id, date, score: null, note: '' },
    onSaved: useNoteCheck(),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'score' });

  return (
    <Sheet title={format.day(date)} footer={<FormActions form={form} tone="breast" />}>
      <FieldFrame label={t('mood.label')} error={fieldState.error}>
        <MoodFaces value={field.value} onChange={field.onChange} />
      </FieldFrame>
      <TextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('mood.notePlaceholder')}
        hint={t('recovery.private')}
        multiline
        rows={4}
      />
    </Sheet>
  );
};

export default MoodEntryScreen;
