import { HOUR, MINUTE } from '../time/index.js';

const STEP = 5 * MINUTE;
const LOOSE_OVER = 3 * HOUR;

export const roundToStep = (time) => Math.round(time / STEP) * STEP;

/** A forecast's window as it is shown: never more exact than it can be. */
export const shownWindow = ({ windowStart, windowEnd }, now) => {
  const start = roundToStep(windowStart);
  const end = roundToStep(windowEnd);
  const whileNotPast = now < start ? 'ahead' : 'open';
  return {
    start,
    end,
    isLoose: end - start > LOOSE_OVER,
    phase: now > end ? 'past' : whileNotPast,
  };
};
