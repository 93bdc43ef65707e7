import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isPdf } from '../../../rules/records/kinds/documents.js';
import { useHandler } from '../../context/useAction.js';
import { useErrorText } from '../../context/useErrorText.js';
import { useInk } from '../../context/usePalette.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import Intro from '../Intro.js';
import { CATEGORY_LOOK } from './look.js';
import { useDocumentLibrary } from './useDocumentLibrary.js';
import ZoomableImage from './ZoomableImage.js';

const Unavailable = ({ record, error, onRetry }) => {
  const { t } = useTranslation();
  const library = useDocumentLibrary();
  const errorText = useErrorText();
  const isLost = error.code === 'documentUnknown';
  const handleRecall = useHandler(() => library.recall(record));

  return (
    <Intro icon="cloud-off" tone="amber" title={t('documents.unavailable')} text={errorText(error)}>
      <AppButton
        variant="raised"
        label={t(isLost ? 'documents.recall' : 'common.tryAgain')}
        onPress={isLost ? handleRecall : onRetry}
      />
    </Intro>
  );
};

/** A document's file, or what stands in its way. */
const DocumentView = ({ record, file, error, onRetry }) => {
  const { t } = useTranslation();
  const ink = useInk('primary');

  if (error) return <Unavailable record={record} error={error} onRetry={onRetry} />;

  if (!file) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator size="large" color={ink} aria-label={t('documents.loading')} />
      </Card>
    );
  }

  if (!isPdf(record)) return <ZoomableImage uri={file.uri} label={record.title} />;

  return (
    <Intro
      icon="picture-as-pdf"
      tone={CATEGORY_LOOK[record.category].tone}
      title={t('documents.pdfReady.title')}
      text={t('documents.pdfReady.text')}
    />
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});

export default DocumentView;
