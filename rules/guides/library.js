import { createSpeller } from './spelling.js';
import { createTermIndex } from './termIndex.js';
import { isWeak, pairsOf, readText } from './terms.js';

const FIELD_WEIGHTS = {
  title: 0.2,
  names: 0.35,
  shortKeywords: 0.4,
  keywords: 1,
  keywordPairs: 0.8,
  keywordWordings: 0.25,
  text: 0.7,
};
const PHRASE_REACH = 2;
const TERMS_PER_TOPIC = 2;

const sentencesOf = ({ body, countryNotes = {} }) =>
  [body.replace(/^## .*$/gm, ''), ...Object.values(countryNotes)].join('\n').split(/[.;\n]+/);

const keywordsOf = ({ title, keywords }) => [title, ...keywords];

const termsIn = (phrases) => phrases.flatMap(({ terms }) => terms);

const pairsIn = (phrases) => phrases.flatMap(({ terms }) => pairsOf(terms, PHRASE_REACH));

// The shorter a keyword, the more surely each of its words names the topic.
const fieldsOf = (guide) => {
  const keywords = keywordsOf(guide).map(readText);
  const sentences = sentencesOf(guide).map(readText);

  return {
    title: readText(guide.title).terms,
    names: termsIn(keywords.filter(({ wordings }) => wordings.length === 0)),
    shortKeywords: termsIn(keywords.filter(({ wordings }) => wordings.length <= 1)),
    keywords: termsIn(keywords),
    keywordPairs: pairsIn(keywords),
    keywordWordings: keywords.flatMap(({ wordings }) => wordings),
    text: termsIn(sentences),
  };
};

/** "Tantrums, biting and limits" has three topics, each known by its first terms. */
const topicsOf = ({ title }) =>
  title
    .split(/,|:| and /)
    .map((topic) => readText(topic).terms.slice(0, TERMS_PER_TOPIC))
    .filter((terms) => !terms.every(isWeak));

/**
 * Everything that a search needs to know about the guides. Reading them takes a moment, so it is
 * done in short steps: `prepareStep` takes one, and `open` takes all that are left.
 */
export const createLibrary = (guides) => {
  const library = {
    index: createTermIndex([], FIELD_WEIGHTS),
    topics: guides.map(topicsOf),
    speller: null,
  };

  const learnSpelling = () => {
    library.speller = createSpeller([
      ...guides.flatMap(keywordsOf),
      ...guides.flatMap(sentencesOf),
    ]);
  };
  const steps = [...guides.map((guide) => () => library.index.add(fieldsOf(guide))), learnSpelling];

  const prepareStep = () => {
    steps.shift()?.();
    return { isDone: steps.length === 0 };
  };

  const open = () => {
    while (steps.length > 0) prepareStep();
    return library;
  };

  return { prepareStep, open };
};
