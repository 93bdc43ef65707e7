const UNIT_WORDS = new Set(['ml', 'oz', 'min', 'mins', 'minutes', 'c', 'f']);
const BARE_NUMBER = /^[\d.,]+$/;

const wordsOf = (heading) => heading.toLowerCase().match(/[a-z0-9]+/g) ?? [];

export const headingKey = (heading) => wordsOf(heading).join('');

/**
 * Finds columns by name, whatever their order, case and spacing. "Amount (ml)" also answers to
 * "Amount", and lends its unit to the bare numbers below it.
 */
export const columnsOf = (headings) => {
  const byKey = new Map();
  const byName = new Map();

  headings.forEach((heading, index) => {
    const words = wordsOf(heading);
    const unit = UNIT_WORDS.has(words.at(-1)) ? words.at(-1) : null;
    const keys = [words.join(''), unit && words.slice(0, -1).join('')];
    keys.filter((key) => key && !byKey.has(key)).forEach((key) => byKey.set(key, { index, unit }));
  });

  const find = (name) => {
    if (!byName.has(name)) byName.set(name, byKey.get(headingKey(name)));
    return byName.get(name);
  };

  return {
    has: (name) => Boolean(find(name)),

    /** Gives a function from a column's name to its text in this row, which is '' if it is missing. */
    cellsOf: (cells) => (name) => {
      const column = find(name);
      const text = cells[column?.index] ?? '';
      return column?.unit && BARE_NUMBER.test(text) ? `${text} ${column.unit}` : text;
    },
  };
};
