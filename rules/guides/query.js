import { isWeak, keysOf, pairsOf, readText, termsOfPair } from './terms.js';
import { BROADER_WORDS } from './words/broaderWords.js';

const PHRASE_REACH = 3;
const WEAK_TERM_WEIGHT = 0.5;
const WEAK_PAIR_WEIGHT = 0.65;
const LOOSE_PAIR_WEIGHT = 0.6;
const BROADER_TERM_WEIGHT = 0.7;

const broaderTerms = new Map(
  Object.entries(BROADER_WORDS).flatMap(([word, narrower]) =>
    keysOf(narrower).map((key) => [key, readText(word).terms[0]]),
  ),
);

export const hasBroaderTerm = (term) => broaderTerms.has(term);

const pairWeight = (pair) => (termsOfPair(pair).some(isWeak) ? WEAK_PAIR_WEIGHT : 1);

/** A question's terms, phrases and wordings, each with how much it says about the topic. */
export const queryOf = ({ terms, wordings }) =>
  new Map([
    ...[...terms, ...wordings]
      .filter(hasBroaderTerm)
      .map((term) => [broaderTerms.get(term), BROADER_TERM_WEIGHT]),
    ...terms.map((term) => [term, isWeak(term) ? WEAK_TERM_WEIGHT : 1]),
    ...pairsOf(terms, PHRASE_REACH).map((pair) => [pair, LOOSE_PAIR_WEIGHT * pairWeight(pair)]),
    ...pairsOf(terms, 1).map((pair) => [pair, pairWeight(pair)]),
    ...wordings.map((wording) => [wording, 1]),
  ]);
