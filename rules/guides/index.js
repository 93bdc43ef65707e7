import { indexLibrary } from './library.js';
import { priorFor } from './priors.js';
import { readQuestion } from './question.js';
import { isInScope } from './scope.js';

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
      .map((fit, at) => ({
        guide: guides[at],
        fit,
        score: fit * priorOf(guides[at], library.topics[at]),
      }))
      .sort((a, b) => b.score - a.score);

    const [best] = ranked;
    if (!best || !isInScope(question, best.fit, library.index)) return [];
    return ranked
      .filter(({ score }) => score >= best.score * LEAST_SHARE_OF_BEST)
      .map(({ guide }) => guide);
  };
};
