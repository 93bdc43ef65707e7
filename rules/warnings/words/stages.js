// Tests of who the text is about. An age that is not known never rules a sign out.
import { EIGHT_WEEKS, SIX_MONTHS, THREE_MONTHS } from '../temperature.js';

const TERM_WEEK = 37;

const upTo =
  (days) =>
  ({ ageDays, mayHaveChild }) =>
    ageDays === null ? mayHaveChild : ageDays <= days;

export const underOneMonth = upTo(31);
export const underEightWeeks = upTo(EIGHT_WEEKS);
export const underThreeMonths = upTo(THREE_MONTHS);
export const underSixMonths = upTo(SIX_MONTHS);
export const underOneYear = upTo(365);
export const childIsBorn = upTo(Infinity);

// A diary kept with neither a child nor a pregnancy may follow a loss.
export const mayBePregnant = ({ ageDays, isPregnant, isDiary }) =>
  isPregnant || (ageDays === null && !isDiary);

export const fromWeek = (week) => (situation) =>
  mayBePregnant(situation) && (situation.latestWeek ?? week) >= week;

export const beforeWeek = (week) => (situation) =>
  mayBePregnant(situation) && (situation.earliestWeek ?? 0) < week;

export const beforeTerm = beforeWeek(TERM_WEEK);

export const inDiary = ({ isDiary }) => isDiary;
export const inQuestion = ({ isDiary }) => !isDiary;
