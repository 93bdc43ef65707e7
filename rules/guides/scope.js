import { hasBroaderTerm } from './query.js';
import { isWeak, keysOf } from './terms.js';
import { OTHER_TOPICS } from './words/otherTopics.js';

// How much better the best guide must fit for each cause of doubt, and how many of each count.
const DOUBT = {
  words: { each: 0.35, most: 5 },
  terms: { each: 0.2, most: 40 },
  unknownTerms: { each: 0.7, most: 3 },
  otherTopics: { each: 4, most: 3 },
};
const DOUBT_LEFT_WITH_CHILD = 0.6;

// "Is this normal?" shares its words with many guides and asks about none of them. Shorter text is
// a search being typed, and longer text can show its subject through its wording alone.
const VAGUE = { fewestWords: 3, mostWords: 5, doubt: 2 };

const otherTopicKeys = new Set(Object.values(OTHER_TOPICS).flatMap(keysOf));

const distinct = (items) => [...new Set(items)];

const doubtFrom = (count, { each, most }) => each * Math.min(count, most);

/**
 * Whether the best guide's fit is more than chance. One shared word is enough for a one-word
 * search, but not among words that no guide knows or that belong to another subject.
 */
export const isInScope = ({ terms, wordings, wordCount, namesChild }, fit, index) => {
  const telling = distinct(terms).filter((term) => !isWeak(term));
  const unknown = telling.filter((term) => !index.has(term) && !hasBroaderTerm(term));
  const otherTopics = distinct([...terms, ...wordings]).filter((key) => otherTopicKeys.has(key));

  const doubt =
    doubtFrom(wordCount, DOUBT.words) +
    doubtFrom(telling.length, DOUBT.terms) +
    doubtFrom(unknown.length, DOUBT.unknownTerms) +
    doubtFrom(otherTopics.length, DOUBT.otherTopics);
  const isVague =
    telling.length === 0 && wordCount >= VAGUE.fewestWords && wordCount <= VAGUE.mostWords;

  return fit > doubt * (namesChild ? DOUBT_LEFT_WITH_CHILD : 1) + (isVague ? VAGUE.doubt : 0);
};
