import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import EmptyState from '../EmptyState.js';

/** Worded quietly, since a household may be without a child after a loss. */
const NoChild = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState title={t('children.none.title')} text={t('children.none.text')}>
      <AppButton
        variant="soft"
        label={t('children.none.action')}
        onPress={() => navigation.popTo('Main', { screen: 'Family' })}
      />
    </EmptyState>
  );
};

export default NoChild;
