import { useNavigation } from '@react-navigation/native';

import SosButton from './SosButton.js';

const EmergencyButton = (buttonProps) => {
  const navigation = useNavigation();

  return <SosButton onPress={() => navigation.navigate('Emergency')} {...buttonProps} />;
};

export default EmergencyButton;
