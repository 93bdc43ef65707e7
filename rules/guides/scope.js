import { hasBroaderTerm } from './query.js';
import { isWeak, keysOf } from './terms.js';
import { OTHER_TOPICS } from './words/otherTopics.js';

const SCORE_PER_TERM = {
  aboutChild: { known: 0.2, unknown: 0.2, otherTopic: 3 },
  otherwise: { known: 0.8, unknown: 1.5, otherTopic: 7 },
};
const MOST_TERMS_COUNTED = 5;

const distinct = (items) => [...new Set(items)];

const otherTopics = new Set(Object.values(OTHER_TOPICS).flatMap(keysOf));

/**
 * The score that the best guide must beat for a question to be answered. One shared word is enough
 * for a one-word search or a question about the child, but not among words that no guide knows or
 * that belong to another subject.
 */
export const scoreToBeat = ({ terms, wordings, namesChild }, index) => {
  const telling = distinct(terms).filter((term) => !isWeak(term));
  const known = telling.filter((term) => index.has(term) || hasBroaderTerm(term));
  const elsewhere = distinct([...terms, ...wordings]).filter((term) => otherTopics.has(term));

  const perTerm = namesChild ? SCORE_PER_TERM.aboutChild : SCORE_PER_TERM.otherwise;
  const total =
    perTerm.known * known.length +
    perTerm.unknown * (telling.length - known.length) +
    perTerm.otherTopic * elsewhere.length;
  return total * Math.min(1, MOST_TERMS_COUNTED / telling.length);
};
