import {
  growthChart,
  growthTrend,
  INDICATOR_NAMES,
  INDICATORS,
} from '../../../rules/growth/index.js';
import { describeAmount, describePointAge, describeStanding } from '../../utils/describeGrowth.js';
import { joinDetails } from '../../utils/format.js';

const CHART_SIZE = { width: 230, height: 190 };
const MOST_DATES = 5;

export const growthSection = ({ child, measurements, to }, { t, format }) => {
  const title = t('report.growth');
  const known = measurements.filter(({ date }) => date <= to);
  const trends = INDICATOR_NAMES.map((indicator) =>
    growthTrend({ child, measurements: known, indicator }),
  ).filter(({ points }) => points.length > 0);
  if (trends.length === 0) return { title, remark: t('report.none') };

  const nameOf = ({ indicator }) => t(`growth.indicators.${indicator}`);

  const toChart = (trend) => {
    const unit = format.units[INDICATORS[trend.indicator].quantity];
    const chart = growthChart({ trend, unit, ...CHART_SIZE });
    return {
      ...chart,
      ...CHART_SIZE,
      name: nameOf(trend),
      axes: t(`report.axes.${chart.ageUnit}`, { unit }),
    };
  };

  const toCell = ({ indicator, points }, date) => {
    const point = points.find((candidate) => candidate.date === date);
    if (!point) return '';
    return joinDetails(
      describeAmount(indicator, point.value, { format }),
      describeStanding(point, { t }),
    );
  };

  const pointsByDate = new Map(
    trends.flatMap(({ points }) => points).map((point) => [point.date, point]),
  );
  const toRow = (date) => [
    format.date(date),
    describePointAge(pointsByDate.get(date), child, { t, format }),
    ...trends.map((trend) => toCell(trend, date)),
  ];

  return {
    title,
    charts: trends.map(toChart),
    table: {
      head: [t('common.date'), t('report.age'), ...trends.map(nameOf)],
      rows: [...pointsByDate.keys()].sort().slice(-MOST_DATES).map(toRow),
    },
    remark: t('report.whoCredit'),
  };
};
