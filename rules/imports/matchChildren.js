// A match is the id of one of the household's children, or one of these two. Neither can be an id.
import { isBorn } from '../children/index.js';
import { UNDONE_IMPORT } from '../records/kinds/imports.js';

export const NEW_CHILD = 'new child';
export const LEAVE_OUT = 'leave out';

const firstNameOf = ({ name }) => name.normalize().toLowerCase().split(/\s/)[0];

/** The files of one app share their children. A file that names none could be either twin's. */
export const childKeyOf = (reading, childId) =>
  childId ? `${reading.app}/${childId}` : `file/${reading.key}`;

/** Each child in the files once, as `{key, id, name, fileName, record?}`. */
export const childrenIn = (readings) => {
  const byKey = new Map();
  for (const reading of readings) {
    for (const child of reading.children) {
      const key = childKeyOf(reading, child.id);
      byKey.set(key, {
        ...child,
        key,
        app: reading.app,
        fileName: reading.fileName,
        ...byKey.get(key),
      });
    }
  }
  return [...byKey.values()];
};

const isNamesake = (source, child) =>
  firstNameOf(source) === firstNameOf(child) &&
  (!source.record ||
    (isBorn(child)
      ? source.record.birthDate === child.birthDate
      : source.record.dueDate === child.dueDate));

/** The children that one in a file may be. An archived child is offered only for their own records. */
export const matchChoices = (source, children) => {
  const isPregnancy = source.record && !isBorn(source.record);
  const suits = (child) =>
    (isPregnancy ? !isBorn(child) || child.dueDate === source.record.dueDate : isBorn(child)) &&
    (!child.archived || isNamesake(source, child));
  return children.filter((child) => !child.deleted && (child.id === source.id || suits(child)));
};

/**
 * The match to offer first, or null where the parent has to say.
 *
 * @param {{sources: object[], children: object[]}} family `children` includes deleted ones.
 */
export const suggestMatch = (source, { sources, children }) => {
  const original = children.find(({ id }) => id === source.id);
  if (original && !original.deleted) return original.id;

  const choices = matchChoices(source, children);
  const namesakes = choices.filter((child) => isNamesake(source, child));
  const isContested = (child) =>
    sources.some(
      (other) => other !== source && other.app === source.app && isNamesake(other, child),
    );
  if (namesakes.length > 0) {
    return namesakes.length === 1 && !isContested(namesakes[0]) ? namesakes[0].id : null;
  }

  if (original && original.importId !== UNDONE_IMPORT) return LEAVE_OUT;
  if (source.record) return NEW_CHILD;

  const isOnlyChild = choices.length === 1 && sources.filter(({ id }) => id).length <= 1;
  return isOnlyChild ? choices[0].id : null;
};
