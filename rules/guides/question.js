import { queryOf } from './query.js';
import { readWords, wordsOf } from './terms.js';

const MOST_WORDS_COMPLETED = 3;
const COMPLETION_WEIGHT = 0.4;

const CHILD_WORDS = /\b(he|hes|him|his|she|shes|her|baby|babys|newborn|toddler|son|daughter)\b/;
const OWN_WORDS = /\b(i|im|ive|my|me|myself)\b/;
const PREGNANCY_WORDS = /\b(pregnant|pregnancy|trimester|expecting)\b/;

// A few words that end in a letter come from a search box, and the last may be unfinished.
const completionsFor = (text, typed, speller) =>
  typed.length <= MOST_WORDS_COMPLETED && /[a-z]$/i.test(text)
    ? speller.complete(typed.at(-1))
    : [];

/** Reads typed text as it was probably meant: what to look up, and whom it speaks of. */
export const readQuestion = (text, speller) => {
  const typed = wordsOf(text);
  const completions = completionsFor(text, typed, speller);
  const isUnfinished = completions.length > 0 && !speller.isWord(typed.at(-1));
  const words = speller.correct(isUnfinished ? [...typed.slice(0, -1), completions[0]] : typed);

  const reading = readWords(words);
  const guesses = completions.flatMap((word) => readWords([word]).terms);
  const sentence = words.join(' ');

  return {
    ...reading,
    query: new Map([...guesses.map((term) => [term, COMPLETION_WEIGHT]), ...queryOf(reading)]),
    namesChild: CHILD_WORDS.test(sentence),
    namesSelf: OWN_WORDS.test(sentence),
    namesPregnancy: PREGNANCY_WORDS.test(sentence),
  };
};
