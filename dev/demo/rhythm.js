import { scaleLinear } from 'd3-scale';

// A plausible baby, and no guidance. Durations are minutes.
const AGE_DAYS = [0, 42, 90, 180, 365, 730];
const BY_AGE = {
  awake: [55, 70, 90, 135, 205, 330],
  nap: [100, 75, 60, 65, 75, 95],
  longestSleep: [150, 215, 320, 420, 570, 660],
  nightSleep: [125, 150, 170, 200, 240, 300],
  feedGap: [145, 160, 175, 200, 270, 420],
  breastfeed: [26, 22, 17, 13, 10, 8],
  nappyGap: [150, 165, 175, 195, 220, 240],
  bottleMl: [50, 105, 135, 175, 190, 190],
};

const scales = Object.entries(BY_AGE).map(([name, values]) => [
  name,
  scaleLinear(AGE_DAYS, values).clamp(true),
]);

export const rhythmAt = (ageDays) =>
  Object.fromEntries(scales.map(([name, scale]) => [name, scale(ageDays)]));
