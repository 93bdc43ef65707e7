import { randomLcg, randomNormal } from 'd3-random';

/** Chance that repeats: the same seed gives the same family. */
export const createRandom = (seed) => {
  const source = randomLcg(seed);
  const normal = randomNormal.source(source)();

  return {
    chance: (probability) => source() < probability,
    between: (least, most) => least + source() * (most - least),
    oneOf: (choices) => choices[Math.floor(source() * choices.length)],
    /** Near `usual`, by `spread` of it as a rule and never by more than twice that. */
    around: (usual, spread = 0.15) => usual * (1 + spread * Math.max(-2, Math.min(2, normal()))),
  };
};
