import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';

const ScheduleAction = ({ kind, child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppButton
      icon="add"
      label={t(`schedules.${kind}.add`)}
      onPress={() => navigation.navigate('Appointment', { kind, childId: child.id })}
    />
  );
};

export default ScheduleAction;
