// Each reader of a number gives null for an empty cell, and NaN for one that it cannot read.
import { sum } from 'd3-array';

import { HOUR, MINUTE, SECOND } from '../time/index.js';
import { parseDecimal, toStored } from '../units/index.js';

const VOLUME = /^([\d.,]+)\s*(?:(ml)|(?:fl\.?\s*)?(oz))?\.?$/i;
const CLOCK_DURATION = /^(\d+):(\d\d)(?::(\d\d)(?:\.\d+)?)?$/;
const DURATION_PART = /([\d.,]{1,20})\s?(h|m|s)[a-z]*\.?,?\s*/gi;
const DURATION_UNITS = { h: HOUR, m: MINUTE, s: SECOND };

export const lacksUnit = (text) => parseDecimal(text) > 0;

/** "120ml" or "4,5 oz" in ml. */
export const readVolume = (text, unitIfNone = 'ml') => {
  if (!text) return null;
  const [, amount, ml, oz] = VOLUME.exec(text) ?? [];
  return amount ? toStored(parseDecimal(amount), (ml ?? oz ?? unitIfNone).toLowerCase()) : NaN;
};

/** "15", "2 hrs 29 min", "1h05m", "00:14" or "0:14:00" in milliseconds. */
export const readDuration = (text) => {
  if (!text) return null;

  const [clock, hours, minutes, seconds = 0] = CLOCK_DURATION.exec(text) ?? [];
  if (clock) return hours * HOUR + minutes * MINUTE + seconds * SECOND;
  if (text.replace(DURATION_PART, '') !== '') return toStored(parseDecimal(text), 'min');

  const parts = [...text.matchAll(DURATION_PART)].map(
    ([, amount, unit]) => parseDecimal(amount) * DURATION_UNITS[unit.toLowerCase()],
  );
  return Math.round(totalOf(parts));
};

/** A sum that stays unreadable if a part is. */
export const totalOf = (amounts) => (amounts.some(Number.isNaN) ? NaN : sum(amounts));

/** Null for any other milk, and for a mix. */
export const readMilkType = (text = '') => {
  const isFormula = /formula/i.test(text);
  const isBreastMilk = /breast|expressed|pumped|^milk$/i.test(text);
  if (isFormula === isBreastMilk) return null;
  return isFormula ? 'formula' : 'breast';
};

const eitherOrBoth = (text, patterns) => {
  const found = Object.keys(patterns).filter((name) => patterns[name].test(text));
  return found.length > 1 || /both|mixed/i.test(text) ? 'both' : (found[0] ?? null);
};

export const readSide = (text = '') => eitherOrBoth(text, { left: /\bleft/i, right: /\bright/i });

export const readNappy = (text) =>
  eitherOrBoth(text, { wet: /\b(wet|pee)/i, dirty: /\b(dirty|poo|bm)/i });

export const isDryNappy = (text) => /^(dry|clean)\b/i.test(text);
