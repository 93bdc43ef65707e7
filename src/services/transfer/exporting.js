import { strToU8, zipSync } from 'fflate';

import {
  BACKUP_FILE,
  createBackup,
  spreadsheetsOf,
  visibleRecords,
} from '../../../rules/exports/index.js';
import { MEGABYTE, MOST_DOCUMENT_MEGABYTES } from '../../../rules/imports/limits.js';
import { dateAt } from '../../../rules/time/index.js';
import { readableName } from '../documents/fileNames.js';
import { readEverything, yieldToScreen } from './wholeStore.js';

// Photos and PDFs are compressed already.
const STORED = { level: 0 };
const QUICKLY_COMPRESSED = { level: 1 };

const REASONS = {
  documentNotUploaded: 'notUploaded',
  documentUnknown: 'gone',
  documentNotKept: 'noSpace',
  unreachable: 'unreachable',
};

/** Gives a function from a document to `{bytes}`, or to the `{reason}` why it is left out. */
const createDocumentFetcher = (library) => {
  let room = MOST_DOCUMENT_MEGABYTES * MEGABYTE;
  let isServerAway = false;

  return async (record) => {
    // Or every further download would wait for its own time-out.
    if (isServerAway && !(await library.find(record))) return { reason: 'unreachable' };

    try {
      const bytes = await library.bytesOf(record);
      if (bytes.length > room) return { reason: 'tooLarge' };
      room -= bytes.length;
      return { bytes };
    } catch ({ code }) {
      isServerAway ||= code === 'unreachable';
      return { reason: REASONS[code] ?? 'failed' };
    }
  };
};

const gatherDocuments = async (documents, { library, onProgress }) => {
  const fetchDocument = createDocumentFetcher(library);
  const included = [];
  const leftOut = [];

  for (const [index, record] of documents.entries()) {
    const { bytes, reason } = await fetchDocument(record);
    // Numbered, since two documents may have one title.
    if (bytes) {
      included.push({
        id: record.id,
        path: `documents/${index + 1} ${readableName(record)}`,
        bytes,
      });
    } else leftOut.push({ id: record.id, title: record.title, reason });
    onProgress?.((index + 1) / documents.length);
  }
  return { included, leftOut };
};

const pack = (backup, documents) =>
  zipSync(
    Object.fromEntries([
      [BACKUP_FILE, strToU8(JSON.stringify(backup))],
      ...spreadsheetsOf(backup).map(({ name, text }) => [`spreadsheets/${name}`, strToU8(text)]),
      ...documents.map(({ path, bytes }) => [path, [bytes, STORED]]),
    ]),
    QUICKLY_COMPRESSED,
  );

/**
 * Writes one zip of everything that this user may see, from what is on the phone.
 *
 * @returns {Promise<{file: LocalFile, leftOut: {id, title, reason}[]}>} With the documents it lacks.
 */
export const createExport = async ({ store, files, account, timeZone, ...parts }) => {
  const now = Date.now();
  const records = visibleRecords(await readEverything(store));
  const documents = records
    .filter(({ kind }) => kind === 'document')
    .sort((a, b) => a.createdAt - b.createdAt);
  const { included, leftOut } = await gatherDocuments(documents, parts);
  await yieldToScreen();

  const documentFiles = Object.fromEntries(included.map(({ id, path }) => [id, path]));
  const backup = createBackup({ records, documentFiles, account, now, timeZone });
  const name = `lullwren-${dateAt(now, timeZone)}.zip`;
  return { file: await files.write(name, pack(backup, included), 'application/zip'), leftOut };
};
