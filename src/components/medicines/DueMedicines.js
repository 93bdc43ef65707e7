import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../context/useRecords.js';
import DosesCard from './DosesCard.js';

const DueMedicines = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicines = useRecords('medication', { childId: child.id });

  if (medicines.length === 0) return null;

  return (
    <DosesCard
      hidesIdle
      title={t('medicines.title')}
      childId={child.id}
      medicines={medicines}
      onOpen={({ id }) => navigation.navigate('Medicine', { id })}
    />
  );
};

export default DueMedicines;
