import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppButton from '../AppButton.js';
import { useCall } from './useCall.js';

/** The large button for the ambulance or the police. */
const CallButton = ({ purpose, number, variant }) => {
  const { t } = useTranslation();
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
