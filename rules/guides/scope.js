import { distinct, isWeak, pairsOf, termsOf } from './terms.js';
import { OTHER_TOPICS } from './words/otherTopics.js';

const SCORE_PER_TERM = 1.5;
const SCORE_PER_UNKNOWN_TERM = 3;
const SCORE_PER_OTHER_TOPIC = 14;
const MOST_TERMS_COUNTED = 6;

const otherTopics = new Set(
  Object.values(OTHER_TOPICS)
    .flatMap((list) => list.split(',').map(termsOf))
    .flatMap((terms) => (terms.length === 1 ? terms : pairsOf(terms, 1))),
);

/**
 * The score that the best guide must reach for a question to be answered. One shared word is
 * enough for a one-word search, but not among words that no guide knows or that belong elsewhere.
 */
export const scoreNeeded = (terms, index) => {
  const telling = distinct(terms).filter((term) => !isWeak(term));
  const unknown = telling.filter((term) => !index.has(term));
  const elsewhere = distinct([...terms, ...pairsOf(terms, 1)]).filter((term) =>
    otherTopics.has(term),
  );

  const needed =
    SCORE_PER_TERM * telling.length +
    SCORE_PER_UNKNOWN_TERM * unknown.length +
    SCORE_PER_OTHER_TOPIC * elsewhere.length;
  return needed * Math.min(1, MOST_TERMS_COUNTED / telling.length);
};
