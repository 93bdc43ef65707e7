import { useTranslation } from 'react-i18next';

import { MINUTE, SECOND } from '../../../rules/time/index.js';
import FormActions from '../../components/forms/FormActions.js';
import MomentField from '../../components/forms/MomentField.js';
import NumberField from '../../components/forms/NumberField.js';
import Sheet from '../../components/Sheet.js';
import { useNow } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const secondsOf = (record) =>
  record?.endAt ? Math.round((record.endAt - record.startAt) / SECOND) : null;

const EditContractionScreen = ({ route }) => {
  const { id, childId } = route.params;
  const { t } = useTranslation();
  const record = useRecord('contraction', id);
  const now = useNow();

  // Only one that is being timed may go without a length. Any other would start a timer.
  const toFields = ({ seconds, ...fields }) => {
    const staysOpen = seconds === null && Boolean(record) && record.endAt == null;
    return {
      ...fields,
      endAt: staysOpen ? null : fields.startAt + Math.round(seconds || 0) * SECOND,
    };
  };

  const form = useRecordForm({
    kind: 'contraction',
    record,
    defaults: { childId, startAt: now - 2 * MINUTE, seconds: secondsOf(record) },
    toFields,
  });

  return (
    <Sheet
      title={t(form.isEditing ? 'contractions.edit' : 'contractions.add')}
      footer={<FormActions form={form} tone="breast" />}
    >
      <MomentField control={form.control} name="startAt" label={t('contractions.started')} />
      <NumberField
        control={form.control}
        name="seconds"
        deps={['endAt']}
        label={t('contractions.length')}
        unit={t('contractions.seconds')}
        error={form.formState.errors.endAt}
      />
    </Sheet>
  );
};

export default EditContractionScreen;
