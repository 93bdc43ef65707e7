import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isInUseOn, isVitaminD } from '../../../rules/medicines/index.js';
import { useToday } from '../../context/useClock.js';
import { useRecords } from '../../context/useRecords.js';
import MessageCard from '../MessageCard.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Section from '../Section.js';
import DoseAdvice from './DoseAdvice.js';
import DosesCard from './DosesCard.js';
import DoubleDoseNotices from './DoubleDoseNotices.js';
import { lookOf, MEDICINE_LOOK } from './look.js';
import { useDoseWords } from './useDoseWords.js';
import VitaminDOffer from './VitaminDOffer.js';

const byName = (a, b) => a.name.localeCompare(b.name);

const MedicineList = ({ title, medicines, tone, onOpen }) => {
  const words = useDoseWords();

  if (medicines.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {[...medicines].sort(byName).map((medicine) => (
          <ListRow
            key={medicine.id}
            icon={lookOf(medicine).icon}
            tone={tone ?? lookOf(medicine).tone}
            title={medicine.name}
            detail={words.plan(medicine)}
            onPress={() => onOpen(medicine)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const MedicinesTab = ({ child }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const medicines = useRecords('medication', { childId: child.id });
  const handleOpen = ({ id }) => navigation.navigate('Medicine', { id });

  return (
    <>
      {medicines.length === 0 && (
        <MessageCard
          {...MEDICINE_LOOK}
          title={t('medicines.empty.title')}
          text={t('medicines.empty.text')}
        />
      )}
      <DoubleDoseNotices child={child} />
      <DosesCard
        title={t('medicines.today')}
        childId={child.id}
        medicines={medicines}
        onOpen={handleOpen}
      />
      <MedicineList
        title={t('medicines.inUse')}
        medicines={medicines.filter((medicine) => isInUseOn(medicine, today))}
        onOpen={handleOpen}
      />
      {!medicines.some(isVitaminD) && <VitaminDOffer child={child} />}
      <MedicineList
        title={t('medicines.earlier')}
        tone="neutral"
        medicines={medicines.filter((medicine) => !isInUseOn(medicine, today))}
        onOpen={handleOpen}
      />
      <DoseAdvice />
    </>
  );
};

export default MedicinesTab;
