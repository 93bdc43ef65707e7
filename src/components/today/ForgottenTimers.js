import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { endOf, hasAutoStopped, stopTimer, TIMER_LIMITS } from '../../../rules/care/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useHandler } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import AppButton from '../AppButton.js';
import Notice from '../Notice.js';
import Row from '../Row.js';

const Prompt = ({ child, event, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const { id, type, startAt } = event;

  // Annotated, so that a true end which this phone has not heard of yet still wins.
  const handleKeep = useHandler(() => store.annotate(event, stopTimer(event, now)));

  return (
    <Notice
      icon="timer-off"
      tone="amber"
      title={t(`log.timer.autoStoppedTitle.${type}`, {
        limit: format.duration(TIMER_LIMITS[type]),
      })}
      text={t('log.timer.autoStopped', {
        name: child.name,
        from: format.time(startAt),
        to: format.time(endOf(event, now)),
      })}
    >
      <Row gap="sm" wrap>
        <AppButton
          compact
          tone="amber"
          label={t('log.timer.correct')}
          onPress={() => navigation.navigate('Log', { type, id })}
        />
        <AppButton
          compact
          variant="text"
          tone="amber"
          label={t('log.timer.keep')}
          onPress={handleKeep}
        />
      </Row>
    </Notice>
  );
};

const ForgottenTimers = ({ child, events, now }) =>
  events
    .filter((event) => hasAutoStopped(event, now))
    .map((event) => <Prompt key={event.id} child={child} event={event} now={now} />);

export default ForgottenTimers;
