import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton.js';
import MessageCard from './MessageCard.js';

/** Follows the preview of premium content, and leads to the paywall. */
const PlusPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageCard icon="auto-awesome" tone="amber" title={t('plus.title')} text={t('plus.text')}>
      <AppButton label={t('plus.action')} onPress={() => navigation.navigate('Paywall')} />
    </MessageCard>
  );
};

export default PlusPrompt;
