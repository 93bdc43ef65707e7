// The geometry of a growth chart, without colours or words, for the screen and the report alike.
import { extent, range, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { fromStored, toStored } from '../units/index.js';
import { DAYS_PER_MONTH, FIRST_STANDING_DAY, LAST_STANDARD_DAY } from './indicators.js';
import { valueAtZ, zOfPercentile } from './standard.js';

const PERCENTILES = [3, 15, 50, 85, 97];
const MARGIN = { top: 22, right: 28, bottom: 36, left: 28 };
const CURVE_STEPS = 90;
const VALUE_TICKS = 6;
const VALUE_PADDING = 0.04;

const DAYS_PER = { weeks: 7, months: DAYS_PER_MONTH, years: 12 * DAYS_PER_MONTH };

const spanOf = (count, unit, tickEvery) => ({
  count,
  unit,
  tickEvery,
  lastDay: count * DAYS_PER[unit],
});

/** The ages at which a chart can end. */
export const CHART_SPANS = [
  spanOf(6, 'weeks', 1),
  spanOf(12, 'weeks', 2),
  spanOf(6, 'months', 1),
  spanOf(12, 'months', 2),
  spanOf(24, 'months', 3),
  spanOf(36, 'months', 6),
  spanOf(5, 'years', 1),
];

/** The shortest span that shows all of a trend's points. */
export const fittingSpan = ({ latest }) => {
  const ageDays = latest?.ageDays ?? 0;
  return (
    CHART_SPANS.find(({ lastDay }) => ageDays <= lastDay) ??
    spanOf(Math.ceil(ageDays / DAYS_PER.years), 'years', 1)
  );
};

/** Evenly spread ages, and both sides of the step from lying to standing. */
const agesBetween = (from, to) => {
  const spread = range(CURVE_STEPS).map((step) => from + ((to - from) * step) / CURVE_STEPS);
  const ages = [...spread, to, FIRST_STANDING_DAY - 1, FIRST_STANDING_DAY];
  return sort(ages.filter((age) => age >= from && age <= to));
};

const valueDomain = ({ indicator, sex, points, lastCurveDay }) => {
  // With no curves to draw, the axis still covers what is usual for girls and boys.
  const [lowSex, highSex] = sex === 'unknown' ? ['f', 'm'] : [sex, sex];
  const [low, high] = extent([
    valueAtZ({ indicator, sex: lowSex, ageDays: 0, z: zOfPercentile(3) }),
    valueAtZ({ indicator, sex: highSex, ageDays: lastCurveDay, z: zOfPercentile(97) }),
    ...points.map(({ value }) => value),
  ]);
  const padding = (high - low) * VALUE_PADDING;
  return [low - padding, high + padding];
};

const ageTicks = (x, { count, unit, tickEvery }) => {
  const first = Math.ceil(x.domain()[0] / DAYS_PER[unit] / tickEvery) * tickEvery;
  return range(first, count + 1, tickEvery).map((age) => ({
    label: String(age).replace('-', '−'),
    x: x(age * DAYS_PER[unit]),
  }));
};

const valueTicks = (y, unit) =>
  scaleLinear()
    .domain(y.domain().map((stored) => fromStored(stored, unit)))
    .ticks(VALUE_TICKS)
    .map((amount) => ({ label: String(amount), y: y(toStored(amount, unit)) }));

const whoShapes = ({ indicator, sex, corridor, latest }, { x, y, lastCurveDay }) => {
  if (sex === 'unknown') return { curves: [], bands: [], corridor: null };

  const yOf = (z) => (ageDays) => y(valueAtZ({ indicator, sex, ageDays, z }));
  const yOfPercentile = (percentile) => yOf(zOfPercentile(percentile));
  const ages = agesBetween(0, lastCurveDay);
  const band = (low, high) => area(x, yOfPercentile(low), yOfPercentile(high))(ages);
  const corridorShape = ({ lowZ, highZ, fromAgeDays }) => {
    const followedAges = agesBetween(fromAgeDays, Math.min(latest.ageDays, lastCurveDay));
    return area(x, yOf(lowZ), yOf(highZ))(followedAges);
  };

  return {
    curves: PERCENTILES.map((percentile) => ({
      percentile,
      path: line(x, yOfPercentile(percentile))(ages),
      end: { x: x(lastCurveDay), y: yOfPercentile(percentile)(lastCurveDay) },
    })),
    bands: [band(3, 97), band(15, 85)],
    corridor: corridor && corridorShape(corridor),
  };
};

/**
 * Lays out a trend from `growthTrend`. Paths are SVG path data, and null if there is nothing to draw.
 *
 * @param {{trend: object, unit: string, width: number, height: number, span?: object}} chart
 * @returns {{
 *   plot: {left, right, top, bottom},
 *   bands: string[], curves: {percentile, path, end: {x, y}}[], corridor: ?string,
 *   line: ?string, points: (GrowthPoint & {x, y})[],
 *   ageUnit: 'weeks' | 'months' | 'years', ageTicks: {label, x}[], valueTicks: {label, y}[],
 * }}
 */
export const growthChart = ({ trend, unit, width, height, span = fittingSpan(trend) }) => {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const shown = trend.points.filter(
    ({ ageDays, daysSinceBirth }) => daysSinceBirth >= 0 && ageDays <= span.lastDay,
  );
  const firstDay = Math.min(0, shown[0]?.ageDays ?? 0);
  const lastCurveDay = Math.min(span.lastDay, LAST_STANDARD_DAY);
  const values = valueDomain({ ...trend, points: shown, lastCurveDay });

  const x = scaleLinear([firstDay, span.lastDay], [plot.left, plot.right]);
  const y = scaleLinear(values, [plot.bottom, plot.top]).clamp(true);
  const points = shown.map((point) => ({ ...point, x: x(point.ageDays), y: y(point.value) }));

  return {
    plot,
    ...whoShapes(trend, { x, y, lastCurveDay }),
    line: line().curve(curveMonotoneX)(points.map((point) => [point.x, point.y])),
    points,
    ageUnit: span.unit,
    ageTicks: ageTicks(x, span),
    valueTicks: valueTicks(y, unit),
  };
};
