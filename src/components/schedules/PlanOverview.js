import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isForEveryChild, withStatus } from '../../../rules/schedules/index.js';
import AppButton from '../AppButton.js';
import Card from '../Card.js';
import Heading from '../Heading.js';
import ProgressBar from '../ProgressBar.js';
import EditionNote from './EditionNote.js';

const PlanOverview = ({ kind, child, plan, schedule }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const done = withStatus(plan, 'done').length;
  const total = plan.length - withStatus(plan, 'skipped').length;
  const progress = t('schedules.progress', { done, total });
  const hasEarlier = withStatus(plan, 'earlier', 'closed').some(isForEveryChild);

  return (
    <Card>
      <Heading>{progress}</Heading>
      <ProgressBar progress={done / Math.max(1, total)} label={progress} tone="nappy" />
      <EditionNote schedule={schedule} />
      {hasEarlier && (
        <AppButton
          compact
          variant="soft"
          icon="done-all"
          label={t('schedules.tickOff.earlier')}
          onPress={() =>
            navigation.navigate('TickOff', { kind, childId: child.id, which: 'earlier' })
          }
        />
      )}
    </Card>
  );
};

export default PlanOverview;
