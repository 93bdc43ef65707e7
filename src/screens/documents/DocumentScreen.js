import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPdf } from '../../../rules/records/kinds/documents.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import DocumentView from '../../components/documents/DocumentView.js';
import RefusalNotice from '../../components/documents/RefusalNotice.js';
import { useDocumentFile } from '../../components/documents/useDocumentFile.js';
import { useDocumentLibrary } from '../../components/documents/useDocumentLibrary.js';
import RoundButton from '../../components/RoundButton.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { useShownRecord } from '../../context/useShownRecord.js';
import { readableName } from '../../services/documents/fileNames.js';
import { joinDetails } from '../../utils/format.js';

const DocumentActions = ({ record, file, onEdit }) => {
  const { t } = useTranslation();
  const store = useStore();
  const { sharing } = useServices();
  const { confirm, toast } = useFeedback();

  const [handleShare] = useAction(() => sharing.shareFile({ ...file, name: readableName(record) }));

  // The bytes are removed at once, so this asks where an entry would offer undo.
  const [handleDelete] = useAction(async () => {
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

const Viewer = ({ record, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const authorName = useAuthorName();
  const { file, error, retry } = useDocumentFile(record, useDocumentLibrary().fileOf);

  return (
    <Screen
      title={record.title}
      scroll={false}
      footer={<DocumentActions record={record} file={file} onEdit={onEdit} />}
    >
      <View style={styles.body}>
        <RefusalNotice record={record} />
        <DocumentView record={record} file={file} error={error} onRetry={retry} />
        <AppText variant="detail" tone="muted" centred>
          {joinDetails(
            t(`documents.categories.${record.category}`),
            format.dayAndTime(record.createdAt),
            authorName(record.authorId),
          )}
        </AppText>
      </View>
    </Screen>
  );
};

const DocumentScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const record = useShownRecord('document', id);
  const handleEdit = () => navigation.navigate('DocumentForm', { id });

  return record && <Viewer key={id} record={record} onEdit={handleEdit} />;
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SCROLL_FADE.top },
  share: { flex: 1 },
});

export default DocumentScreen;
