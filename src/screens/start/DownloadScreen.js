import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState.js';
import ProgressBar from '../../components/ProgressBar.js';
import Screen from '../../components/Screen.js';
import { useIsOnline } from '../../context/PhoneContext.js';
import { useSyncState } from '../../context/SessionContext.js';

/** Shown once on each phone, until it has the household's records. */
const DownloadScreen = () => {
  const { t } = useTranslation();
  const progress = useSyncState('progress');
  const isFailing = useSyncState('isFailing');
  const isWaiting = !useIsOnline() || isFailing;
  const title = t('start.download.title');

  return (
    <Screen>
      <View style={styles.middle}>
        <EmptyState title={title} text={t(`start.download.${isWaiting ? 'waiting' : 'text'}`)}>
          <View style={styles.bar}>
            <ProgressBar label={title} progress={progress ?? 0} />
          </View>
        </EmptyState>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  bar: { alignSelf: 'stretch' },
});

export default DownloadScreen;
