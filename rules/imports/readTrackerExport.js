import { recordId } from '../records/fields.js';
import { readEntry } from './entries.js';
import { fingerprintOf } from './fingerprint.js';
import { QUOTED_LENGTH } from './limits.js';
import { createInstantReader, settleDateOrder, splitMoment } from './moments.js';
import { readTable } from './table.js';
import { lacksUnit } from './values.js';

const toSkipped = ({ number, cells }, reason) => ({
  row: number,
  reason,
  text: cells.filter(Boolean).join(' · ').slice(0, QUOTED_LENGTH),
});

const draftRows = ({ format, rows }, fileName) =>
  rows.map(({ number, cells, cell }) => {
    const draft = format.read(cell, fileName);
    return { number, cells, draft, start: splitMoment(draft.start), end: splitMoment(draft.end) };
  });

const datesIn = (rows) =>
  rows.flatMap(({ start, end }) => [start?.date, end?.date]).filter(Boolean);

const findBareVolume = (rows) => rows.flatMap(({ draft }) => draft.volumes ?? []).find(lacksUnit);

/** A row copied in a spreadsheet has the id of its original, and must get one of its own. */
const createIdClaims = () => {
  const claimed = new Set();

  return (id) => {
    if (!id || claimed.has(id) || !recordId.safeParse(id).success) return {};
    claimed.add(id);
    return { id };
  };
};

const readRows = (rows, context) => {
  const claimId = createIdClaims();
  const children = new Map();
  const seen = new Set();
  const events = [];
  const skipped = [];

  for (const row of rows) {
    const { id, childName = '' } = row.draft;
    const childId = row.draft.childId || childName.toLowerCase();
    const { fields, reason } = readEntry(row, context);
    const identity = fields && `${childId}/${id}/${fingerprintOf(fields)}`;

    if (reason || seen.has(identity)) {
      skipped.push(toSkipped(row, reason ?? 'duplicate'));
    } else {
      seen.add(identity);
      children.set(childId, childName);
      events.push({ ...fields, childId, ...claimId(id) });
    }
  }
  return { events, skipped, children: [...children].map(([id, name]) => ({ id, name })) };
};

/**
 * Reads one CSV file of any known tracker, and never throws. It gives one of:
 * - `{app, events, skipped, children}`, where each event's `childId` names one of `children`;
 * - `{app, needs: 'dateOrder' | 'unit', example}`: ask, and call again with that option;
 * - `{problem, events: [], skipped: []}` for a file that cannot be read.
 *
 * @param {string} text
 * @param {object} options
 * @param {string} options.timeZone Where the file's times were logged.
 * @param {string} [options.fileName]
 * @param {'dayFirst' | 'monthFirst'} [options.dateOrder]
 * @param {'ml' | 'oz'} [options.unit]
 * @param {number} [options.now] Rows after it are skipped.
 */
export const readTrackerExport = (text, { timeZone, fileName = '', dateOrder, unit, now }) => {
  const table = readTable(text);
  if (table.problem) return { problem: table.problem, events: [], skipped: [] };

  const { app, usualDateOrder } = table.format;
  const rows = draftRows(table, fileName);

  const dates = settleDateOrder(datesIn(rows), { answer: dateOrder, usual: usualDateOrder });
  if (!dates.dateOrder) return { app, needs: 'dateOrder', example: dates.example };

  const bareVolume = !unit && findBareVolume(rows);
  if (bareVolume) return { app, needs: 'unit', example: bareVolume };

  const readInstant = createInstantReader({ dateOrder: dates.dateOrder, timeZone });
  return { app, ...readRows(rows, { readInstant, unit, clock: now && { now, timeZone } }) };
};
