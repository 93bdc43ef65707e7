import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asCounted, isRunning, withLengthKept } from '../../../rules/care/index.js';
import { useRecordForm } from '../../context/useRecordForm.js';

/** The form behind each log sheet, for adding and for editing. */
export const useEntryForm = ({ type, child, event, defaults, ...options }) => {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);

  const addedText = (fields) =>
    t(isRunning(fields, Date.now()) ? `log.timer.started.${type}` : `log.saved.${type}`);

  const form = useRecordForm({
    kind: 'careEvent',
    record: event,
    defaults: { type, childId: child.id, startAt: openedAt, note: null, ...defaults },
    proposed: event && asCounted(event, openedAt),
    toFields: (values) => withLengthKept(values, event),
    savedText: event ? t('log.changed') : addedText,
    ...options,
  });

  return { ...form, type, child };
};
