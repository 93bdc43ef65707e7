import { useTranslation } from 'react-i18next';

import { CONTACT_ROLES } from '../../../rules/records/kinds/family.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import Sheet from '../../components/Sheet.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const OwnNumberScreen = ({ route }) => {
  const { t } = useTranslation();
  const roleName = (role) => t(`emergency.own.roles.${role}`);
  const form = useRecordForm({
    kind: 'emergencyContact',
    record: useRecord('emergencyContact', route.params?.id),
    defaults: { role: 'midwife', label: '', number: '' },
    toFields: (values) => ({ ...values, label: values.label.trim() || roleName(values.role) }),
  });

  return (
    <Sheet
      title={t(form.isEditing ? 'emergency.own.editTitle' : 'emergency.own.add')}
      footer={<FormActions form={form} />}
    >
      <ChoiceField
        control={form.control}
        name="role"
        label={t('emergency.own.who')}
        options={CONTACT_ROLES.map((role) => ({ value: role, label: roleName(role) }))}
      />
      <TextField control={form.control} name="label" label={t('emergency.own.name')} />
      <TextField
        control={form.control}
        name="number"
        label={t('emergency.own.number')}
        inputMode="tel"
      />
    </Sheet>
  );
};

export default OwnNumberScreen;
