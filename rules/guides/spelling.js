import SearchableMap from 'minisearch/SearchableMap';

const SHORTEST_TYPO = 4;
const SHORTEST_WITH_WRONG_LETTER = 6;
const SHORTEST_WITH_TWO_SLIPS = 8;
const LONGEST_WORD = 24;
const MOST_COMPLETIONS = 12;

const lettersOf = (word) => [...word].sort().join('');

// Short words lie close to other real words ("brake", "brave"), so less is forgiven in them.
const isSlip = (typed, word, distance) => {
  if (lettersOf(typed) === lettersOf(word)) return true;
  if (distance === 2) return typed.length >= SHORTEST_WITH_TWO_SLIPS;
  return typed.length >= SHORTEST_WITH_WRONG_LETTER || word.length > typed.length;
};

/** Corrects and completes words from a list, preferring those that it holds most often. */
export const createSpeller = (words) => {
  // A typo seldom hits the first letter, and one small tree a letter is far quicker to search.
  const byInitial = new Map();
  words.forEach((word) => {
    if (!byInitial.has(word[0])) byInitial.set(word[0], new SearchableMap());
    byInitial.get(word[0]).update(word, (count = 0) => count + 1);
  });

  const correct = (typed) => {
    if (typed.length < SHORTEST_TYPO || typed.length > LONGEST_WORD) return typed;

    const [nearest] = [...(byInitial.get(typed[0])?.fuzzyGet(typed, 2) ?? [])]
      .map(([word, [count, distance]]) => ({ word, count, distance }))
      .filter(({ word, distance }) => isSlip(typed, word, distance))
      .sort((a, b) => a.distance - b.distance || b.count - a.count);
    return nearest?.word ?? typed;
  };

  const complete = (start) =>
    [...(byInitial.get(start[0])?.atPrefix(start) ?? [])]
      .sort(([, countA], [, countB]) => countB - countA)
      .slice(0, MOST_COMPLETIONS)
      .map(([word]) => word);

  return { correct, complete };
};
