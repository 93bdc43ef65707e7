import { useTranslation } from 'react-i18next';

import { INDICATOR_NAMES } from '../../../rules/growth/index.js';
import Card from '../Card.js';
import Segments from '../Segments.js';
import { CHILD_TONE } from './look.js';
import ZoomableChart from './ZoomableChart.js';

const ChartCard = ({ child, trend, onIndicatorChange }) => {
  const { t } = useTranslation();
  const { indicator, latest } = trend;

  return (
    <Card>
      <Segments
        label={t('health.tabs.growth')}
        options={INDICATOR_NAMES.map((name) => ({
          value: name,
          label: t(`growth.indicators.${name}`),
          tone: CHILD_TONE,
        }))}
        value={indicator}
        onChange={onIndicatorChange}
      />
      {/* A new latest point resets the zoom and the selection, so that it is the one in view. */}
      <ZoomableChart
        key={`${indicator}/${latest?.id}/${latest?.ageDays}`}
        child={child}
        trend={trend}
      />
    </Card>
  );
};

export default ChartCard;
