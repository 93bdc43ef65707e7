import { useTranslation } from 'react-i18next';

import { isBorn } from '../../../rules/children/index.js';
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

export default ScheduleTab;
