import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
import AppButton from '../AppButton.js';
import Notice from '../Notice.js';
import OrientationNote from '../OrientationNote.js';
import SourceList from '../SourceList.js';
import BabyPlan from './BabyPlan.js';
import ExpectedPlan from './ExpectedPlan.js';
import { useSchedule } from './usePlan.js';

/** The Check-ups tab or the Vaccinations tab, by `kind`. */
const ScheduleTab = ({ kind, child }) => {
  const { t } = useTranslation();
  const schedule = useSchedule(kind);

  return (
    <>
      {!schedule.edition && (
        <Notice
          title={t('schedules.none.title')}
          text={t('schedules.none.text', { context: child.mode })}
        />
      )}
      {isBorn(child) ? (
        <BabyPlan kind={kind} child={child} schedule={schedule} />
      ) : (
        <ExpectedPlan kind={kind} child={child} schedule={schedule} />
      )}
      {schedule.edition && (
        <>
          <Notice text={t('schedules.doctorDecides')} />
          <SourceList sources={schedule.sources} />
          <OrientationNote />
        </>
      )}
    </>
  );
};

export const ScheduleAction = ({ kind, child }) => {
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

export default ScheduleTab;
