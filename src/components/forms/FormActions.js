import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppButton from '../AppButton.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';

/** Save, and Delete when editing, for a form from `useRecordForm`. */
const FormActions = ({ form, label, tone }) => {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      {form.isEditing && (
        <RoundButton
          soft
          icon="delete-outline"
          tone="danger"
          label={t('common.delete')}
          onPress={form.remove}
        />
      )}
      <AppButton
        label={label ?? t('common.save')}
        tone={tone}
        style={styles.save}
        onPress={form.save}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  save: { flex: 1 },
});

export default FormActions;
