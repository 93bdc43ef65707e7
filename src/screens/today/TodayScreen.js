import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import NoChild from '../../components/children/NoChild.js';
import DiscoverCards from '../../components/discover/DiscoverCards.js';
import HandoverCard from '../../components/insights/HandoverCard.js';
import DueMedicines from '../../components/medicines/DueMedicines.js';
import LabourCards from '../../components/pregnancy/contractions/LabourCards.js';
import PregnancyToday from '../../components/pregnancy/PregnancyToday.js';
import DueReminders from '../../components/reminders/DueReminders.js';
import Screen from '../../components/Screen.js';
import SyncNotices from '../../components/SyncNotices.js';
import BabyDay from '../../components/today/BabyDay.js';
import EntryQuestions from '../../components/today/EntryQuestions.js';
import QuickLog from '../../components/today/QuickLog.js';
import { useChildren } from '../../context/ChildContext.js';

const BabyToday = ({ child }) => (
  <>
    <HandoverCard child={child} />
    <BabyDay child={child}>
      <DueMedicines child={child} />
    </BabyDay>
    <DiscoverCards child={child} />
  </>
);

const TodayScreen = () => {
  const { t } = useTranslation();
  const { child, children } = useChildren();
  const ChildToday = child && isBorn(child) ? BabyToday : PregnancyToday;

  return (
    <Screen title={t('tabs.Today')} footer={children.some(isBorn) && <QuickLog />}>
      <LabourCards />
      <SyncNotices />
      <DueReminders />
      <EntryQuestions />
      {child ? <ChildToday key={child.id} child={child} /> : <NoChild />}
    </Screen>
  );
};

export default TodayScreen;
