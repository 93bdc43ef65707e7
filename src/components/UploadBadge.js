import { useTranslation } from 'react-i18next';

import { useStoreValue } from '../context/useRecords.js';
import Badge from './Badge.js';

const LOOK = {
  pending: { icon: 'cloud-upload', tone: 'amber' },
  rejected: { icon: 'error-outline', tone: 'danger' },
};

/** Shows while a record has not reached the server. */
const UploadBadge = ({ record }) => {
  const { t } = useTranslation();
  const state = useStoreValue((store) => store.uploadStateOf(record));

  return state === 'synced' ? null : <Badge label={t(`sync.${state}`)} {...LOOK[state]} />;
};

export default UploadBadge;
