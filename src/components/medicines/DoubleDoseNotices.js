import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findDoubleDoses } from '../../../rules/medicines/index.js';
import { SPACE } from '../../constants/theme.js';
import { useTimeZone } from '../../context/PhoneContext.js';
import { useNow } from '../../context/useClock.js';
import { useRecentRecords, useRecords } from '../../context/useRecords.js';
import AppButton from '../AppButton.js';
import Notice from '../Notice.js';
import { useDismissed } from '../../context/useDismissed.js';
import Row from '../Row.js';
import { useDoseWords } from './useDoseWords.js';

const BUTTON_LOOK = { compact: true, variant: 'raised', tone: 'amber' };

const DoubleDoseNotice = ({ child, medicine, first, second, onDismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { byWhom } = useDoseWords();

  return (
    <Notice
      icon="people"
      tone="amber"
      title={t('medicines.double.title', { medicine: medicine.name, name: child.name })}
      text={t('medicines.double.text', { first: byWhom(first), second: byWhom(second) })}
    >
      <Row gap="sm" wrap style={styles.buttons}>
        <AppButton
          {...BUTTON_LOOK}
          label={t('medicines.double.numbers')}
          onPress={() => navigation.navigate('Emergency')}
        />
        <AppButton {...BUTTON_LOOK} label={t('medicines.double.dismiss')} onPress={onDismiss} />
      </Row>
    </Notice>
  );
};

/** Points out where two parents each logged a dose, as happens when one phone was offline. */
const DoubleDoseNotices = ({ child }) => {
  const medicines = useRecords('medication', { childId: child.id });
  const doses = useRecentRecords('medDose', child.id);
  const now = useNow();
  const timeZone = useTimeZone();
  const { isDismissed, dismiss } = useDismissed();

  return medicines.flatMap((medicine) =>
    findDoubleDoses({ medicine, doses, now, timeZone })
      .filter(([, second]) => !isDismissed(second.id))
      .map(([first, second]) => (
        <DoubleDoseNotice
          key={second.id}
          child={child}
          medicine={medicine}
          first={first}
          second={second}
          onDismiss={() => dismiss(second.id)}
        />
      )),
  );
};

const styles = StyleSheet.create({
  buttons: { marginTop: SPACE.sm },
});

export default DoubleDoseNotices;
