import { useTranslation } from 'react-i18next';

import { beforeBirthProblems } from '../../../rules/children/index.js';
import { milestoneTick } from '../../../rules/development/index.js';
import { MILESTONE_TONE } from '../../components/discover/look.js';
import DateField from '../../components/forms/DateField.js';
import FormActions from '../../components/forms/FormActions.js';
import Sheet from '../../components/Sheet.js';
import { useToday } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useRecord, useRecordAsOpened } from '../../context/useRecords.js';
import { milestones } from '../../data/milestones/index.js';

const MilestoneScreen = ({ route }) => {
  const { t } = useTranslation();
  const { childId, milestoneId } = route.params;
  const child = useRecordAsOpened('child', childId);
  const { title, hint } = milestones.find(({ id }) => id === milestoneId);
  const defaults = milestoneTick(childId, milestoneId, useToday());

  const form = useRecordForm({
    kind: 'milestone',
    record: useRecord('milestone', defaults.id),
    defaults,
    savedText: t('discover.milestones.saved'),
    findProblems: ({ date }) => beforeBirthProblems(child, { date }),
  });

  return (
    <Sheet title={title} footer={<FormActions form={form} tone={MILESTONE_TONE} />}>
      <DateField
        control={form.control}
        name="date"
        label={t('discover.milestones.when')}
        hint={hint}
      />
    </Sheet>
  );
};

export default MilestoneScreen;
