import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../context/PhoneContext.js';
import { useSyncState } from '../context/SessionContext.js';
import { useObservable } from '../context/useObservable.js';
import { useStore, useStoreValue } from '../context/useRecords.js';
import Notice from './Notice.js';

const ConnectionNotice = ({ isOnline }) => {
  const { t } = useTranslation();
  const count = useStoreValue((store) => store.pendingCount());
  const waiting = count > 0 ? { context: 'waiting', count } : {};

  return (
    <Notice
      icon="cloud-off"
      tone="amber"
      text={t(isOnline ? 'sync.failing' : 'sync.offline', waiting)}
    />
  );
};

/** Says so when entries are not where the user would assume. Otherwise it shows nothing. */
const SyncNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const isOnline = useIsOnline();
  const isFailing = useSyncState('isFailing');
  const { writeFailed, wasDamaged } = useObservable(store.health);
  const refusedCount = useStoreValue(() => store.rejectedCount());

  return (
    <>
      {wasDamaged && (
        <Notice
          icon="healing"
          tone="amber"
          title={t('sync.damagedTitle')}
          text={t('sync.damaged')}
          onPress={() => store.health.update({ wasDamaged: false })}
        />
      )}
      {refusedCount > 0 && (
        <Notice
          icon="error-outline"
          tone="danger"
          text={t('sync.refused', { count: refusedCount })}
          onPress={() => navigation.navigate('Refused')}
        />
      )}
      {(!isOnline || isFailing) && !writeFailed && <ConnectionNotice isOnline={isOnline} />}
    </>
  );
};

export default SyncNotices;
