import { indexLibrary } from './library.js';
import { priorFor } from './priors.js';
import { readQuestion } from './question.js';
import { scoreToBeat } from './scope.js';

const LEAST_SHARE_OF_BEST = 0.25;

/**
 * Returns `search(text, { ageDays, pregnancyWeek })`, which gives the guides that fit a question or
 * a half-typed word, best first, and none for a question that the guides do not cover.
 */
export const createGuideSearch = (guides) => {
  let library;

  return (text, stage = {}) => {
    library ??= indexLibrary(guides);

    const question = readQuestion(text, library.speller);
    const priorOf = priorFor(question, stage);
    const ranked = library.index
      .score(question.query)
      .map((score, at) => ({ guide: guides[at], score: score * priorOf(guides[at]) }))
      .sort((a, b) => b.score - a.score);

    const best = ranked[0]?.score ?? 0;
    if (best <= scoreToBeat(question, library.index)) return [];
    return ranked
      .filter(({ score }) => score >= best * LEAST_SHARE_OF_BEST)
      .map(({ guide }) => guide);
  };
};
