import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormActions from '../../components/forms/FormActions.js';
import MomentField from '../../components/forms/MomentField.js';
import TextField from '../../components/forms/TextField.js';
import { useNoteCheck } from '../../components/recovery/useNoteCheck.js';
import Sheet from '../../components/Sheet.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const BodyNoteScreen = ({ route }) => {
  const { t } = useTranslation();
  const [openedAt] = useState(() => Date.now());
  const form = useRecordForm({
    kind: 'bodyNote',
    record: useRecord('bodyNote', route.params?.id),
    defaults: { notedAt: openedAt, note: '' },
    onSaved: useNoteCheck(),
  });

  return (
    <Sheet title={t('body.note')} footer={<FormActions form={form} tone="breast" />}>
      <TextField
        control={form.control}
        name="note"
        label={t('body.question')}
        placeholder={t('body.placeholder')}
        hint={t('recovery.private')}
        multiline
        rows={4}
      />
      <MomentField control={form.control} name="notedAt" label={t('body.when')} />
    </Sheet>
  );
};

export default BodyNoteScreen;
