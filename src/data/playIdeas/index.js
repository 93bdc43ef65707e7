import { beforeTheDueDate } from './beforeTheDueDate.js';
import { cooing } from './cooing.js';
import { cruising } from './cruising.js';
import { exploring } from './exploring.js';
import { imagining } from './imagining.js';
import { newborn } from './newborn.js';
import { reaching } from './reaching.js';
import { sitting } from './sitting.js';
import { toddling } from './toddling.js';

const phase = (fromMonths, toMonths, ideas) =>
  ideas.map((idea) => ({ ...idea, fromMonths, toMonths }));

/**
 * Every idea takes under five minutes and needs no materials; `care` is its safety note. A phase
 * needs at least nine, so that a week passes without a repeat and there is still another to offer.
 */
export const playIdeas = [
  ...phase(-5, 0, beforeTheDueDate),
  ...phase(0, 2, newborn),
  ...phase(2, 4, cooing),
  ...phase(4, 6, reaching),
  ...phase(6, 9, sitting),
  ...phase(9, 12, cruising),
  ...phase(12, 18, toddling),
  ...phase(18, 24, exploring),
  ...phase(24, 36, imagining),
];
