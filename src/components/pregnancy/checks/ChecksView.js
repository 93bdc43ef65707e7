import { useTranslation } from 'react-i18next';

import { useToday } from '../../../context/useClock.js';
import Notice from '../../Notice.js';
import SourcesNote from '../../SourcesNote.js';
import CheckList from './CheckList.js';
import { usePrenatalChecks } from './usePrenatalChecks.js';

/** Grouped by date and not by tick, so that a row stays under the thumb that ticked it. */
const ChecksView = ({ child }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { schedule, checks } = usePrenatalChecks(child);

  return (
    <>
      <Notice text={schedule.summary} />
      <CheckList
        title={t('pregnancy.checks.now')}
        checks={checks.filter(({ from, to }) => from <= today && today <= to)}
      />
      <CheckList title={t('pregnancy.ahead')} checks={checks.filter(({ from }) => from > today)} />
      <CheckList title={t('pregnancy.earlier')} checks={checks.filter(({ to }) => to < today)} />
      <SourcesNote sources={schedule.sources} />
    </>
  );
};

export default ChecksView;
