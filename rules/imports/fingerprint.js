import MurmurHash3 from 'imurmurhash';

import { MINUTE } from '../time/index.js';

// Spreadsheets drop the seconds.
const minuteOf = (instant) => instant && Math.floor(instant / MINUTE);

/**
 * The same for two care events that say the same thing, and fit to be part of an id. Stored ids are
 * made from it: if it changes, a file that was imported before is imported again.
 */
export const fingerprintOf = (event) => {
  const details = [
    minuteOf(event.endAt),
    event.side,
    event.amountMl,
    event.milkType,
    event.nappy,
    event.temperatureC,
    event.foods,
    event.note?.replace(/\s+/g, ' '),
  ];
  const hash = MurmurHash3(details.join('|')).result().toString(36);
  return `${event.type}-${minuteOf(event.startAt)}-${hash}`;
};
