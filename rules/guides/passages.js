import { queryOf } from './query.js';
import { readForm } from './questionForms.js';
import { plainLinesOf, sectionsOf } from './sections.js';
import { createSpeller } from './spelling.js';
import { createTermIndex } from './termIndex.js';
import { isWeak, pairsOf, readText, readWords, wordsOf } from './terms.js';

const FIELD_WEIGHTS = { terms: 1, pairs: 0.5 };
const PHRASE_REACH = 2;

const LEAST_SCORE = 1;
const LEAST_SHARE_OF_BEST = 0.6;
const WEAK_TERM_SHARE = 0.5;

// The summary answers a general question best, and the country note holds what applies at home.
const PART_WEIGHTS = { inShort: 1.2, normal: 1, helps: 1, countryNote: 1.2 };

const indexPassages = (guide, country) => {
  const sections = sectionsOf(guide, country);
  const passages = Object.keys(PART_WEIGHTS).flatMap((part) =>
    plainLinesOf(sections[part] ?? '').map((text) => ({ part, text, terms: readText(text).terms })),
  );
  const documents = passages.map(({ terms }) => ({ terms, pairs: pairsOf(terms, PHRASE_REACH) }));

  return {
    country,
    passages,
    index: createTermIndex(documents, FIELD_WEIGHTS),
    speller: createSpeller([...passages.map(({ text }) => text), ...guide.keywords]),
  };
};

const indexed = new WeakMap();

const indexedFor = (guide, country) => {
  if (indexed.get(guide)?.country !== country) indexed.set(guide, indexPassages(guide, country));
  return indexed.get(guide);
};

// Among a dozen passages nearly every word is rare, so weak words need holding down further.
const sharpen = (query) =>
  new Map(
    [...query].map(([term, weight]) => [term, isWeak(term) ? weight * WEAK_TERM_SHARE : weight]),
  );

const rankPassages = ({ passages, index, speller }, question) => {
  const { form, subject } = readForm(question);
  const reading = readWords(speller.correct(wordsOf(subject)));
  const subjectTerms = [...new Set(reading.terms)].filter(
    (term) => index.has(term) && !isWeak(term),
  );

  const query = queryOf(reading);
  const fits = index.score(sharpen(query));

  return passages
    .map((passage, at) => {
      const isOnSubject = passage.terms.some((term) => query.has(term) && !isWeak(term));
      const bonus = form.isAnsweredBy(passage) ? form.bonus : 0;
      return {
        ...passage,
        score: isOnSubject ? PART_WEIGHTS[passage.part] * (fits[at] + bonus) : 0,
        coversSubject: isOnSubject && subjectTerms.every((term) => passage.terms.includes(term)),
      };
    })
    .sort((a, b) => b.score - a.score);
};

/**
 * The guide's paragraphs and bullets that bear on a question, as plain text, best first, or else
 * its summary. The when-to-ask part is never among them, since every answer ends with it.
 */
export const bestPassages = (guide, question, { country = 'other' } = {}) => {
  const ranked = rankPassages(indexedFor(guide, country), question);
  const least = Math.max(LEAST_SCORE, ranked[0].score * LEAST_SHARE_OF_BEST);
  const summary = ranked.find(({ part }) => part === 'inShort');
  const [best = summary, ...others] = ranked.filter(({ score }) => score >= least);

  // National advice qualifies the general kind, so a note that applies comes second at the latest.
  const notes = ranked.filter(
    ({ part, score, coversSubject }) => part === 'countryNote' && (score >= least || coversSubject),
  );
  return [...new Set([best, ...notes, ...others])].map(({ text }) => text);
};
