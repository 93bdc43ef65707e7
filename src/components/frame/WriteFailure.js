import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useObservable } from '../../context/useObservable.js';
import { useStore } from '../../context/useRecords.js';
import Notice from '../Notice.js';

/** On every screen for as long as something exists only in memory. */
const WriteFailure = () => {
  const { t } = useTranslation();
  const store = useStore();
  const { writeFailed } = useObservable(store.health);

  if (!writeFailed) return null;

  return (
    <View style={styles.frame}>
      <Notice
        icon="sd-card-alert"
        tone="danger"
        title={t('sync.writeFailedTitle')}
        text={t('sync.writeFailed')}
        onPress={store.flush}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});

export default WriteFailure;
