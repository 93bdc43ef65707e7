// Android writes a value of any length, but reads at most 2 MB. A character takes up to 3 bytes.
const PIECE_LENGTH = 500_000;

// The key of a long value holds the suffixes of its pieces' keys, such as "#a0#a1".
const MARK = '#';

const suffixesIn = (text) => (text?.startsWith(MARK) ? text.match(/#\w*/g) : null);

const isInsideCharacter = (text, at) => text.codePointAt(at - 1) > 0xffff;

const cutUp = (text) => {
  if (text.length <= PIECE_LENGTH) return [text];
  const end = isInsideCharacter(text, PIECE_LENGTH) ? PIECE_LENGTH - 1 : PIECE_LENGTH;
  return [text.slice(0, end), ...cutUp(text.slice(end))];
};

/** Storage for JSON of any length. A value still changes all at once, or not at all. */
export const withLongValues = async (storage) => {
  const allKeys = await storage.getAllKeys();
  const pieceKeys = new Set(allKeys.filter((key) => key.includes(MARK)));

  /** Two series of keys take turns, so that the stored value stays whole meanwhile. */
  const writePieces = async (key, pieces) => {
    const series = (await storage.getItem(key))?.startsWith(`${MARK}a`) ? 'b' : 'a';
    const suffixes = pieces.map((_, index) => `${MARK}${series}${index}`);

    for (const [index, suffix] of suffixes.entries()) {
      pieceKeys.add(key + suffix);
      await storage.setItem(key + suffix, pieces[index]);
    }
    return suffixes;
  };

  const removePiecesExcept = async (key, suffixes) => {
    const unused = [...pieceKeys].filter(
      (piece) => piece.startsWith(key + MARK) && !suffixes.includes(piece.slice(key.length)),
    );
    if (unused.length > 0) await storage.multiRemove(unused);
    unused.forEach((piece) => pieceKeys.delete(piece));
  };

  return {
    keysAtStart: allKeys.filter((key) => !pieceKeys.has(key)),

    getItem: async (key) => {
      const text = await storage.getItem(key);
      const suffixes = suffixesIn(text);
      if (!suffixes) return text;
      return (await Promise.all(suffixes.map((suffix) => storage.getItem(key + suffix)))).join('');
    },

    setItem: async (key, text) => {
      const suffixes = text.length > PIECE_LENGTH ? await writePieces(key, cutUp(text)) : [];
      await storage.setItem(key, suffixes.join('') || text);
      await removePiecesExcept(key, suffixes);
    },
  };
};
