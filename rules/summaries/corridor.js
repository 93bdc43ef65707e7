import { quantile } from 'd3-array';

import { addDays, dateAt } from '../time/index.js';
import { daysLogging, summarise } from './index.js';

const FEWEST_CORRIDOR_DAYS = 3;

/** How far back logged days are looked for. Older ones describe a much younger child. */
export const CORRIDOR_LOOKBACK_DAYS = 28;

const CORRIDOR_DAYS = 14;
const FIGURES = ['feeds', 'bottleMl', 'breastMs'];

/**
 * Today's figures, and the middle half of what this child takes in a day. There are no corridors
 * until enough days are logged, and none for figures that this family does not use.
 */
export const needCorridor = ({ child, events, now, timeZone }) => {
  const to = dateAt(now, timeZone);
  const from = addDays(to, -CORRIDOR_LOOKBACK_DAYS);
  const { days } = summarise({ child, events, from, to, now, timeZone });
  const logged = daysLogging(days.slice(0, -1), 'feeds').slice(-CORRIDOR_DAYS);

  const corridorOf = (figure) => {
    const [low, high] = [0.25, 0.75].map((share) =>
      Math.round(quantile(logged, share, (day) => day[figure])),
    );
    return { figure, low, high };
  };

  const corridors = logged.length < FEWEST_CORRIDOR_DAYS ? [] : FIGURES.map(corridorOf);
  return { today: days.at(-1), corridors: corridors.filter(({ high }) => high > 0) };
};
