import { stemmer } from 'stemmer';

import { STOP_WORDS, WEAK_WORDS } from './words/stopWords.js';
import { SYNONYMS } from './words/synonyms.js';

const LONGEST_SYNONYM = 3;

// Stemming would make these the same as an unrelated word: "evening" is not "even".
const UNSTEMMED = new Map([
  ['evening', 'evening'],
  ['evenings', 'evening'],
  ['teething', 'teething'],
  ['positive', 'positive'],
  ['useful', 'useful'],
  ['hardly', 'hardly'],
  ['lately', 'lately'],
]);

const stemOf = (word) => UNSTEMMED.get(word) ?? stemmer(word);

/** Lower-case words without accents or apostrophes, with digits apart from letters. */
export const wordsOf = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .match(/[a-zß]+|\d+/g) ?? [];

const stemsOf = (text) => wordsOf(text).map(stemOf);

const stopWords = new Set(STOP_WORDS);
const weakTerms = new Set(WEAK_WORDS.map(stemOf));
const synonyms = new Map(
  Object.entries(SYNONYMS).flatMap(([word, variants]) =>
    variants.split(',').map((variant) => [stemsOf(variant).join(' '), stemsOf(word)]),
  ),
);

const synonymAt = (stems, start) => {
  for (let length = LONGEST_SYNONYM; length > 0; length -= 1) {
    const terms = synonyms.get(stems.slice(start, start + length).join(' '));
    if (terms) return { terms, length };
  }
  return null;
};

/** The terms that words are indexed and looked up by: stems, one for all synonyms, no stop words. */
export const termsOfWords = (words) => {
  const stems = words.map(stemOf);
  const terms = [];

  for (let at = 0; at < words.length;) {
    const synonym = synonymAt(stems, at);
    if (synonym) terms.push(...synonym.terms);
    else if (!stopWords.has(words[at])) terms.push(stems[at]);
    at += synonym?.length ?? 1;
  }
  return terms;
};

export const termsOf = (text) => termsOfWords(wordsOf(text));

export const isWeak = (term) => weakTerms.has(term) || /^(\d+|.)$/.test(term);

/**
 * Phrases, as pairs of terms at most `reach` apart. A pair has no order, so "sore nipples" is
 * found in "my nipples are so sore".
 */
export const pairsOf = (terms, reach) =>
  terms.flatMap((term, at) =>
    terms
      .slice(at + 1, at + 1 + reach)
      .filter((other) => other !== term)
      .map((other) => (term < other ? `${term}+${other}` : `${other}+${term}`)),
  );

export const termsOfPair = (pair) => pair.split('+');

export const distinct = (items) => [...new Set(items)];
