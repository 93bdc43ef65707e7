import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';

const GrowthAction = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppButton
      icon="add"
      label={t('growth.add')}
      onPress={() => navigation.navigate('Measurement', { childId: child.id })}
    />
  );
};

export default GrowthAction;
