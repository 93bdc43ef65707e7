// The spreadsheet of any kind of record, worked out from its schema.
import { recordKinds } from '../records/index.js';
import { MINUTE } from '../time/index.js';
import { hoursAndMinutes, localTime, toCsv } from './spreadsheet.js';

const NAMED_FIELDS = { childId: 'Child', medicationId: 'Medicine', authorId: 'Logged by' };
const CLOCK_FIELDS = ['times', 'plannedTime'];

/** "maternityVisit" is "maternity visit". */
export const inWords = (name) => name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

const headingOf = (field) =>
  NAMED_FIELDS[field] ??
  inWords(field)
    .replace(/ (g|mm|ml)$/, ' ($1)')
    .replace(/^./, (first) => first.toUpperCase());

export const recordsSheet = (kind, records, { nameOf, timeZone }) => {
  const fields = [...Object.keys(recordKinds.get(kind).fieldsSchema.shape), 'authorId'];

  const toCell = (field, value) => {
    if (value == null) return null;
    if (Array.isArray(value)) return value.map((item) => toCell(field, item)).join(', ');
    if (field in NAMED_FIELDS) return nameOf(value);
    if (CLOCK_FIELDS.includes(field)) return hoursAndMinutes(value * MINUTE);
    return field.endsWith('At') && Number.isInteger(value) ? localTime(value, timeZone) : value;
  };

  return toCsv(
    fields.map(headingOf),
    records.map((record) => fields.map((field) => toCell(field, record[field]))),
  );
};
