import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { contactToPhone } from '../../../rules/pregnancy/index.js';
import { useEmergencyCountry, useOwnNumbers } from '../../context/EmergencyContext.js';
import { phoneLinesIn } from '../../data/phoneNumbers/index.js';
import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import PublicLines from '../emergency/PublicLines.js';
import { useCall } from '../emergency/useCall.js';

const ContactButton = ({ contact, variant }) => {
  const { t } = useTranslation();
  const handleCall = useCall(contact.number);
  const { label, number } = contact;

  return (
    <AppButton
      icon="call"
      tone="danger"
      variant={variant}
      label={t('pregnancy.call', { label, number })}
      onPress={handleCall}
    />
  );
};

/** The household's own number or, until one is saved, the country's out-of-hours line. */
const MaternityCall = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useEmergencyCountry();
  const contact = contactToPhone(useOwnNumbers());
  const { outOfHours, ambulance } = phoneLinesIn(country);

  if (contact) return <ContactButton contact={contact} variant={variant} />;

  return (
    <>
      <PublicLines country={country} purpose="outOfHours" />
      {outOfHours.length > 0 && (
        <AppText variant="detail">
          {t('pregnancy.noAnswer', { number: ambulance[0].number })}
        </AppText>
      )}
      <AppButton
        compact
        variant="soft"
        icon="add"
        label={t('pregnancy.addUnit')}
        onPress={() => navigation.navigate('MaternityContact', { name: 'maternityUnit' })}
      />
    </>
  );
};

export default MaternityCall;
