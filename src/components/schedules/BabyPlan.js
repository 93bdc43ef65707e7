import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { withStatus } from '../../../rules/schedules/index.js';
import AppButton from '../AppButton.js';
import PlanOverview from './PlanOverview.js';
import PlanSection from './PlanSection.js';
import { usePlan } from './usePlan.js';

const BabyPlan = ({ kind, child, schedule }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan(kind, child);
  const due = withStatus(plan, 'due');

  return (
    <>
      {schedule.edition && (
        <PlanOverview kind={kind} child={child} plan={plan} schedule={schedule} />
      )}
      <PlanSection title={t('schedules.sections.due')} appointments={due}>
        {due.length > 1 && (
          <AppButton
            variant="text"
            icon="done-all"
            label={t('schedules.tickOff.due')}
            onPress={() =>
              navigation.navigate('TickOff', { kind, childId: child.id, which: 'due' })
            }
          />
        )}
      </PlanSection>
      <PlanSection
        title={t('schedules.sections.earlier')}
        appointments={withStatus(plan, 'earlier')}
        visitsAtFirst={1}
      />
      <PlanSection
        title={t('schedules.sections.upcoming')}
        appointments={withStatus(plan, 'upcoming')}
        visitsAtFirst={2}
      />
      <PlanSection
        title={t('schedules.sections.done')}
        appointments={withStatus(plan, 'done').reverse()}
        visitsAtFirst={3}
      />
      <PlanSection
        title={t('schedules.sections.past')}
        appointments={withStatus(plan, 'closed', 'skipped').reverse()}
        visitsAtFirst={3}
      />
    </>
  );
};

export default BabyPlan;
