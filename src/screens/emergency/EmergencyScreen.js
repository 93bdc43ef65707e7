import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CallRow from '../../components/emergency/CallRow.js';
import EmergencyNumbers from '../../components/emergency/EmergencyNumbers.js';
import ListRow from '../../components/ListRow.js';
import RoundButton from '../../components/RoundButton.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useOwnNumbers } from '../../context/EmergencyContext.js';
import { useHousehold } from '../../context/SessionContext.js';

const EmergencyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const household = useHousehold();
  const ownNumbers = useOwnNumbers();

  return (
    <Screen title={t('emergency.title')}>
      <EmergencyNumbers>
        {household && (
          <Section title={t('emergency.own.title')}>
            <RowGroup>
              {ownNumbers.map(({ id, label, number }) => (
                <Row key={id}>
                  <RoundButton
                    soft
                    icon="edit"
                    label={t('emergency.own.edit', { label })}
                    onPress={() => navigation.navigate('OwnNumber', { id })}
                  />
                  <CallRow label={label} number={number} style={styles.call} />
                </Row>
              ))}
              <ListRow
                icon="add"
                title={t('emergency.own.add')}
                detail={ownNumbers.length === 0 && t('emergency.own.addDetail')}
                onPress={() => navigation.navigate('OwnNumber')}
              />
            </RowGroup>
          </Section>
        )}
      </EmergencyNumbers>
    </Screen>
  );
};

const styles = StyleSheet.create({
  call: { flex: 1 },
});

export default EmergencyScreen;
