import { createQueue } from '../queue.js';
import { DocumentError, failWith } from './DocumentError.js';
import { fileName, thumbnailName } from './fileNames.js';

const THUMBNAIL_SIDE = 480;

/** The files and thumbnails of a household's documents on this phone, fetched and made on demand. */
export const createLocalCopies = ({ owner, store, api, files, images, isOpen }) => {
  const underWay = new Map();
  // An erased child's records vanish, and only these still tell which files were theirs.
  const seen = new Map();
  const inTurn = createQueue();

  // Deleting a child can be undone, so a file that the server does not have yet stays.
  const isWanted = ({ id }) => {
    const record = store.find('document', id);
    return Boolean(record) && (!record.remoteId || Boolean(store.find('child', record.childId)));
  };

  const keepAs = (name, file) => files.keep(name, file).catch(failWith('documentNotKept'));

  const findOrMake = async (name, record, make) => {
    const found = await files.find(name);
    if (found) return found;

    const made = await make(record);
    const kept = await keepAs(name, made).finally(() => files.discard(made));
    if (isOpen() && isWanted(record)) return kept;

    // It was deleted, or the user left, while it was on its way.
    await files.remove(name);
    throw new DocumentError('documentUnknown');
  };

  /** Callers who ask for the same file at once share the work. */
  const obtain = (name, record, make) => {
    if (!underWay.has(name)) {
      const work = findOrMake(name, record, make).finally(() => underWay.delete(name));
      underWay.set(name, work);
    }
    return underWay.get(name);
  };

  const download = async (record) => {
    if (!record.remoteId) throw new DocumentError('documentNotUploaded');
    const bytes = await api.download(record.remoteId);
    return files.write(fileName(owner, record), bytes, record.mimeType);
  };

  const fileOf = (record) => obtain(fileName(owner, record), record, download);

  // One at a time, since a decoded photo takes tens of megabytes.
  const drawThumbnail = async (record) => {
    const file = await fileOf(record);
    return inTurn(() => images.scaleDown(file, THUMBNAIL_SIDE));
  };

  return {
    fileOf,
    bytesOf: async (record) => files.readBytes(await fileOf(record)),
    thumbnailOf: (record) => obtain(thumbnailName(owner, record), record, drawThumbnail),

    /** Null unless the file is on this phone. */
    find: (record) => files.find(fileName(owner, record)),

    /** Call this before saving a new record, so that no record is ever without its file. */
    keep: (record, file) => keepAs(fileName(owner, record), file),

    /** Removes what belongs to deleted documents and deleted children. */
    sweep: async () => {
      store.list({ kind: 'document', withDeleted: true }).forEach((one) => seen.set(one.id, one));
      const unwanted = [...seen.values()]
        .filter((record) => !isWanted(record))
        .flatMap((record) => [fileName(owner, record), thumbnailName(owner, record)]);
      const kept = new Set(await files.list());
      await Promise.all(
        unwanted.filter((name) => kept.has(name)).map((name) => files.remove(name)),
      );
    },
  };
};
