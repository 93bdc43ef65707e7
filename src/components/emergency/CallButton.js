import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEmergencyCountry } from '../../context/EmergencyContext.js';
import { phoneLinesIn } from '../../data/phoneNumbers/index.js';
import AppButton from '../AppButton.js';
import { useCall } from './useCall.js';

/** The large button for the ambulance or the police. */
const CallButton = ({ purpose, variant }) => {
  const { t } = useTranslation();
  const { country } = useEmergencyCountry();
  const [{ number }] = phoneLinesIn(country)[purpose];
  const handleCall = useCall(number);

  return (
    <AppButton
      icon="call"
      tone="danger"
      variant={variant}
      label={t(`emergency.call.${purpose}`, { number })}
      style={styles.button}
      onPress={handleCall}
    />
  );
};

const styles = StyleSheet.create({
  button: { minHeight: 60 },
});

export default CallButton;
