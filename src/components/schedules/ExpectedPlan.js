import { useTranslation } from 'react-i18next';

import { expectedPlanFor, visitsOf } from '../../../rules/schedules/index.js';
import ListRow from '../ListRow.js';
import Notice from '../Notice.js';
import RowGroup from '../RowGroup.js';

/** During a pregnancy: what will come, by age and without dates. */
const ExpectedPlan = ({ kind, child, items }) => {
  const { t } = useTranslation();
  const visits = visitsOf(expectedPlanFor({ kind, child, items }));
  if (visits.length === 0) return null;

  return (
    <>
      <Notice title={t('schedules.expected.title')} text={t('schedules.expected.text')} />
      <RowGroup>
        {visits.map(({ date, appointments }) => (
          <ListRow
            key={date}
            icon="event"
            tone="sleep"
            title={appointments.map(({ name }) => name).join(', ')}
            detail={appointments[0].item.when}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default ExpectedPlan;
