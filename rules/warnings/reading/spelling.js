import { distance } from 'fastest-levenshtein';

import { KEY_WORDS, NOT_TYPOS } from '../words/spelling.js';
import { addTo } from './lexicon.js';

const SHORTEST_WORD = 4;
const LONGEST_WORD = 24;
const LENGTH_FOR_TWO_SLIPS = 9;

const keyWordsByInitial = new Map();
for (const [language, keyWords] of Object.entries(KEY_WORDS)) {
  keyWords.forEach((keyWord) => addTo(keyWordsByInitial, keyWord[0], { keyWord, language }));
}

const isSlipFor = (word, keyWord) => {
  const slips = keyWord.length >= LENGTH_FOR_TWO_SLIPS ? 2 : 1;
  return Math.abs(word.length - keyWord.length) <= slips && distance(word, keyWord) <= slips;
};

const keyWordsLike = (word, textLanguage) =>
  (keyWordsByInitial.get(word[0]) ?? [])
    .filter(({ language }) => (textLanguage ?? language) === language)
    .map(({ keyWord }) => keyWord)
    .filter((keyWord) => isSlipFor(word, keyWord));

const withLettersSwapped = (word) =>
  Array.from({ length: word.length - 2 }, (_, index) => {
    const at = index + 1;
    return word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2);
  });

/**
 * What an unknown word may be a typo of. Swapped letters seldom make another real word, so they are
 * tried for every word; a wrong, missing or extra letter often does, so only for the key words.
 */
export const respellingsOf = (word, language) => {
  if (word.length < SHORTEST_WORD || word.length > LONGEST_WORD) return [];
  if (/^\d/.test(word) || NOT_TYPOS.has(word)) return [];
  return [...keyWordsLike(word, language), ...withLettersSwapped(word)];
};
