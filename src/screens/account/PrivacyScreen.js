import { useTranslation } from 'react-i18next';

import TopicCards from '../../components/account/TopicCards.js';
import Screen from '../../components/Screen.js';

const TOPICS = {
  storage: 'dns',
  household: 'people',
  yours: 'lock-outline',
  tracking: 'visibility-off',
  questions: 'chat-bubble-outline',
  others: 'swap-horiz',
  onPhone: 'smartphone',
  control: 'delete-outline',
};

const PrivacyScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.title')}>
      <TopicCards page="privacy" icons={TOPICS} tone="nappy" />
    </Screen>
  );
};

export default PrivacyScreen;
