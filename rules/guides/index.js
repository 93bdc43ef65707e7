import { indexLibrary } from './library.js';
import { priorFor } from './priors.js';
import { queryOf } from './query.js';
import { scoreNeeded } from './scope.js';
import { termsOf, termsOfWords, wordsOf } from './terms.js';

const LEAST_SHARE_OF_BEST = 0.25;
const MOST_WORDS_COMPLETED = 3;
const COMPLETION_WEIGHT = 0.4;

const isKnown = (word, index) => termsOfWords([word]).every(index.has);

// A few words that end in a letter come from a search box, and the last may be unfinished.
const completionsFor = (text, words, speller) =>
  words.length <= MOST_WORDS_COMPLETED && /[a-z]$/i.test(text)
    ? speller.complete(words.at(-1))
    : [];

const readQuestion = (text, { index, speller }) => {
  const typed = wordsOf(text);
  const completions = completionsFor(text, typed, speller);
  const words = typed.map((word, at) => {
    if (isKnown(word, index)) return word;
    const isUnfinished =
      at === typed.length - 1 && completions.length > 0 && !completions.includes(word);
    return isUnfinished ? completions[0] : speller.correct(word);
  });

  const terms = termsOfWords(words);
  const guesses = completions.flatMap(termsOf).map((term) => [term, COMPLETION_WEIGHT]);
  return { words, terms, query: new Map([...guesses, ...queryOf(terms)]) };
};

/**
 * Returns `search(text, { ageDays, pregnancyWeek })`, which gives the guides that fit a question or
 * a half-typed word, best first, and none for a question that the guides do not cover.
 */
export const createGuideSearch = (guides) => {
  let library;

  return (text, stage = {}) => {
    library ??= indexLibrary(guides);

    const { words, terms, query } = readQuestion(text, library);
    const priorOf = priorFor(words, stage);
    const ranked = library.index
      .score(query)
      .map((score, at) => ({ guide: guides[at], score: score * priorOf(guides[at]) }))
      .sort((a, b) => b.score - a.score);

    const best = ranked[0]?.score ?? 0;
    if (best <= scoreNeeded(terms, library.index)) return [];
    return ranked
      .filter(({ score }) => score >= best * LEAST_SHARE_OF_BEST)
      .map(({ guide }) => guide);
  };
};
