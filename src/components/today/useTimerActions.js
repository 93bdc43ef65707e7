import { useTranslation } from 'react-i18next';

import { breastTimeOf, stopTimer } from '../../../rules/care/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';

export const useTimerActions = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const edits = useUndoableEdits();
  const { haptics } = useServices();

  const [startSleep] = useAction((childId) =>
    edits.save(
      'careEvent',
      { childId, type: 'sleep', startAt: Date.now() },
      t('log.timer.started.sleep'),
    ),
  );

  const [stop] = useAction((event) => {
    const now = Date.now();
    const stopped = stopTimer(event, now);
    const length =
      event.type === 'breast' ? breastTimeOf(event, now) : stopped.endAt - event.startAt;
    const text = t(`log.timer.stopped.${event.type}`, { duration: format.duration(length) });
    return edits.save('careEvent', { id: event.id, ...stopped }, text);
  });

  /** `change` is one of the timer rules, such as `switchSide`. */
  const [adjust] = useAction((event, change) => {
    haptics.tap();
    return store.save('careEvent', { id: event.id, ...change(event, Date.now()) });
  });

  return { startSleep, stop, adjust };
};
