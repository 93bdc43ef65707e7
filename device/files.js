import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { bestEffort } from './bestEffort.js';

const TEMPORARY_FOLDER = 'Temporary';

// Where the pickers and the image manipulator leave their copies.
const CACHE_FOLDERS = [TEMPORARY_FOLDER, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

// A shared file may be named after a child or a title, which can hold anything.
const UNSAFE_IN_NAMES = /[/\\:*?"<>|%#]/g;

const keptFolder = () => new Directory(Paths.document, 'Kept');

const fileIn = (folder, name) => {
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
};

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

const deleteFromCache = async ({ uri }) => {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
};

const emptyCache = async () =>
  CACHE_FOLDERS.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));

/** Each has a folder of its own, so that it can carry the name that a receiver should see. */
export const newTemporaryFile = (name) =>
  fileIn(
    new Directory(Paths.cache, TEMPORARY_FOLDER, randomUUID()),
    name.replace(UNSAFE_IN_NAMES, '-'),
  );

/** @returns {LocalFile} */
export const describeFile = (uri, { name, mimeType } = {}) => {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mimeType: mimeType ?? file.type, size: file.size };
};

/** @type {Files} */
export const files = {
  write: async (name, bytes, mimeType) => {
    const file = newTemporaryFile(name);
    file.write(bytes);
    return describeFile(file.uri, { name, mimeType });
  },

  keep: async (name, { uri, mimeType }) => {
    const kept = fileIn(keptFolder(), name);
    await new File(uri).copy(kept, { overwrite: true });
    return describeFile(kept.uri, { name, mimeType });
  },

  find: async (name) => {
    const kept = new File(keptFolder(), name);
    return kept.exists ? describeFile(kept.uri, { name }) : null;
  },

  list: async () => {
    const folder = keptFolder();
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  remove: async (name) => deleteIfPresent(new File(keptFolder(), name)),

  discard: async (file) => bestEffort(deleteFromCache(file)),

  clearTemporary: async () => bestEffort(emptyCache()),

  clear: async () => {
    deleteIfPresent(keptFolder());
    await emptyCache();
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  // React Native's FormData reads the bytes from `uri` by itself.
  formPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
};
