import { queryOf } from './query.js';
import { readText, readWords, wordsOf } from './terms.js';

const MOST_WORDS_COMPLETED = 3;
const COMPLETION_WEIGHT = 0.4;

// In "a runny nose since starting nursery", the nursery is only the background.
const BACKGROUND = /\bsince( \w+){1,3}/g;
const BACKGROUND_WEIGHT = 0.5;

const CHILD_WORDS = /\b(he|hes|him|his|she|shes|her|baby|babys|newborn|toddler|son|daughter)\b/;
const OWN_WORDS = /\b(i|im|ive|my|me|myself)\b/;
const PREGNANCY_WORDS = /\b(pregnant|pregnancy|trimester|expecting)\b/;

// A few words that end in a letter come from a search box, and the last may be unfinished.
const completionsFor = (text, typed, speller) =>
  typed.length <= MOST_WORDS_COMPLETED && /[a-z]$/i.test(text)
    ? speller.complete(typed.at(-1))
    : [];

const weighed = (terms, weight) => terms.map((term) => [term, weight]);

/** Reads typed text as it was probably meant: what to look up, and whom it speaks of. */
export const readQuestion = (text, speller) => {
  const typed = wordsOf(text);
  const completions = completionsFor(text, typed, speller);
  const isUnfinished = completions.length > 0 && !speller.isWord(typed.at(-1));
  const words = speller.correct(isUnfinished ? [...typed.slice(0, -1), completions[0]] : typed);

  const reading = readWords(words);
  const guesses = completions.flatMap((word) => readWords([word]).terms);
  const sentence = words.join(' ');
  const background = (sentence.match(BACKGROUND) ?? []).flatMap((clause) => readText(clause).terms);

  return {
    ...reading,
    wordCount: words.length,
    query: new Map([
      ...weighed(guesses, COMPLETION_WEIGHT),
      ...queryOf(reading),
      ...weighed(background, BACKGROUND_WEIGHT),
    ]),
    namesChild: CHILD_WORDS.test(sentence),
    namesSelf: OWN_WORDS.test(sentence),
    namesPregnancy: PREGNANCY_WORDS.test(sentence),
  };
};
