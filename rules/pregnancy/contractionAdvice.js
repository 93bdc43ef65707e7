// The limits follow NHS Kingston Maternity's advice in "Labour has started, what next?".
import { gestationOn, TERM_WEEK } from '../children/index.js';
import { dateAt, HOUR, MINUTE } from '../time/index.js';
import { inLastHour, withoutRepeats } from './contractions.js';

const TOO_LONG = 2 * MINUTE;
const TOO_FREQUENT = { count: 6, within: 10 * MINUTE };
// Three contractions, five minutes apart on average. The slack is for a thumb that is a little late.
const REGULAR = { count: 3, within: 10.5 * MINUTE };

// Germany has no national rule, and clinics there may want to hear sooner.
const STEADY = { countries: ['DE'], interval: 10 * MINUTE, lasting: HOUR };

export const phonesWhenSteady = (country) => STEADY.countries.includes(country);

const isTooLong = ({ startAt, endAt }, now) => (endAt ?? now) - startAt > TOO_LONG;

const hasRun = (contractions, { count, within }) =>
  contractions
    .slice(count - 1)
    .some((last, firstIndex) => last.startAt - contractions[firstIndex].startAt <= within);

const hasBeenSteady = (contractions, now) => {
  const runStarts = contractions.filter(({ interval }) => (interval ?? Infinity) > STEADY.interval);
  const runEnd = Math.min(now, contractions.at(-1).startAt + STEADY.interval);
  return runEnd - runStarts.at(-1).startAt >= STEADY.lasting;
};

/**
 * Why the maternity unit should be phoned now. Null only means that the timings give no reason:
 * it must never be worded as "too early to phone".
 *
 * @returns {'preterm' | 'tooLong' | 'tooFrequent' | 'regular' | 'steady' | null}
 */
export const findReasonToPhone = ({ contractions, child, country, now, timeZone }) => {
  if (gestationOn(child, dateAt(now, timeZone)).weeks < TERM_WEEK) return 'preterm';

  const recent = inLastHour(contractions, now);
  if (recent.length === 0) return null;
  if (recent.some((contraction) => isTooLong(contraction, now))) return 'tooLong';
  if (hasRun(withoutRepeats(recent), TOO_FREQUENT)) return 'tooFrequent';
  if (hasRun(withoutRepeats(recent), REGULAR)) return 'regular';
  if (phonesWhenSteady(country) && hasBeenSteady(withoutRepeats(contractions), now)) {
    return 'steady';
  }
  return null;
};
