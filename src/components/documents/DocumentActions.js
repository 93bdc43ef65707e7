import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isPdf } from '../../../rules/records/kinds/documents.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { readableName } from '../../services/documents/fileNames.js';
import AppButton from '../AppButton.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';

const DocumentActions = ({ record, file, onEdit }) => {
  const { t } = useTranslation();
  const store = useStore();
  const { sharing } = useServices();
  const { confirm, toast } = useFeedback();

  const handleShare = useHandler(() => sharing.shareFile({ ...file, name: readableName(record) }));

  // The bytes are removed at once, so this asks where an entry would offer undo.
  const handleDelete = useHandler(async () => {
    const isConfirmed = await confirm({
      title: t('documents.delete.title'),
      message: t('documents.delete.message', { title: record.title }),
      confirmLabel: t('documents.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.remove(record);
    toast(t('common.deleted'));
  });

  return (
    <Row gap="sm">
      <RoundButton
        icon="delete-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={handleDelete}
      />
      <RoundButton icon="edit" label={t('documents.edit')} onPress={onEdit} />
      <AppButton
        icon="ios-share"
        label={t(isPdf(record) ? 'documents.openOrShare' : 'documents.share')}
        disabled={!file}
        style={styles.share}
        onPress={handleShare}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  share: { flex: 1 },
});

export default DocumentActions;
