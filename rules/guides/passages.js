import { queryOf } from './query.js';
import { createTermIndex } from './termIndex.js';
import { pairsOf, readText } from './terms.js';

/** A guide's four parts and its note for the country (null if it has none), as Markdown. */
export const sectionsOf = ({ body, countryNotes }, country) => {
  const [, inShort, normal, helps, whenToAsk] = body.split(/^## .*$/m).map((part) => part.trim());
  const countryNote = countryNotes?.[country] ?? countryNotes?.other ?? null;
  return { inShort, normal, helps, whenToAsk, countryNote };
};

const plainLinesOf = (markdown) =>
  markdown
    .replace(/^- |\*\*/gm, '')
    .split('\n')
    .filter(Boolean);

export const bestPassages = (guide, question, { country } = {}) => {
  const { inShort, normal, helps, countryNote } = sectionsOf(guide, country);
  const passages = [inShort, normal, helps, countryNote ?? ''].flatMap(plainLinesOf);
  const index = createTermIndex(
    passages.map(readText).map(({ terms }) => ({ terms, pairs: pairsOf(terms, 2) })),
    { terms: 1, pairs: 0.4 },
  );
  const fitting = index
    .score(queryOf(readText(question)))
    .map((score, at) => ({ text: passages[at], score }))
    .filter(({ score }) => score >= 2)
    .sort((a, b) => b.score - a.score)
    .map(({ text }) => text);
  return fitting.length > 0 ? fitting : plainLinesOf(inShort);
};
