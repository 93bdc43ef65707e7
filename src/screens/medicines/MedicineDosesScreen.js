import { useTranslation } from 'react-i18next';

import { isAsNeeded, isInUseOn } from '../../../rules/medicines/index.js';
import AppButton from '../../components/AppButton.js';
import ListRow from '../../components/ListRow.js';
import DoseAdvice from '../../components/medicines/DoseAdvice.js';
import DoseHistory from '../../components/medicines/DoseHistory.js';
import DosesCard from '../../components/medicines/DosesCard.js';
import DoseWeek from '../../components/medicines/DoseWeek.js';
import DoubleDoseNotices from '../../components/medicines/DoubleDoseNotices.js';
import { useDoseWords } from '../../components/medicines/useDoseWords.js';
import RoundButton from '../../components/RoundButton.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import SyncNotices from '../../components/SyncNotices.js';
import { useToday } from '../../context/useClock.js';
import { useRecord } from '../../context/useRecords.js';
import { useShownRecord } from '../../context/useShownRecord.js';

const MedicineDosesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const words = useDoseWords();
  const medicine = useShownRecord('medication', route.params.id);
  const child = useRecord('child', medicine?.childId);

  if (!child) return <Screen title={t('medicines.title')} />;

  return (
    <Screen
      title={medicine.name}
      action={
        <RoundButton
          icon="edit"
          label={t('medicines.edit')}
          onPress={() => navigation.navigate('MedicineForm', { id: medicine.id })}
        />
      }
      footer={
        <AppButton
          icon="history"
          label={t('medicines.dose.add')}
          onPress={() => navigation.navigate('Dose', { medicine })}
        />
      }
    >
      <SyncNotices />
      <DoubleDoseNotices child={child} />
      <RowGroup>
        <ListRow
          icon="child-care"
          title={t('medicines.forChild', { name: child.name })}
          detail={words.plan(medicine)}
        />
      </RowGroup>
      <DosesCard title={t('medicines.today')} childId={child.id} medicines={[medicine]} />
      {isInUseOn(medicine, today) && !isAsNeeded(medicine) && <DoseWeek medicine={medicine} />}
      <DoseHistory medicine={medicine} />
      <DoseAdvice />
    </Screen>
  );
};

export default MedicineDosesScreen;
