import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import RoundButton from '../RoundButton.js';

const EmergencyButton = (buttonProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RoundButton
      icon="sos"
      tone="danger"
      label={t('emergency.title')}
      onPress={() => navigation.navigate('Emergency')}
      {...buttonProps}
    />
  );
};

export default EmergencyButton;
