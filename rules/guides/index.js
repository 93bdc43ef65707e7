import { createLibrary } from './library.js';
import { priorFor } from './priors.js';
import { readQuestion } from './question.js';
import { isInScope } from './scope.js';

const LEAST_SHARE_OF_BEST = 0.25;

/**
 * Returns `search(text, { ageDays, pregnancyWeek })`, which gives the guides that fit a question or
 * a half-typed word, best first, and none for a question that the guides do not cover.
 * Calls of `search.prepareStep()` beforehand make the first search as quick as the rest.
 */
export const createGuideSearch = (guides) => {
  const library = createLibrary(guides);

  const search = (text, stage = {}) => {
    const { index, topics, speller } = library.open();

    const question = readQuestion(text, speller);
    const priorOf = priorFor(question, stage);
    const ranked = index
      .score(question.query)
      .map((fit, at) => ({
        guide: guides[at],
        fit,
        score: fit * priorOf(guides[at], topics[at]),
      }))
      .sort((a, b) => b.score - a.score);

    const [best] = ranked;
    if (!best || !isInScope(question, best.fit, index)) return [];
    return ranked
      .filter(({ score }) => score >= best.score * LEAST_SHARE_OF_BEST)
      .map(({ guide }) => guide);
  };

  return Object.assign(search, { prepareStep: library.prepareStep });
};
