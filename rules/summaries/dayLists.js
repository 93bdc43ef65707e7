import { endOf } from '../care/index.js';
import { dateAt, datesBetween } from '../time/index.js';

const datesOf = (event, { now, timeZone }) => {
  const firstDate = dateAt(event.startAt, timeZone);
  if (event.type !== 'sleep') return [firstDate];
  const lastMoment = Math.max(event.startAt, endOf(event, now) - 1);
  return datesBetween(firstDate, dateAt(lastMoment, timeZone));
};

/** A Map from each date to its entries, in their order. A sleep over midnight is on both days. */
export const entriesByDate = (events, clock) => {
  const byDate = new Map();
  for (const event of events) {
    for (const date of datesOf(event, clock)) {
      if (!byDate.has(date)) byDate.set(date, []);
      byDate.get(date).push(event);
    }
  }
  return byDate;
};
