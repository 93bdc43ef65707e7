import SearchableMap from 'minisearch/SearchableMap';

import { stemOf, wordsOf } from './terms.js';
import { BROADER_WORDS } from './words/broaderWords.js';
import { OTHER_TOPICS } from './words/otherTopics.js';
import { STOP_WORDS, WEAK_WORDS } from './words/stopWords.js';
import { SYNONYMS } from './words/synonyms.js';

const SHORTEST_TYPO = 4;
const SHORTEST_WITH_WRONG_LETTER = 6;
const SHORTEST_WITH_TWO_SLIPS = 8;
const SHORTEST_PART = 3;
const LONGEST_WORD = 24;
const MOST_CORRECTIONS = 15;
const MOST_COMPLETIONS = 12;

const LISTED_WORDS = [
  ...[SYNONYMS, BROADER_WORDS, OTHER_TOPICS].flatMap((table) => Object.values(table)),
  ...STOP_WORDS,
  ...WEAK_WORDS,
];

const lettersOf = (word) => [...word].sort().join('');

// Short words lie close to other real words ("brake", "brave"), so less is forgiven in them.
const isSlip = (typed, word, distance) => {
  if (lettersOf(typed) === lettersOf(word)) return true;
  if (distance === 2) return typed.length >= SHORTEST_WITH_TWO_SLIPS;
  return typed.length >= SHORTEST_WITH_WRONG_LETTER || word.length > typed.length;
};

/** Corrects and completes words from those in `texts`, preferring the ones used most often. */
export const createSpeller = (texts) => {
  const phrases = [...texts, ...LISTED_WORDS].map(wordsOf);
  const counts = new Map();
  const runTogether = new Map();
  phrases.forEach((words) =>
    words.forEach((word, at) => {
      counts.set(word, (counts.get(word) ?? 0) + 1);
      const next = words[at + 1] ?? '';
      if (Math.min(word.length, next.length) >= SHORTEST_PART) {
        runTogether.set(word + next, [word, next]);
      }
    }),
  );
  const stems = new Set([...counts.keys()].map(stemOf));

  // A typo seldom hits the first letter, and one small tree a letter is far quicker to search.
  const byInitial = new Map();
  counts.forEach((count, word) => {
    if (!byInitial.has(word[0])) byInitial.set(word[0], new SearchableMap());
    byInitial.get(word[0]).set(word, count);
  });

  const mayBeTypo = (word) =>
    word.length >= SHORTEST_TYPO &&
    word.length <= LONGEST_WORD &&
    !counts.has(word) &&
    !stems.has(stemOf(word));

  const nearestTo = (typed) => {
    const [nearest] = [...(byInitial.get(typed[0])?.fuzzyGet(typed, 2) ?? [])]
      .map(([word, [count, distance]]) => ({ word, count, distance }))
      .filter(({ word, distance }) => isSlip(typed, word, distance))
      .sort((a, b) => a.distance - b.distance || b.count - a.count);
    return nearest?.word ?? typed;
  };

  // Text with more strange words than the limit is not misspelt English, and each costs a search.
  const correct = (words) => {
    const typos = [...new Set(words)].filter(mayBeTypo).slice(0, MOST_CORRECTIONS);
    const meant = new Map(typos.map((typo) => [typo, runTogether.get(typo) ?? nearestTo(typo)]));
    return words.flatMap((word) => meant.get(word) ?? word);
  };

  const complete = (start) =>
    [...(byInitial.get(start[0])?.atPrefix(start) ?? [])]
      .sort(([, countA], [, countB]) => countB - countA)
      .slice(0, MOST_COMPLETIONS)
      .map(([word]) => word);

  return { isWord: (word) => counts.has(word), correct, complete };
};
