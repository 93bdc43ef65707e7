import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton.js';
import EmptyState from './EmptyState.js';

/** Follows the preview of premium content, and leads to the paywall. */
const PlusPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState icon="auto-awesome" tone="amber" title={t('plus.title')} text={t('plus.text')}>
      <AppButton label={t('plus.action')} onPress={() => navigation.navigate('Paywall')} />
    </EmptyState>
  );
};

export default PlusPrompt;
