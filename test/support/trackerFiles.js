import { readdirSync, readFileSync } from 'node:fs';

import { localTime } from '../../rules/exports/spreadsheet.js';
import { readTrackerExport } from '../../rules/imports/index.js';

const FOLDER = new URL('../fixtures/imports/', import.meta.url);

export const timeZone = 'Europe/Berlin';

/** Invented rows in the layout of each tracker, by file name. */
export const trackerFiles = Object.fromEntries(
  readdirSync(FOLDER).map((name) => [name, readFileSync(new URL(name, FOLDER), 'utf8')]),
);

export const read = (text, options) => readTrackerExport(text, { timeZone, ...options });

const shortTime = (instant) => instant && localTime(instant, timeZone).slice(5, 16);

const describeEvent = ({ childId, type, startAt, endAt, ...details }) =>
  [
    childId,
    type,
    [startAt, endAt].filter(Boolean).map(shortTime).join(' to '),
    ...Object.entries(details).map(([field, value]) => String(value || '') && `${field}=${value}`),
  ]
    .filter(Boolean)
    .join(' ');

/** A line for each event, in local time, and then for each skipped row. */
export const linesOf = ({ events, skipped }) => [
  ...events.map(describeEvent),
  ...skipped.map(({ reason }) => `skipped: ${reason}`),
];
