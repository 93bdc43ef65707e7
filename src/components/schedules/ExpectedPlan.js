import { useTranslation } from 'react-i18next';

import { expectedPlanFor, visitsOf } from '../../../rules/schedules/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import EditionNote from './EditionNote.js';

/** During a pregnancy: what will come, by age and without dates. */
const ExpectedPlan = ({ kind, child, schedule }) => {
  const { t } = useTranslation();
  const visits = visitsOf(expectedPlanFor({ kind, child, items: schedule.items }));
  if (visits.length === 0) return null;

  return (
    <>
      <Card>
        <Heading>{t('schedules.expected.title')}</Heading>
        <AppText tone="muted">{t('schedules.expected.text')}</AppText>
        <EditionNote schedule={schedule} />
      </Card>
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
