import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Intro from '../../components/Intro.js';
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
      <Intro title={title} text={t(`start.download.${isWaiting ? 'waiting' : 'text'}`)}>
        <View style={styles.bar}>
          <ProgressBar label={title} progress={progress ?? 0} />
        </View>
      </Intro>
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch' },
});

export default DownloadScreen;
