import { isPrivate, recordKinds } from '../records/index.js';
import { entriesSheet } from './entriesSheet.js';
import { inWords, recordsSheet } from './recordsSheet.js';

export const BACKUP_FILE = 'lullwren.json';
export const BACKUP_FORMAT = 'lullwren-export';

/** Raise it when an older release would misread the file. Every earlier version must still open. */
export const BACKUP_VERSION = 1;

const withoutSyncFields = ({ kind, deleted, deviceId, moved, updatedAt, remoteId, ...fields }) =>
  fields;

/** Leaves out what is deleted, and what went with a deleted child. */
export const visibleRecords = (records) => {
  const live = records.filter(({ deleted }) => !deleted);
  const childIds = new Set(live.filter(({ kind }) => kind === 'child').map(({ id }) => id));
  return live.filter(
    (record) => !record.childId || childIds.has(record.childId) || isPrivate(record),
  );
};

/** What lullwren.json holds. `documentFiles` gives each document's path in the archive, by its id. */
export const createBackup = ({ records, documentFiles, account, now, timeZone }) => {
  const { user, household } = account;
  const recordsOf = (kind) =>
    records.filter((record) => record.kind === kind).map(withoutSyncFields);

  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    timeZone,
    user: { id: user.id, displayName: user.displayName, email: user.email },
    household: {
      country: household.country,
      timeZone: household.timeZone,
      plan: household.plan,
      members: household.members.map(({ id, displayName, role }) => ({ id, displayName, role })),
    },
    records: Object.fromEntries([...recordKinds.keys()].map((kind) => [kind, recordsOf(kind)])),
    documentFiles,
  };
};

/** A CSV file for each kind that has records, as `{name, text}`. */
export const spreadsheetsOf = ({ records, household, exportedAt, timeZone }) => {
  const names = new Map([
    ...[...records.child, ...records.medication].map(({ id, name }) => [id, name]),
    ...household.members.map(({ id, displayName }) => [id, displayName]),
  ]);
  const context = { nameOf: (id) => names.get(id), now: exportedAt, timeZone };
  const { careEvent, ...otherKinds } = records;

  return [
    { name: 'entries.csv', text: entriesSheet(careEvent, context) },
    ...Object.entries(otherKinds)
      .filter(([, list]) => list.length > 0)
      .map(([kind, list]) => ({
        name: `${inWords(kind).replaceAll(' ', '-')}.csv`,
        text: recordsSheet(kind, list, context),
      })),
  ];
};
