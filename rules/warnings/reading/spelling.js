import { distance } from 'fastest-levenshtein';

import { KEY_WORDS, NOT_TYPOS } from '../words/spelling.js';

const SHORTEST_WORD = 4;
const LONGEST_WORD = 24;
const LENGTH_FOR_TWO_SLIPS = 10;

const isSlipFor = (word, keyWord) => {
  const slips = keyWord.length >= LENGTH_FOR_TWO_SLIPS ? 2 : 1;
  if (word[0] !== keyWord[0] || Math.abs(word.length - keyWord.length) > slips) return false;
  return distance(word, keyWord) <= slips;
};

// "wkae" for "wake", "stif" for "stiff" and "limpp" for "limp".
const fumblesOf = (word) =>
  Array.from(word.slice(1)).flatMap((letter, index) => {
    const before = word.slice(0, index + 1);
    const after = word.slice(index + 2);
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    return [swapped, letter === after[0] ? before + after : before + letter + letter + after];
  });

const ENDINGS = { en: ['s'], de: ['e', 'n', 'en', 'm', 's'] };

// "sheet" for "sheets" and "blutigem" for "blutige".
const otherFormsOf = (word, language) =>
  ENDINGS[language].map((ending) =>
    word.endsWith(ending) ? word.slice(0, -ending.length) : word + ending,
  );

/**
 * What an unknown word may be a typo of. A swapped or doubled letter seldom makes another real word,
 * so that is tried for every word. Other slips often do, so they count only for the key words.
 */
export const respellingsOf = (word, languages, { hasWord }) => {
  if (word.length < SHORTEST_WORD || word.length > LONGEST_WORD || NOT_TYPOS.has(word)) return [];

  const fumbles = fumblesOf(word);
  return languages.flatMap((language) => [
    ...KEY_WORDS[language].filter((keyWord) => isSlipFor(word, keyWord)),
    ...[...fumbles, ...otherFormsOf(word, language)].filter((other) => hasWord(other, language)),
  ]);
};
