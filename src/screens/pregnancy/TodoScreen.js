import { useTranslation } from 'react-i18next';

import FormActions from '../../components/forms/FormActions.js';
import TextField from '../../components/forms/TextField.js';
import NumberField from '../../components/forms/NumberField.js';
import Sheet from '../../components/Sheet.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord } from '../../context/useRecords.js';

const TodoScreen = ({ route }) => {
  const { id, childId, week } = route.params;
  const { t } = useTranslation();
  const form = useRecordForm({
    kind: 'pregnancyTodo',
    record: useRecord('pregnancyTodo', id),
    defaults: { childId, week, text: '', done: false },
  });

  return (
    <Sheet
      title={t(form.isEditing ? 'pregnancy.todos.edit' : 'pregnancy.todos.add')}
      footer={<FormActions form={form} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('pregnancy.todos.text')}
        hint={t('pregnancy.todos.shared')}
      />
      <NumberField
        control={form.control}
        name="week"
        label={t('pregnancy.todos.week')}
        unit={t('pregnancy.todos.weekUnit')}
      />
    </Sheet>
  );
};

export default TodoScreen;
