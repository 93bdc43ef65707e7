import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';

const MedicinesAction = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppButton
      icon="add"
      label={t('medicines.add')}
      onPress={() => navigation.navigate('MedicineForm', { childId: child.id })}
    />
  );
};

export default MedicinesAction;
