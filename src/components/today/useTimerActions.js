import { useTranslation } from 'react-i18next';

import { stopTimer, timedLengthOf, timersEndingWith } from '../../../rules/care/index.js';
import { DAY } from '../../../rules/time/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import { useStore } from '../../context/useRecords.js';
import { useUndoableEdits } from '../../context/useUndoableEdits.js';
import { useNameAmongSiblings } from '../children/useNameAmongSiblings.js';

export const useTimerActions = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const edits = useUndoableEdits();
  const withName = useNameAmongSiblings();
  const { haptics } = useServices();

  const startSleep = useHandler((childId) =>
    edits.save(
      'careEvent',
      { childId, type: 'sleep', startAt: Date.now() },
      withName(childId, t('log.timer.started.sleep')),
    ),
  );

  const stop = useHandler((event) => {
    const now = Date.now();
    const recent = store.list({ kind: 'careEvent', childId: event.childId, from: now - DAY });
    const stopped = timersEndingWith(event, recent, now).map((timer) => ({
      id: timer.id,
      ...stopTimer(timer, now),
    }));
    const duration = format.duration(timedLengthOf(event, now));
    const text = t(`log.timer.stopped.${event.type}`, { duration });
    return edits.saveMany('careEvent', stopped, withName(event.childId, text));
  });

  /** `change` is one of the timer rules, such as `switchSide`. */
  const adjust = useHandler((event, change) => {
    haptics.tap();
    return store.save('careEvent', { id: event.id, ...change(event, Date.now()) });
  });

  return { startSleep, stop, adjust };
};
