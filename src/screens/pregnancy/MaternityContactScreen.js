import { useTranslation } from 'react-i18next';

import { findMaternityContact } from '../../../rules/pregnancy/index.js';
import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import Sheet from '../../components/Sheet.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecords } from '../../context/useRecords.js';

const MaternityContactScreen = ({ route }) => {
  const { t } = useTranslation();
  const contacts = useRecords('emergencyContact');
  const { id, name, role, contact } = findMaternityContact(contacts, route.params.name);
  const title = t(`maternity.contacts.${name}`);
  const form = useRecordForm({
    kind: 'emergencyContact',
    record: contact,
    defaults: { id, role, label: '', number: '' },
    toFields: (values) => ({ ...values, label: values.label.trim() || title }),
  });

  return (
    <Sheet title={title} footer={<FormActions form={form} tone="teal" />}>
      <TextField
        control={form.control}
        name="label"
        label={t('emergency.own.name')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="number"
        label={t('emergency.own.number')}
        hint={t('maternity.contactHint', { context: name })}
        inputMode="tel"
      />
    </Sheet>
  );
};

export default MaternityContactScreen;
