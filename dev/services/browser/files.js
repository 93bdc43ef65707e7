import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import { failIfFull } from './storage.js';

const store = createStore('lullwren-files', 'kept');

/** @returns {LocalFile} */
export const toLocalFile = (blob, name = blob.name) => ({
  uri: URL.createObjectURL(blob),
  name,
  mimeType: blob.type,
  size: blob.size,
});

export const toBlob = async ({ uri }) => (await fetch(uri)).blob();

const write = async (name, bytes, type) => toLocalFile(new Blob([bytes], { type }), name);

const readBytes = async (file) => new Uint8Array(await (await toBlob(file)).arrayBuffer());

const find = async (name) => {
  const kept = await get(name, store);
  return kept ? write(name, kept.bytes, kept.mimeType) : null;
};

/** @type {Files} */
export const files = {
  write,
  find,
  readBytes,
  keep: async (name, file) => {
    failIfFull();
    await set(name, { bytes: await readBytes(file), mimeType: file.mimeType }, store);
    return find(name);
  },
  list: () => keys(store),
  remove: (name) => del(name, store),
  discard: async ({ uri }) => URL.revokeObjectURL(uri),
  // A browser's temporary files end with the page.
  clearTemporary: async () => {},
  clear: () => clear(store),
  formPart: async (file) => new File([await toBlob(file)], file.name, { type: file.mimeType }),
};
