import { ageDaysOn, correctedAgeDaysOn, usesCorrectedAge } from '../children/index.js';
import { LAST_STANDARD_DAY, readingsOf } from './indicators.js';
import { percentileOfZ, zScore } from './standard.js';

// Until this day, the usual early loss of weight would read as a fall through the percentiles.
const SETTLED_FROM_DAY = 14;

const reasonForNoPercentile = ({ child, indicator, daysSinceBirth, ageDays }) => {
  if (daysSinceBirth < 0) return 'beforeBirth';
  const isInFirstDays = daysSinceBirth > 0 && daysSinceBirth < SETTLED_FROM_DAY;
  if (indicator === 'weight' && isInFirstDays) return 'firstDays';
  if (ageDays < 0) return 'beforeDueDate';
  if (ageDays > LAST_STANDARD_DAY) return 'overFive';
  return child.sex === 'unknown' ? 'unknownSex' : null;
};

/**
 * @typedef {object} GrowthPoint
 * @property {string} id The measurement's.
 * @property {string} date
 * @property {number} value In g or mm.
 * @property {number} ageDays Corrected, if `isCorrected`.
 * @property {boolean} isCorrected
 * @property {number} daysSinceBirth
 * @property {?number} changeSinceBirth A share of the value at birth, if that is known.
 * @property {?number} z
 * @property {?number} percentile
 * @property {?string} noPercentile Why there is none.
 */

/** @returns {GrowthPoint[]} A born child's points for one indicator, oldest first. */
export const growthPoints = ({ child, measurements, indicator }) => {
  const readings = readingsOf(measurements, indicator);
  const birth = readings.find(({ date }) => date === child.birthDate);

  return readings.map((reading) => {
    const { date, value } = reading;
    const daysSinceBirth = ageDaysOn(child, date);
    const ageDays = correctedAgeDaysOn(child, date);
    const noPercentile = reasonForNoPercentile({ child, indicator, daysSinceBirth, ageDays });
    const z = noPercentile ? null : zScore({ indicator, sex: child.sex, ageDays, value });

    return {
      ...reading,
      ageDays,
      isCorrected: usesCorrectedAge(child, date),
      daysSinceBirth,
      changeSinceBirth: birth && daysSinceBirth > 0 ? (value - birth.value) / birth.value : null,
      z,
      percentile: noPercentile ? null : percentileOfZ(z),
      noPercentile,
    };
  });
};
