import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DOCUMENT_CATEGORIES } from '../../../rules/records/kinds/documents.js';
import { SPACE } from '../../constants/theme.js';
import { useRecords } from '../../context/useRecords.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Intro from '../Intro.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import Section from '../Section.js';
import DocumentTile from './DocumentTile.js';
import RefusalNotice from './RefusalNotice.js';
import { useAddDocument } from './useAddDocument.js';

const newestFirst = (a, b) => b.createdAt - a.createdAt;

const CategoryGrid = ({ category, documents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = documents.filter((record) => record.category === category).sort(newestFirst);

  if (shown.length === 0) return null;

  return (
    <Section title={t(`documents.groups.${category}`)}>
      <View style={styles.grid}>
        {shown.map((record) => (
          <View key={record.id} style={styles.cell}>
            <DocumentTile
              record={record}
              onPress={() => navigation.navigate('Document', { id: record.id })}
            />
          </View>
        ))}
      </View>
    </Section>
  );
};

export const DocumentsAction = ({ child }) => {
  const { t } = useTranslation();
  const [addFrom, isBusy] = useAddDocument(child);

  return (
    <Row gap="sm" wrap>
      <RoundButton
        icon="photo-library"
        tone="primary"
        label={t('documents.choosePhoto')}
        onPress={() => addFrom('photos')}
      />
      <AppButton
        variant="raised"
        icon="upload-file"
        label={t('documents.import')}
        style={styles.action}
        onPress={() => addFrom('files')}
      />
      <AppButton
        icon="photo-camera"
        label={t('documents.takePhoto')}
        isBusy={isBusy}
        style={styles.action}
        onPress={() => addFrom('camera')}
      />
    </Row>
  );
};

const DocumentsTab = ({ child }) => {
  const { t } = useTranslation();
  const documents = useRecords('document', { childId: child.id });

  return (
    <>
      {documents.length === 0 && (
        <Intro
          icon="folder-open"
          tone="amber"
          title={t('documents.empty.title')}
          text={t('documents.empty.text')}
        />
      )}
      {documents.map((record) => (
        <RefusalNotice key={record.id} record={record} />
      ))}
      {DOCUMENT_CATEGORIES.map((category) => (
        <CategoryGrid key={category} category={category} documents={documents} />
      ))}
      <AppText variant="caption" tone="muted" centred>
        {t('documents.limits')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { width: '50%', padding: SPACE.md / 2 },
  action: { flexGrow: 1 },
});

export default DocumentsTab;
