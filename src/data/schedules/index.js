import { austria } from './austria.js';
import { germany } from './germany.js';
import { ireland } from './ireland.js';
import { switzerland } from './switzerland.js';
import { unitedKingdom } from './unitedKingdom.js';

/**
 * A check-up or a dose. Its offsets are made by the functions in windows.js.
 *
 * @typedef {object} ScheduleItem
 * @property {string} code Part of its record's id, so it never changes.
 * @property {string} name
 * @property {?number} [doseNo]
 * @property {string} [about] What it includes or protects against.
 * @property {string} [hint]
 * @property {string} when
 * @property {object} from
 * @property {object} before
 * @property {object} [onlyBefore] From this age it is no longer offered.
 * @property {string} [follows] The code of the dose before it.
 * @property {object} [gap] The least time after that dose.
 * @property {string} [proviso] Why not every child has it.
 * @property {string} [bornFrom]
 * @property {string} [bornBefore]
 * @property {number[]} [bornInMonths]
 * @property {boolean} [forPreterm] True for preterm babies alone, and false for all but them.
 */

export const schedulesByCountry = {
  AT: austria,
  CH: switzerland,
  DE: germany,
  GB: unitedKingdom,
  IE: ireland,
};

const NONE = { edition: null, sources: [], items: [] };
const NO_SCHEDULES = { checkup: NONE, vaccination: NONE };

/** `{ checkup, vaccination }`, each with its `edition`, `hint`, `sources` and `items`. */
export const schedulesFor = (country) => schedulesByCountry[country] ?? NO_SCHEDULES;
