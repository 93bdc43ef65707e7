import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppButton from '../AppButton.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import { useAddDocument } from './useAddDocument.js';

const DocumentsAction = ({ child }) => {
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

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

export default DocumentsAction;
