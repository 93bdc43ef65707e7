import { createSpeller } from './spelling.js';
import { createTermIndex } from './termIndex.js';
import { pairsOf, termsOf, wordsOf } from './terms.js';
import { OTHER_TOPICS } from './words/otherTopics.js';
import { STOP_WORDS } from './words/stopWords.js';
import { SYNONYMS } from './words/synonyms.js';

const FIELD_WEIGHTS = {
  title: 0.4,
  names: 0.5,
  topic: 1,
  topicPairs: 0.8,
  text: 0.7,
  textPairs: 0.25,
};
const PHRASE_REACH = 2;

const textOf = ({ body, countryNotes = {} }) =>
  [body.replace(/^## .*$/gm, ''), ...Object.values(countryNotes)].join('\n');

const pairsIn = (phrases) => phrases.flatMap((terms) => pairsOf(terms, PHRASE_REACH));

const fieldsOf = (guide) => {
  const keywords = [guide.title, ...guide.keywords].map(termsOf);
  const sentences = textOf(guide)
    .split(/[.;\n]/)
    .map(termsOf);

  return {
    title: termsOf(guide.title),
    // A word that is a keyword by itself names the topic more surely than part of a phrase does.
    names: keywords.filter((terms) => terms.length === 1).flat(),
    topic: keywords.flat(),
    topicPairs: pairsIn(keywords),
    text: sentences.flat(),
    textPairs: pairsIn(sentences),
  };
};

const vocabularyOf = (guides) =>
  [
    ...guides.flatMap((guide) => [guide.title, ...guide.keywords, textOf(guide)]),
    ...Object.values(SYNONYMS),
    ...Object.values(OTHER_TOPICS),
    ...STOP_WORDS,
  ].flatMap(wordsOf);

export const indexLibrary = (guides) => ({
  index: createTermIndex(guides.map(fieldsOf), FIELD_WEIGHTS),
  speller: createSpeller(vocabularyOf(guides)),
});
