import { useTranslation } from 'react-i18next';

import Segments from '../Segments.js';

export const PERIODS = [7, 14, 30];

const PeriodSegments = (segmentsProps) => {
  const { t } = useTranslation();
  const options = PERIODS.map((count) => ({ value: count, label: t('age.days', { count }) }));

  return <Segments label={t('patterns.period')} options={options} {...segmentsProps} />;
};

export default PeriodSegments;
