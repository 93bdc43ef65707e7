import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DOCUMENT_CATEGORIES } from '../../../rules/records/kinds/documents.js';
import { SPACE } from '../../constants/theme.js';
import { useRecords } from '../../context/useRecords.js';
import { newestFirst } from '../../utils/newestFirst.js';
import AppText from '../AppText.js';
import Intro from '../Intro.js';
import Section from '../Section.js';
import DocumentTile from './DocumentTile.js';
import RefusalNotice from './RefusalNotice.js';

const CategoryGrid = ({ category, documents }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = documents.filter((record) => record.category === category);

  if (shown.length === 0) return null;

  return (
    <Section title={t(`documents.groups.${category}`)}>
      <View style={styles.grid}>
        {newestFirst(shown, 'createdAt').map((record) => (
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
});

export default DocumentsTab;
