import { descending, sort } from 'd3-array';

/** A sorted copy. `field` holds an instant or a calendar date. */
export const newestFirst = (records, field) =>
  sort(records, (a, b) => descending(a[field], b[field]));
