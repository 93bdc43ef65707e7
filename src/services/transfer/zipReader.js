import { unzipSync } from 'fflate';

/** Its `problem` names a text under `transfer.problems`. */
export class UnreadableFileError extends Error {
  constructor(problem) {
    super(`The file cannot be imported: ${problem}`);
    this.name = 'UnreadableFileError';
    this.code = 'importUnreadable';
    this.problem = problem;
  }
}

const unzip = (bytes, filter) => {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new UnreadableFileError('damaged');
  }
};

/**
 * Lists a zip's files as `{path, size, read()}` without unpacking any. None is ever unpacked beyond
 * the size that it declares, so checking that size is enough.
 */
export const listZip = (bytes) => {
  const sizes = new Map();

  unzip(bytes, ({ name, compression, size, originalSize }) => {
    // A second file of the same name would be unpacked along with the first, unchecked.
    if (sizes.has(name)) throw new UnreadableFileError('damaged');
    sizes.set(name, compression ? originalSize : size);
    return false;
  });

  return [...sizes].map(([path, size]) => ({
    path,
    size,
    read: () => unzip(bytes, ({ name }) => name === path)[path],
  }));
};
