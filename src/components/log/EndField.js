import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MomentField from '../forms/MomentField.js';

/** The end of a breastfeed or sleep. Left empty, the timer runs. */
const EndField = ({ control, withShortcuts }) => {
  const { t } = useTranslation();
  const startAt = useWatch({ control, name: 'startAt' });

  return (
    <MomentField
      control={control}
      name="endAt"
      label={t('log.ended')}
      placeholder={t('log.notYet')}
      after={startAt}
      withShortcuts={withShortcuts}
    />
  );
};

export default EndField;
