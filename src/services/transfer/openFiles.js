import { sum } from 'd3-array';

import { BACKUP_FILE } from '../../../rules/exports/index.js';
import {
  MEGABYTE,
  MOST_ARCHIVE_MEGABYTES,
  MOST_FILES,
  MOST_TEXT_MEGABYTES,
} from '../../../rules/imports/limits.js';
import { DOCUMENT_MAX_BYTES } from '../../../rules/records/kinds/documents.js';
import { listZip, UnreadableFileError } from './zipReader.js';

const WORKBOOK = /\.(xlsx?|ods|numbers)$/i;

const isZip = ({ name, mimeType }) => /\.zip$/i.test(name) || mimeType === 'application/zip';

const nameIn = (path) => path.split('/').at(-1);

const refuseIf = (isRefused, problem) => {
  if (isRefused) throw new UnreadableFileError(problem);
};

const createAllowance = (total, problem) => {
  let left = total;
  return (amount) => {
    refuseIf(amount > left, problem);
    left -= amount;
  };
};

const decode = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFileError('notText');
  }
};

const openBackup = (backup, entries) => {
  const folder = backup.path.slice(0, -BACKUP_FILE.length);
  const documents = entries.filter(({ size }) => size <= DOCUMENT_MAX_BYTES);
  const readers = new Map(documents.map(({ path, read }) => [path, read]));

  return { text: decode(backup.read()), readerOf: (path) => readers.get(folder + path) };
};

const openZip = (bytes, { name }, take) => {
  const entries = listZip(bytes);
  const backup = entries.find(({ path }) => nameIn(path) === BACKUP_FILE);
  // A Mac adds a hidden twin of each file.
  const texts = backup
    ? [backup]
    : entries.filter(({ path }) => /^[^.].*\.csv$/i.test(nameIn(path)));

  refuseIf(texts.length === 0, 'unknownFormat');
  take.files(texts.length);
  take.text(sum(texts, ({ size }) => size));

  if (backup) return [{ name, ...openBackup(backup, entries) }];
  return texts.map(({ path, read }) => ({ name: nameIn(path), text: decode(read()) }));
};

const openFile = async (file, files, take) => {
  refuseIf(WORKBOOK.test(file.name), 'workbook');

  if (isZip(file)) {
    take.archives(file.size);
    return openZip(await files.readBytes(file), file, take);
  }
  take.files(1);
  take.text(file.size);
  return [{ name: file.name, text: decode(await files.readBytes(file)) }];
};

/** The texts in picked files and zips, as `{key, name, text}`, or else `{key, name, problem}`. */
export const openFiles = async (picked, files) => {
  const take = {
    files: createAllowance(MOST_FILES, 'tooManyFiles'),
    text: createAllowance(MOST_TEXT_MEGABYTES * MEGABYTE, 'tooLarge'),
    archives: createAllowance(MOST_ARCHIVE_MEGABYTES * MEGABYTE, 'archiveTooLarge'),
  };
  const opened = [];

  for (const file of picked) {
    try {
      opened.push(...(await openFile(file, files, take)));
    } catch (error) {
      if (!error.problem) throw error;
      opened.push({ name: file.name, problem: error.problem });
    }
  }
  return opened.map((file, key) => ({ ...file, key }));
};
