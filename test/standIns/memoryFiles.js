import { randomUUID } from 'node:crypto';

/** A phone's files, for tests that run without a browser. `count` includes temporary ones. */
export const createMemoryFiles = () => {
  const contents = new Map();
  const kept = new Map();

  const write = async (name, bytes, mimeType) => {
    const uri = randomUUID();
    contents.set(uri, bytes);
    return { uri, name, mimeType, size: bytes.length };
  };

  const remove = async (name) => {
    contents.delete(kept.get(name)?.uri);
    kept.delete(name);
  };

  return {
    write,
    remove,
    keep: async (name, { uri, mimeType }) => {
      await remove(name);
      kept.set(name, await write(name, contents.get(uri), mimeType));
      return kept.get(name);
    },
    find: async (name) => kept.get(name) ?? null,
    list: async () => [...kept.keys()],
    discard: async ({ uri }) => contents.delete(uri),
    clear: async () => [contents, kept].forEach((map) => map.clear()),
    readBytes: async ({ uri }) => contents.get(uri),
    formPart: async ({ uri, name, mimeType }) =>
      new File([contents.get(uri)], name, { type: mimeType }),
    count: () => contents.size,
  };
};
