import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import TopicCards from '../../components/account/TopicCards.js';
import Brand from '../../components/Brand.js';
import Screen from '../../components/Screen.js';

const TOPICS = { device: 'health-and-safety', content: 'menu-book', credits: 'favorite-border' };

const AboutScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t('about.title')}>
      <Brand text={t('about.version', { version: Constants.expoConfig.version })} />
      <TopicCards page="about" icons={TOPICS} tone="primary" />
    </Screen>
  );
};

export default AboutScreen;
