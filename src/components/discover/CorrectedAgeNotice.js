import { useTranslation } from 'react-i18next';

import { usesCorrectedAge } from '../../../rules/children/index.js';
import { useToday } from '../../context/useClock.js';
import Notice from '../Notice.js';

const CorrectedAgeNotice = ({ child }) => {
  const { t } = useTranslation();
  const today = useToday();
  if (!usesCorrectedAge(child, today)) return null;

  return <Notice text={t('discover.correctedAge', { name: child.name })} />;
};

export default CorrectedAgeNotice;
