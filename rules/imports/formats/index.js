import { babyBuddy } from './babyBuddy.js';
import { babyConnect } from './babyConnect.js';
import { babyTracker } from './babyTracker.js';
import { glow } from './glow.js';
import { huckleberry } from './huckleberry.js';
import { lullwren } from './lullwren.js';

/**
 * A format names the columns that it is known by, and says which cell holds what. It converts
 * nothing: `read` gives a draft of texts, and a draft without a `type` is skipped.
 *
 * @typedef {object} Format
 * @property {string[]} columns
 * @property {(cell: (column: string) => string, fileName: string) => Draft} read
 * @property {string} [usualDateOrder] Where the app writes dates the same way on every phone.
 *
 * @typedef {{type?, start, end?, duration?, note?, childName?, childId?, id?, left?, right?, side?,
 *   firstSide?, lastSide?, volumes?: string[], milk?, nappy?, foods?, firstTries?, temperature?}} Draft
 */

const FORMATS_BY_APP = { huckleberry, babyTracker, glow, babyConnect, lullwren, babyBuddy };

/** The first format whose columns are all present is taken. */
export const FORMATS = Object.entries(FORMATS_BY_APP).flatMap(([app, formats]) =>
  formats.map((format) => ({ ...format, app })),
);
