import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listMaternityContacts } from '../../../../rules/pregnancy/index.js';
import { useRecords } from '../../../context/useRecords.js';
import { useCall } from '../../emergency/useCall.js';
import ListRow from '../../ListRow.js';
import RoundButton from '../../RoundButton.js';
import Row from '../../Row.js';
import RowGroup from '../../RowGroup.js';
import Section from '../../Section.js';

const ICONS = { maternityUnit: 'local-hospital', midwife: 'face-3', obstetrician: 'stethoscope' };

const ContactRow = ({ name, contact }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleCall = useCall(contact?.number);

  return (
    <Row gap="sm">
      <ListRow
        icon={ICONS[name]}
        tone="teal"
        title={contact?.label ?? t(`maternity.contacts.${name}`)}
        detail={contact?.number ?? t('maternity.addNumber')}
        trailing={contact ? null : undefined}
        style={styles.contact}
        onPress={() => navigation.navigate('MaternityContact', { name })}
      />
      {contact && (
        <RoundButton
          soft
          icon="call"
          tone="nappy"
          label={t('pregnancy.call', { label: contact.label, number: contact.number })}
          onPress={handleCall}
        />
      )}
    </Row>
  );
};

const MaternityContacts = () => {
  const { t } = useTranslation();
  const places = listMaternityContacts(useRecords('emergencyContact'));

  return (
    <Section title={t('maternity.sections.contacts')}>
      <RowGroup>
        {places.map(({ name, contact }) => (
          <ContactRow key={name} name={name} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  contact: { flex: 1 },
});

export default MaternityContacts;
