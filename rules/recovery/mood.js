// A diary and not a screening test: the limits only decide when to mention support.
import { mean } from 'd3-array';

import { derivedId } from '../records/index.js';
import { datesUpTo, WEEK_DAYS } from '../time/index.js';

export const MOOD_SCORES = [1, 2, 3, 4, 5];

const HIGHEST_LOW_SCORE = 2;
const LOW_DAYS = { inAWeek: 3, inAFortnight: 5 };
const FEWEST_DAYS_TO_COMPARE = 3;
const NOTICEABLE_CHANGE = 0.5;

export const moodEntryId = (userId, date) => derivedId('moodEntry', userId, date);

const scoresOf = (days) => days.map(({ score }) => score).filter((score) => score !== null);

const countLow = (days) => scoresOf(days).filter((score) => score <= HIGHEST_LOW_SCORE).length;

const directionOf = (weekBefore, thisWeek) => {
  if (Math.min(weekBefore.length, thisWeek.length) < FEWEST_DAYS_TO_COMPARE) return null;

  const change = mean(thisWeek) - mean(weekBefore);
  if (Math.abs(change) < NOTICEABLE_CHANGE) return 'level';
  return change > 0 ? 'lighter' : 'heavier';
};

/** The last 14 days' scores, how this week compares with the last, and whether several were low. */
export const moodTrend = (entries, today) => {
  const scoreByDate = new Map(entries.map(({ date, score }) => [date, score]));
  const days = datesUpTo(today, 2 * WEEK_DAYS).map((date) => ({
    date,
    score: scoreByDate.get(date) ?? null,
  }));
  const weekBefore = days.slice(0, WEEK_DAYS);
  const thisWeek = days.slice(WEEK_DAYS);

  return {
    days,
    checkIns: scoresOf(days).length,
    direction: directionOf(scoresOf(weekBefore), scoresOf(thisWeek)),
    hasSeveralLowDays:
      countLow(thisWeek) >= LOW_DAYS.inAWeek || countLow(days) >= LOW_DAYS.inAFortnight,
  };
};
