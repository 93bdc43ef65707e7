import { useTranslation } from 'react-i18next';

import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import RefusedChange from '../../components/history/RefusedChange.js';
import Intro from '../../components/Intro.js';
import Screen from '../../components/Screen.js';
import { useHandler } from '../../context/useAction.js';
import { useStore, useStoreValue } from '../../context/useRecords.js';

/** Changes that the server turned away, for mending. */
const RefusedScreen = () => {
  const { t } = useTranslation();
  const store = useStore();
  const count = useStoreValue(() => store.rejectedCount());

  const handleRetryAll = useHandler(() =>
    Promise.all(store.rejections().map(({ record }) => store.restore(record))),
  );

  return (
    <Screen
      title={t('sync.refusedScreen.title')}
      footer={
        count > 1 && <AppButton label={t('sync.refusedScreen.retryAll')} onPress={handleRetryAll} />
      }
    >
      {count === 0 ? (
        <Intro
          icon="cloud-done"
          title={t('sync.refusedScreen.emptyTitle')}
          text={t('sync.refusedScreen.emptyText')}
        />
      ) : (
        <AppText tone="muted">{t('sync.refusedScreen.text')}</AppText>
      )}
      {store.rejections().map((rejection) => (
        <RefusedChange key={rejection.record.id} {...rejection} />
      ))}
    </Screen>
  );
};

export default RefusedScreen;
