import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/SessionContext.js';
import { useStoreValue } from '../../context/useRecords.js';
import ListRow from '../ListRow.js';
import Notice from '../Notice.js';

const countUnsent = (store, userId) => {
  const unsentFiles = store
    .list({ kind: 'document' })
    .filter((file) => file.authorId === userId && !file.remoteId)
    .filter((file) => store.uploadStateOf(file) === 'synced');
  return store.pendingCount() + store.rejectedCount() + unsentFiles.length;
};

/** Warns of what exists only on this phone, and offers an export. */
const BeforeParting = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const count = useStoreValue((store) => countUnsent(store, user.id));

  return (
    <>
      {count > 0 && (
        <Notice
          icon="cloud-off"
          tone="amber"
          title={t('parting.unsentTitle', { count })}
          text={t('parting.unsent')}
        />
      )}
      <ListRow
        icon="ios-share"
        tone="teal"
        title={t('parting.exportFirst')}
        detail={t('settings.exportDetail')}
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
};

export default BeforeParting;
