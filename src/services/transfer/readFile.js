import { readBackup, readTrackerExport } from '../../../rules/imports/index.js';
import { MOST_CHILDREN } from '../../../rules/imports/limits.js';

const NOTHING = { children: [], records: [], skipped: [] };

const readOwnExport = ({ text, readerOf }, clock) => {
  const { documentFiles, records = [], ...reading } = readBackup(text, clock);
  const withFile = (record) =>
    record.kind === 'document'
      ? { ...record, readFile: readerOf?.(documentFiles[record.id]) }
      : record;

  return { ...reading, records: records.map(withFile) };
};

const readCsv = ({ name, text }, options) => {
  const { events = [], ...reading } = readTrackerExport(text, { ...options, fileName: name });
  return { ...reading, records: events.map((event) => ({ ...event, kind: 'careEvent' })) };
};

const readContents = (file, options) => {
  if (file.problem) return { problem: file.problem };

  const isJson = /^\s*\{/.test(file.text);
  const reading = isJson ? readOwnExport(file, options) : readCsv(file, options);
  return reading.children?.length > MOST_CHILDREN ? { problem: 'tooManyChildren' } : reading;
};

/**
 * What an opened file holds, in one shape whichever app wrote it. It may also have a `problem`, or
 * a question in `needs`.
 *
 * @param {{now: number, timeZone: string, dateOrder?: string, unit?: string}} options
 */
export const readFile = (file, options) => ({
  ...NOTHING,
  key: file.key,
  fileName: file.name,
  ...readContents(file, options),
});
