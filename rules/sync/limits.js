import { DAY, SECOND } from '../time/index.js';

export const MOST_CHANGES_PER_SYNC = 500;
export const RECORDS_PER_PAGE = 2000;
export const POLL_INTERVAL = 10 * SECOND;

/** How far a phone's clock may run ahead of the server's. */
export const ALLOWED_CLOCK_SKEW = DAY;
