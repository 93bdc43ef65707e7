import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import Intro from '../Intro.js';

/** Worded quietly, since a household may be without a child after a loss. */
const NoChild = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Intro title={t('children.none.title')} text={t('children.none.text')}>
      <AppButton
        variant="raised"
        label={t('children.none.action')}
        onPress={() => navigation.popTo('Main', { screen: 'Family' })}
      />
    </Intro>
  );
};

export default NoChild;
