import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import WrenMark from './WrenMark.js';

const Brand = ({ text }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.brand}>
      <Card style={styles.mark}>
        <WrenMark size={120} />
      </Card>
      <AppText role="heading" variant="display">
        {t('common.appName')}
      </AppText>
      <AppText tone="muted" centred>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.lg,
  },
  mark: { marginBottom: SPACE.md, borderRadius: RADIUS.pill },
});

export default Brand;
