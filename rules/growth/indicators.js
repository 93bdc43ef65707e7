import { ascending } from 'd3-array';

/** WHO's month: a twelfth of 365.25 days. */
export const DAYS_PER_MONTH = 30.4375;

/** The standards end at five years. */
export const LAST_STANDARD_DAY = 60 * DAYS_PER_MONTH;

/** From this day WHO measures children standing, which gives 0.7 cm less than lying. */
export const FIRST_STANDING_DAY = 731;

/** `perWhoUnit` is how many of the record's units (g, mm) make one of WHO's (kg, cm). */
export const INDICATORS = {
  weight: { field: 'weightG', quantity: 'weight', perWhoUnit: 1000 },
  length: { field: 'lengthMm', quantity: 'length', perWhoUnit: 10 },
  head: { field: 'headMm', quantity: 'length', perWhoUnit: 10 },
};

export const INDICATOR_NAMES = Object.keys(INDICATORS);

/** One indicator's `{ id, date, value }` from measurements, oldest first. */
export const readingsOf = (measurements, indicator) => {
  const { field } = INDICATORS[indicator];

  return measurements
    .filter((measurement) => measurement[field] != null)
    .sort((a, b) => ascending(a.date, b.date) || a.updatedAt - b.updatedAt)
    .map(({ id, date, [field]: value }) => ({ id, date, value }));
};
