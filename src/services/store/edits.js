import { nextUpdatedAt, validateRecord } from '../../../rules/records/index.js';
import { homeShardName } from './shardNames.js';

export class InvalidRecordError extends Error {
  constructor(kind, problems) {
    super(`Invalid ${kind}: ${problems.map(({ field }) => field).join(', ')}`);
    this.name = 'InvalidRecordError';
    this.problems = problems;
  }
}

/** The writing half of the record store. Each edit is on screen when its promise resolves. */
export const createEdits = ({ shelf, ledger, userId, deviceId, createId, now, onQueued }) => {
  const stored = ({ kind, id }) => ledger.shardHolding(kind, id)?.records.get(id);

  const stamp = (draft, time) => {
    const source = ledger.shardHolding(draft.kind, draft.id);
    const previous = source?.records.get(draft.id);
    const hasMoved =
      previous && (previous.moved || homeShardName(previous) !== homeShardName(draft));
    // A refused version may carry the stamp of a wrong clock, which must not be built upon.
    const wasRejected = source?.rejected.has(draft.id);

    const { value: record, problems } = validateRecord({
      authorId: userId,
      ...draft,
      ...(hasMoved && { moved: true }),
      deviceId,
      updatedAt: nextUpdatedAt(wasRejected ? null : previous, time),
    });
    if (problems) throw new InvalidRecordError(draft.kind, problems);
    return { record, source };
  };

  const file = ({ record, source }) => {
    const target = shelf.get(ledger.shardNameOf(record));
    if (source && source !== target) ledger.drop(source, record.id);
    ledger.put(target, record, { isPending: true });
    return record;
  };

  /** Stores all of the changes or, if one is invalid, none. */
  const commit = async (changes, toDraft, timeOf = now) => {
    const names = changes.flatMap((change) => [change.kind, homeShardName(toDraft(change))]);
    const records = await ledger.withShards(names, () =>
      changes
        .map(toDraft)
        .map((draft) => stamp(draft, timeOf(draft)))
        .map(file),
    );
    onQueued();
    return records;
  };

  const overStored = (change) => ({ ...stored(change), deleted: false, ...change });

  const saveMany = (kind, fieldsList) =>
    commit(
      fieldsList.map((fields) => ({ ...fields, kind, id: fields.id ?? createId() })),
      overStored,
    );

  const save = async (kind, fields) => (await saveMany(kind, [fields]))[0];

  return {
    createId,
    /** Adds a record or, given an existing id, changes the given fields of it. */
    save,
    saveMany,
    remove: (record) => save(record.kind, { ...(stored(record) ?? record), deleted: true }),
    /** Makes an earlier version of a record the current one. */
    restore: (record) => commit([record], (change) => change),
    /** For what the app notes by itself. It is stamped so early that any parent's edit wins over it. */
    annotate: (record, fields) =>
      commit(
        [record],
        (change) => ({ ...stored(change), ...fields }),
        ({ updatedAt }) => updatedAt,
      ),
  };
};
