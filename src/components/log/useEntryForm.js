import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asCounted, entryProblems, isRunning, withLengthKept } from '../../../rules/care/index.js';
import { DAY } from '../../../rules/time/index.js';
import { useNow } from '../../context/useClock.js';
import { useRecordForm } from '../../context/useRecordForm.js';
import { useStore } from '../../context/useRecords.js';
import { useNameAmongSiblings } from '../children/useNameAmongSiblings.js';

/** Until it is changed, a new entry's time is the present, however long its sheet is left open. */
const useStartFollowingClock = ({ isEditing, formState, getValues, resetField }) => {
  const now = useNow();
  const offered = formState.defaultValues.startAt;

  useEffect(() => {
    if (!isEditing && offered < now && getValues('startAt') === offered) {
      resetField('startAt', { defaultValue: Date.now() });
    }
  }, [isEditing, offered, now, getValues, resetField]);
};

/** The form behind each log sheet, for adding and for editing. */
export const useEntryForm = ({ type, child, event, defaults, onChildChange, ...options }) => {
  const { t } = useTranslation();
  const store = useStore();
  const withName = useNameAmongSiblings();
  const [openedAt] = useState(Date.now);

  const savedKey = (fields) => {
    if (event) return 'log.changed';
    return isRunning(fields, Date.now()) ? `log.timer.started.${type}` : `log.saved.${type}`;
  };

  const form = useRecordForm({
    kind: 'careEvent',
    record: event,
    defaults: { type, childId: child.id, startAt: openedAt, note: null, ...defaults },
    proposed: event && asCounted(event, openedAt),
    toFields: (values) => withLengthKept(values, event),
    findProblems: (fields, context) => {
      const events = store.list({ kind: 'careEvent', childId: child.id, from: context.now - DAY });
      return entryProblems(fields, { ...context, child, events });
    },
    savedText: (fields) => withName(child.id, t(savedKey(fields))),
    ...options,
  });
  useStartFollowingClock(form);

  const chooseChild = (childId) => {
    form.setValue('childId', childId, { shouldDirty: form.isEditing });
    onChildChange(childId);
  };

  const isTiming = Boolean(event) && isRunning(event, openedAt);
  return { ...form, type, child, chooseChild, isTiming };
};
