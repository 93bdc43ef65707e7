import { INDICATOR_NAMES, INDICATORS, readingsOf } from './indicators.js';

const MOST_UNASKED_CHANGE = 0.2;

/**
 * The values of a measurement that differ by more than a fifth from the one before, and so need
 * confirming. What an edit leaves as it was in the `original` is not asked about again.
 *
 * @returns {{indicator: string, value: number, previous: {date: string, value: number}}[]}
 */
export const findJumps = ({ fields, original, measurements }) => {
  const earlier = measurements.filter(({ id, date }) => id !== original?.id && date <= fields.date);

  return INDICATOR_NAMES.flatMap((indicator) => {
    const { field } = INDICATORS[indicator];
    const value = fields[field];
    const previous = readingsOf(earlier, indicator).at(-1);
    const isUnchanged = value === original?.[field] && fields.date === original?.date;
    if (value == null || !previous || isUnchanged) return [];

    const change = Math.abs(value - previous.value) / previous.value;
    return change > MOST_UNASKED_CHANGE ? [{ indicator, value, previous }] : [];
  });
};
