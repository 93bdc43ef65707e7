// The WHO Child Growth Standards, by the LMS method. Values are in g and mm.
import { range, sum } from 'd3-array';
import gaussian from 'gaussian';

import { INDICATORS } from './indicators.js';
import { whoTables } from './whoTables.js';

const NEAREST_ROWS = 4;
const OUTERMOST_Z = 3;

const normal = gaussian(0, 1);

/** The cubic through the four rows nearest to a fractional row, by Lagrange's formula. */
const interpolate = (column, position) => {
  const first = Math.max(0, Math.min(Math.floor(position) - 1, column.length - NEAREST_ROWS));
  const rows = range(first, first + NEAREST_ROWS);

  const weightOf = (row) =>
    rows
      .filter((other) => other !== row)
      .reduce((weight, other) => (weight * (position - other)) / (row - other), 1);

  return sum(rows, (row) => weightOf(row) * column[row]);
};

// Lying length and standing height are separate tables, so nothing is interpolated across the step.
const lmsAt = ({ indicator, sex, ageDays }) => {
  const table = whoTables[indicator][sex]?.find(
    ({ firstDay, lastDay }) => ageDays >= firstDay && ageDays <= lastDay,
  );
  if (!table) return null;

  const position = (ageDays - table.firstDay) / table.stepDays;
  return {
    l: interpolate(table.l, position),
    m: interpolate(table.m, position) * INDICATORS[indicator].perWhoUnit,
    s: interpolate(table.s, position),
  };
};

const curveAt = (z, { l, m, s }) => m * (1 + l * s * z) ** (1 / l);

/** Null where WHO has no standard: for an unknown sex, before day 0 or after five years. */
export const zScore = ({ value, ...standard }) => {
  const lms = lmsAt(standard);
  if (!lms) return null;

  const z = ((value / lms.m) ** lms.l - 1) / (lms.l * lms.s);
  if (Math.abs(z) <= OUTERMOST_Z) return z;

  // Beyond 3 SD, WHO goes on in steps as wide as the one from 2 to 3 SD.
  const edgeZ = Math.sign(z) * OUTERMOST_Z;
  const edge = curveAt(edgeZ, lms);
  const step = Math.abs(edge - curveAt(edgeZ - Math.sign(z), lms));
  return edgeZ + (value - edge) / step;
};

/** The value on the curve for `z`, at an age and sex for which WHO has a standard. */
export const valueAtZ = ({ z, ...standard }) => curveAt(z, lmsAt(standard));

export const percentileOfZ = (z) => 100 * normal.cdf(z);

export const zOfPercentile = (percentile) => normal.ppf(percentile / 100);
