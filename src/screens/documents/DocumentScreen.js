import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import DocumentActions from '../../components/documents/DocumentActions.js';
import DocumentView from '../../components/documents/DocumentView.js';
import RefusalNotice from '../../components/documents/RefusalNotice.js';
import { useDocumentFile } from '../../components/documents/useDocumentFile.js';
import { useDocumentLibrary } from '../../components/documents/useDocumentLibrary.js';
import Screen from '../../components/Screen.js';
import { SCROLL_FADE, SPACE } from '../../constants/theme.js';
import { useFormat } from '../../context/FormatContext.js';
import { useAuthorName } from '../../context/SessionContext.js';
import { useShownRecord } from '../../context/useShownRecord.js';
import { joinDetails } from '../../utils/format.js';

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
});

export default DocumentScreen;
