import { stemmer } from 'stemmer';

import { PORTION_WORDS, STOP_WORDS, WEAK_WORDS } from './words/stopWords.js';
import { SYNONYMS } from './words/synonyms.js';

const LONGEST_SYNONYM = 3;
const MOST_STEMS_KEPT = 10_000;

// Stemming would make these the same as an unrelated word: "evening" is not "even".
const OWN_STEMS = new Map([
  ['evening', 'evening'],
  ['evenings', 'evening'],
  ['hardly', 'hardly'],
  ['news', 'news'],
  ['positive', 'positive'],
  ['teething', 'teething'],
]);

// Stemming is the slow part of reading, and the same few thousand words keep coming back.
const keptStems = new Map();

export const stemOf = (word) => {
  const stem = keptStems.get(word) ?? OWN_STEMS.get(word) ?? stemmer(word);
  if (keptStems.size < MOST_STEMS_KEPT) keptStems.set(word, stem);
  return stem;
};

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
const synonymStarts = new Set([...synonyms.keys()].map((variant) => variant.split(' ')[0]));

// "A glass of wine" asks about the wine.
const portions = new Set(PORTION_WORDS);
const isPortion = (words, at) => portions.has(words[at]) && words[at + 1] === 'of';

const synonymAt = (stems, start) => {
  if (!synonymStarts.has(stems[start])) return null;

  for (let length = LONGEST_SYNONYM; length > 0; length -= 1) {
    const meaning = synonyms.get(stems.slice(start, start + length).join(' '));
    if (meaning) return { meaning, length };
  }
  return null;
};

/**
 * What words are indexed and looked up by. `terms` are their stems, one for all synonyms and none
 * for stop words. `wordings` are neighbours in order, stop words included, which tell "my hair"
 * from "his hair" and "settling in" from "settling".
 */
export const readWords = (words) => {
  const stems = words.map(stemOf);
  const sequence = [];
  const terms = [];

  for (let at = 0; at < words.length;) {
    const { meaning, length } = synonymAt(stems, at) ?? { meaning: [stems[at]], length: 1 };
    sequence.push(...meaning);
    const isFiller = stopWords.has(words[at]) || isPortion(words, at);
    if (length > 1 || !isFiller) terms.push(...meaning);
    at += length;
  }
  return { terms, wordings: sequence.slice(1).map((stem, at) => `${sequence[at]}_${stem}`) };
};

export const readText = (text) => readWords(wordsOf(text));

/** The term or wording that stands for each entry of a comma-separated list of one or two words. */
export const keysOf = (list) =>
  list
    .split(',')
    .map(readText)
    .map(({ terms, wordings }) => wordings[0] ?? terms[0]);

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
