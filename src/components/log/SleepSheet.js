import { useTranslation } from 'react-i18next';

import EndField from './EndField.js';
import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const SleepSheet = (entry) => {
  const { t } = useTranslation();
  const form = useEntryForm({ ...entry, defaults: { endAt: null } });

  return (
    <EntrySheet
      form={form}
      timeLabel={t('log.started')}
      afterTime={<EndField control={form.control} withShortcuts={entry.event?.endAt == null} />}
    />
  );
};

export default SleepSheet;
