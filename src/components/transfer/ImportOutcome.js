import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppButton from '../AppButton.js';
import MessageCard from '../MessageCard.js';
import ProgressBar from '../ProgressBar.js';
import Screen from '../Screen.js';
import EarlierImports from './EarlierImports.js';

/** An import under way or, once it has a `count`, finished. */
const ImportOutcome = ({ progress, count, onRestart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (count === null) {
    return (
      <Screen title={t('transfer.title')}>
        <MessageCard title={t('transfer.working')} text={t('transfer.keepOpen')}>
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('transfer.working')} />
          </View>
        </MessageCard>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('transfer.title')}
      footer={
        <AppButton
          label={t('transfer.toToday')}
          onPress={() => navigation.popTo('Main', { screen: 'Today' })}
        />
      }
    >
      <MessageCard title={t('transfer.doneTitle', { count })} text={t('transfer.done')}>
        <AppButton compact variant="soft" label={t('transfer.importMore')} onPress={onRestart} />
      </MessageCard>
      <EarlierImports onUndone={onRestart} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch' },
});

export default ImportOutcome;
