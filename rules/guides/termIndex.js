import MiniSearch from 'minisearch';

const BM25 = { k: 0.55, b: 0.3, d: 0 };
const SPREAD_PENALTY = 0.15;
// Below 1, so that two words that fit outweigh one striking word said in passing.
const DAMPING = 0.75;

/**
 * A BM25 index of documents whose fields are lists of terms. `boost` names and weighs the fields.
 * A query is a Map from term to weight, and its scores come in the order of the documents.
 * More documents can be added, up to the first query.
 */
export const createTermIndex = (documents, boost) => {
  const fields = Object.keys(boost);
  const index = new MiniSearch({
    fields,
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost, bm25: BM25 },
  });

  const known = new Set();
  const has = (term) => known.has(term);

  const add = (document) => {
    index.add({ ...document, id: index.documentCount });
    fields.forEach((field) => document[field].forEach((term) => known.add(term)));
  };
  documents.forEach(add);

  const lookUp = (term) => {
    const matches = index.search(term);
    // BM25 judges rarity within a field, where even a common word is rare among the titles.
    const rarity = matches.length ** -SPREAD_PENALTY;
    return matches.map(({ id, score }) => ({ id, fit: (rarity * score) ** DAMPING }));
  };

  const matchesByTerm = new Map();
  const matchesOf = (term) => {
    if (!matchesByTerm.has(term)) matchesByTerm.set(term, lookUp(term));
    return matchesByTerm.get(term);
  };

  // MiniSearch multiplies a score by the number of terms matched, which would let several common
  // words beat the one that matters. So terms are looked up one by one and added.
  const score = (query) => {
    const scores = Array(index.documentCount).fill(0);
    query.forEach((weight, term) => {
      if (!has(term)) return;
      for (const { id, fit } of matchesOf(term)) scores[id] += weight * fit;
    });
    return scores;
  };

  return { add, has, score };
};
