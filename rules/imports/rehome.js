// Gives records the ids that they have in this household. Every phone works out the same ones.
import { derivedId, isPrivate } from '../records/index.js';
import { fingerprintOf } from './fingerprint.js';

export const contentIdOf = (event) => derivedId('careEvent', event.childId, fingerprintOf(event));

/** A tick's id is made from its child's, and must become the id that the app would give it here. */
const idUnder = ({ from, to }, kind, id) => {
  if (from === to) return id;
  const oldPrefix = derivedId(kind, from, '');
  return derivedId(kind, to, id.startsWith(oldPrefix) ? id.slice(oldPrefix.length) : id);
};

const underChild = (record, childId) => {
  const move = { from: record.childId, to: childId };
  return {
    ...record,
    childId,
    id: record.id ? idUnder(move, record.kind, record.id) : contentIdOf({ ...record, childId }),
    ...(record.medicationId && { medicationId: idUnder(move, 'medication', record.medicationId) }),
  };
};

// Whoever imports a document has to upload it.
const authorOf = ({ kind, authorId }, { user, household }) => {
  if (kind === 'document') return user.id;
  return household.members.some(({ id }) => id === authorId) ? authorId : null;
};

/** `childId` is the matched child's, or null for a record of the whole household or of one parent. */
export const rehome = (record, { childId, exporterId, account }) => {
  const userId = account.user.id;
  if (isPrivate(record)) {
    return { ...record, childId, id: record.id.replace(exporterId, userId), authorId: userId };
  }

  return {
    ...(childId ? underChild(record, childId) : record),
    authorId: authorOf(record, account),
  };
};

/** A deleted child's id is not used again, since the server erases whatever was stored under it. */
export const freeChildId = (sourceId, children) => {
  const deletedIds = new Set(children.filter(({ deleted }) => deleted).map(({ id }) => id));
  let id = sourceId;
  for (let attempt = 1; deletedIds.has(id); attempt += 1) {
    id = derivedId('child', sourceId, `again${attempt}`);
  }
  return id;
};
