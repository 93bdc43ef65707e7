import { instant } from '../../../rules/records/fields.js';
import { nextUpdatedAt, validateFields, validateRecord } from '../../../rules/records/index.js';
import { HOUR } from '../../../rules/time/index.js';
import { homeShardName, possibleShardNames } from './shardNames.js';

const EARLIEST_STAMP = instant.minValue;

// A refused version may carry the stamp of a wrong clock. Its mending is stamped at most this far
// ahead: near enough for the server, yet after an earlier version from a phone that runs fast.
const LONGEST_MENDING_LEAD = 2 * HOUR;

class InvalidRecordError extends Error {
  constructor(kind, problems) {
    super(`Invalid ${kind}: ${problems.map(({ field }) => field).join(', ')}`);
    this.name = 'InvalidRecordError';
    this.problems = problems;
  }
}

const isNewRecord = (change) => !change.updatedAt && !validateFields(change.kind, change).problems;

/**
 * The writing half of the record store. Readers hear of an edit at once. Its promise resolves when
 * it is in storage, or when `health` says that it is not.
 */
export const createEdits = ({ shelf, ledger, userId, deviceId, createId, now, onQueued }) => {
  const stamp = (draft, time) => {
    const previous = ledger.current(draft);
    const hasMoved =
      previous && (previous.moved || homeShardName(previous) !== homeShardName(draft));
    const wasRefused = previous && ledger.shardHolding(previous).rejected.has(previous.id);
    const latestStamp = wasRefused ? now() + LONGEST_MENDING_LEAD : Infinity;

    const { value: record, problems } = validateRecord({
      authorId: userId,
      ...draft,
      ...(hasMoved && { moved: true }),
      deviceId,
      updatedAt: Math.min(nextUpdatedAt(previous, time), latestStamp),
    });
    if (problems) throw new InvalidRecordError(draft.kind, problems);
    return record;
  };

  /** An edit need not tell which month its record is in, and that month may have left memory. */
  const withRecordsOf = (changes, task) =>
    ledger.withShards(changes.flatMap(possibleShardNames), () => {
      const elsewhere = changes.find((change) => !ledger.current(change) && !isNewRecord(change));
      return elsewhere ? ledger.withShards(shelf.namesFor({ kind: elsewhere.kind }), task) : task();
    });

  /** Stores all of the changes or, if one is invalid, none. */
  const commit = async (changes, toDraft, timeOf = now) => {
    const records = await withRecordsOf(changes, () => {
      if (shelf.isClosed()) throw new Error('The record store is closed');

      const stamped = changes.map(toDraft).map((draft) => stamp(draft, timeOf(draft)));
      stamped.forEach((record) => ledger.put(record, { isPending: true }));
      return stamped;
    });
    onQueued();
    await shelf.flush();
    return records;
  };

  const toChanges = (kind, fieldsList) =>
    fieldsList.map((fields) => ({ deleted: false, ...fields, kind, id: fields.id ?? createId() }));

  const asGiven = (change) => change;
  const overCurrent = (change) => ({ ...ledger.current(change), ...change });
  const asDeleted = (record) => ({ ...(ledger.current(record) ?? record), deleted: true });

  const saveMany = (kind, fieldsList) => commit(toChanges(kind, fieldsList), overCurrent);

  return {
    createId,
    /** Adds a record or, given an existing id, changes the given fields of it. */
    save: async (kind, fields) => (await saveMany(kind, [fields]))[0],
    saveMany,
    /** Adds whole records that another phone may have too. Its edits and deletions win over them. */
    backfill: (kind, fieldsList) =>
      commit(toChanges(kind, fieldsList), asGiven, () => EARLIEST_STAMP),
    remove: async (record) => (await commit([record], asDeleted))[0],
    /** Makes an earlier version of a record the current one. */
    restore: (record) => commit([record], asGiven),
    /** For what the app notes by itself. It is stamped so early that any parent's edit wins over it. */
    annotate: (record, fields) =>
      commit(
        [record],
        (change) => ({ ...ledger.current(change), ...fields }),
        ({ updatedAt }) => updatedAt,
      ),
  };
};
