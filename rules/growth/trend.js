// The thresholds for weight are those of NICE guideline NG75, on faltering growth.
import { median } from 'd3-array';

import { growthPoints } from './points.js';

/** The distance between two neighbouring lines of a clinic's chart, in SD. */
const CENTILE_SPACE = 2 / 3;

const RECENT_POINTS = 3;
const MOST_EARLY_LOSS = 0.1;
const REGAINED_BY_DAY = 21;
const OUTER_CURVES = { low: 3, high: 97 };

/**
 * One centile space to either side of the child's usual z before the latest point. "Usual" reaches
 * back over half the child's life, so that weighing every day cannot hide a slow drift.
 */
const corridorBefore = (latest, points) => {
  const recent = points
    .filter(({ z, date }) => z !== null && date < latest.date)
    .reverse()
    .filter(({ ageDays }, index) => index < RECENT_POINTS || ageDays >= latest.ageDays / 2);
  if (latest.z === null || recent.length === 0) return null;

  const usualZ = median(recent, ({ z }) => z);
  return {
    usualZ,
    lowZ: usualZ - CENTILE_SPACE,
    highZ: usualZ + CENTILE_SPACE,
    fromAgeDays: recent.at(-1).ageDays,
  };
};

const courseOf = ({ z }, corridor) => {
  if (z === null) return null;
  if (!corridor) return 'first';
  if (z < corridor.lowZ) return 'below';
  return z > corridor.highZ ? 'above' : 'steady';
};

/** Large newborns often settle on a lower curve; small ones have little room to. */
const spacesToFall = (birthPercentile) => {
  if (birthPercentile < 9) return 1;
  return birthPercentile > 91 ? 3 : 2;
};

const weightAdvice = (latest, points) => {
  if (latest.changeSinceBirth < -MOST_EARLY_LOSS) return 'earlyLoss';
  if (latest.changeSinceBirth < 0 && latest.daysSinceBirth >= REGAINED_BY_DAY) return 'notRegained';
  if (latest.z === null) return null;

  const first = points.find(({ z }) => z !== null);
  return first.z - latest.z >= spacesToFall(first.percentile) * CENTILE_SPACE ? 'fallen' : null;
};

const generalAdvice = ({ z, percentile }, corridor) => {
  if (z === null) return null;
  if (corridor && Math.abs(z - corridor.usualZ) >= 2 * CENTILE_SPACE) return 'shifted';
  return percentile < OUTER_CURVES.low || percentile > OUTER_CURVES.high ? 'outerCurves' : null;
};

/**
 * How a child is growing by one indicator: its `points`, the `latest` of them, the `corridor` that
 * the earlier ones followed, the latest's `course` against it, and any reason to seek `advice`.
 */
export const growthTrend = ({ child, measurements, indicator }) => {
  const points = growthPoints({ child, measurements, indicator });
  const latest = points.at(-1) ?? null;
  const trend = { indicator, sex: child.sex, points, latest };
  if (!latest) return { ...trend, corridor: null, course: null, advice: null };

  const corridor = corridorBefore(latest, points);
  const ownAdvice = indicator === 'weight' ? weightAdvice(latest, points) : null;
  return {
    ...trend,
    corridor,
    course: courseOf(latest, corridor),
    advice: ownAdvice ?? generalAdvice(latest, corridor),
  };
};
