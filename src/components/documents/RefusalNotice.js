import { useTranslation } from 'react-i18next';

import Notice from '../Notice.js';
import { useDocumentLibrary, useRefusals } from './useDocumentLibrary.js';

/** Says why the server turned a document's file away, if it did. */
const RefusalNotice = ({ record }) => {
  const { t } = useTranslation();
  const library = useDocumentLibrary();
  const code = useRefusals()[record.id];

  if (!code) return null;

  return (
    <Notice
      icon="error-outline"
      tone="danger"
      title={t('documents.refused.title', { title: record.title })}
      text={t('documents.refused.text', { reason: t(`errors.${code}`) })}
      onPress={() => library.forgetRefusal(record)}
    />
  );
};

export default RefusalNotice;
