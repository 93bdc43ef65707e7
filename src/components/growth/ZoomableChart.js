import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { correctedAgeDaysOn } from '../../../rules/children/index.js';
import { CHART_SPANS, fittingSpan, INDICATORS } from '../../../rules/growth/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../context/useClock.js';
import { describeAmount, describeCourse, describeStanding } from '../../utils/describeGrowth.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../AppText.js';
import RoundButton from '../RoundButton.js';
import Row from '../Row.js';
import ChartLegend from './ChartLegend.js';
import GrowthAdvice from './GrowthAdvice.js';
import GrowthChart from './GrowthChart.js';
import PointHeadline from './PointHeadline.js';

const useSummary = (child, trend) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { indicator, latest, points } = trend;
  const title = t(`growth.fields.${indicator}`);
  if (!latest) return t('growth.summary', { title, count: 0 });

  return t('growth.summary', {
    title,
    count: points.length,
    latest: joinDetails(
      describeAmount(indicator, latest.value, { format }),
      describeStanding(latest, { t }),
    ),
    course: describeCourse(trend, child, { t }),
  });
};

const ZoomableChart = ({ child, trend }) => {
  const { t } = useTranslation();
  const { units } = useFormat();
  const summary = useSummary(child, trend);
  const [selectedId, setSelectedId] = useState(null);
  const ageDays = correctedAgeDaysOn(child, useToday());
  const [span, setSpan] = useState(() => fittingSpan({ latest: trend.latest ?? { ageDays } }));

  const { indicator, points, latest } = trend;
  const point = points.find(({ id }) => id === selectedId) ?? latest;
  const shorter = CHART_SPANS.filter(({ lastDay }) => lastDay < span.lastDay).at(-1);
  const longer = [...CHART_SPANS, fittingSpan(trend)].find(({ lastDay }) => lastDay > span.lastDay);

  return (
    <>
      {point ? (
        <PointHeadline child={child} indicator={indicator} point={point} />
      ) : (
        <AppText tone="muted">{t(`growth.empty.${indicator}`, { name: child.name })}</AppText>
      )}
      {trend.advice && <GrowthAdvice child={child} advice={trend.advice} />}
      <GrowthChart
        trend={trend}
        span={span}
        unit={units[INDICATORS[indicator].quantity]}
        summary={summary}
        selectedId={point?.id}
        onSelect={setSelectedId}
      />
      <Row gap="sm">
        <ChartLegend child={child} trend={trend} />
        <RoundButton
          soft
          icon="zoom-out"
          label={t('growth.zoomOut')}
          disabled={!longer}
          onPress={() => setSpan(longer)}
        />
        <RoundButton
          soft
          icon="zoom-in"
          label={t('growth.zoomIn')}
          disabled={!shorter}
          onPress={() => setSpan(shorter)}
        />
      </Row>
    </>
  );
};

export default ZoomableChart;
