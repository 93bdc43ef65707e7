import { isWeak, pairsOf, termsOfPair } from './terms.js';

const PHRASE_REACH = 3;
const WEAK_TERM_WEIGHT = 0.25;
const PAIR_WEIGHT_BY_WEAK_TERMS = [1, 0.7, 0.4];
const LOOSE_PAIR_WEIGHT = 0.6;

const pairWeight = (pair) => PAIR_WEIGHT_BY_WEAK_TERMS[termsOfPair(pair).filter(isWeak).length];

/** A question's terms and phrases, each with how much it says about the topic. */
export const queryOf = (terms) =>
  new Map([
    ...terms.map((term) => [term, isWeak(term) ? WEAK_TERM_WEIGHT : 1]),
    ...pairsOf(terms, PHRASE_REACH).map((pair) => [pair, LOOSE_PAIR_WEIGHT * pairWeight(pair)]),
    ...pairsOf(terms, 1).map((pair) => [pair, pairWeight(pair)]),
  ]);
