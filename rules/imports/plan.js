import { isPrivate } from '../records/index.js';
import { UNDONE_IMPORT } from '../records/kinds/imports.js';
import { childKeyOf, childrenIn, LEAVE_OUT, NEW_CHILD } from './matchChildren.js';
import { contentIdOf, freeChildId, rehome } from './rehome.js';

const keyOf = ({ kind, id }) => `${kind}/${id}`;

/** An entry is also known by what it says, so one that was logged in both apps is kept once. */
const keysOf = (record) =>
  record.kind === 'careEvent'
    ? [keyOf(record), keyOf({ kind: record.kind, id: contentIdOf(record) })]
    : [keyOf(record)];

const settleChildren = ({ readings, matches, existing }) => {
  const children = existing.filter(({ kind }) => kind === 'child');
  const childIds = new Map();
  const newChildren = [];

  for (const { key, id, record } of childrenIn(readings)) {
    const match = matches[key] ?? LEAVE_OUT;
    if (match === NEW_CHILD) {
      const child = { ...record, id: freeChildId(id, children), authorId: null };
      newChildren.push(child);
      childIds.set(key, child.id);
    } else if (match !== LEAVE_OUT) {
      childIds.set(key, match);
    }
  }
  return { childIds, newChildren };
};

const chosenRecordsOf = (reading, { childIds, account, takesPrivate }) =>
  reading.records.flatMap((record) => {
    const hasChild = record.childId != null;
    const childId = (hasChild && childIds.get(childKeyOf(reading, record.childId))) || null;
    const isChosen = isPrivate(record)
      ? takesPrivate || reading.userId === account.user.id
      : !hasChild || childId;
    return isChosen ? [rehome(record, { childId, exporterId: reading.userId, account })] : [];
  });

/**
 * Works out what an import adds. A record that the household holds, or that a parent has deleted,
 * is left as it is.
 *
 * @param {object} wishes
 * @param {object[]} wishes.readings What each file holds: `{key, app, children, records}`.
 * @param {object} wishes.matches The match of each child in the files, by its key.
 * @param {object[]} wishes.existing Every record on this phone, deleted ones too.
 * @param {{user, household}} wishes.account
 * @param {boolean} [wishes.takesPrivate] Whether another account's private records are this user's.
 * @returns {{additions: object[], heldCount: number, documentsWithoutFile: object[]}}
 */
export const planImport = (wishes) => {
  const { childIds, newChildren } = settleChildren(wishes);
  const records = wishes.readings.flatMap((reading) =>
    chosenRecordsOf(reading, { ...wishes, childIds }),
  );
  const wanted = [
    ...new Map([...newChildren, ...records].map((record) => [keyOf(record), record])).values(),
  ];

  const isUndone = ({ deleted, importId }) => deleted && importId === UNDONE_IMPORT;
  const held = new Set(wishes.existing.filter((record) => !isUndone(record)).flatMap(keysOf));
  const missing = wanted.filter((record) => !keysOf(record).some((key) => held.has(key)));
  const lacksFile = ({ kind, readFile }) => kind === 'document' && !readFile;

  return {
    additions: missing.filter((record) => !lacksFile(record)),
    heldCount: wanted.length - missing.length,
    documentsWithoutFile: missing.filter(lacksFile),
  };
};

/** The changes that take an import back. A child or medicine that has been used since then stays. */
export const planUndo = (batchId, existing) => {
  const live = existing.filter(({ deleted }) => !deleted);
  const idsInUse = new Set(
    live
      .filter(({ importId }) => importId !== batchId)
      .flatMap(({ childId, medicationId }) => [childId, medicationId]),
  );

  return live
    .filter(({ id, importId }) => importId === batchId && !idsInUse.has(id))
    .map((record) => ({ ...record, deleted: true, importId: UNDONE_IMPORT }));
};
