import { isBorn, stageOn } from '../children/index.js';
import { bestPassages } from '../guides/passages.js';
import { summariseWeek } from '../summaries/index.js';
import { dateAt } from '../time/index.js';
import { FIGURE_NAMES } from './describeLog.js';
import { figuresAskedFor } from './figures.js';
import { MOST_EXCERPTS, PASSAGES_PER_EXCERPT } from './limits.js';
import { replaceNames } from './names.js';
import { questionSchema } from './schemas.js';
import { childOrPregnancy, findFamilyWarning } from './subject.js';

const NO_AGE = { ageDays: null, pregnancyWeek: null };

// Picked by name, so that nothing added to the summary leaves the phone unasked.
const figuresOf = (summary) =>
  Object.fromEntries(FIGURE_NAMES.map((name) => [name, summary[name]]));

const weekToSend = ({ volumeUnit, ...log }) => {
  const { days, totals, averages, feedIntervalMs } = summariseWeek(log);
  return {
    days: days.map(figuresOf),
    totals: figuresOf(totals),
    averages: figuresOf(averages),
    feedIntervalMs,
    volumeUnit,
  };
};

/**
 * Decides on the phone what becomes of a typed question. Gives one of:
 * - `{warning}`: show the Help card, and send nothing
 * - `{problem}`: the key of a validation text
 * - `{request, child}`: the body for POST /ask, and whom it is about
 */
export const prepareQuestion = (typed, { findNames, searchGuides, ...household }) => {
  const { people, selectedChild, userId, country, events, volumeUnit, now, timeZone } = household;
  const date = dateAt(now, timeZone);
  const children = people.children.filter(({ archived }) => !archived);

  const names = findNames(typed, people);
  const named = children.filter(({ id }) => names.some(({ person }) => person.id === id));
  const presumed = named.find(({ id }) => id === selectedChild?.id) ?? named[0] ?? selectedChild;
  const question = replaceNames(typed, names, { childId: presumed?.id, userId });

  // "Ben hit me" is plainer as "my partner hit me", and a wrongly replaced word must hide nothing.
  const warning =
    findFamilyWarning(question, { children, named, date }) ??
    (names.length > 0 &&
      findFamilyWarning(typed, { children, named: [selectedChild].filter(Boolean), date }));
  if (warning) return { warning };

  const error = questionSchema.safeParse(typed).error ?? questionSchema.safeParse(question).error;
  if (error) return { problem: error.issues[0].message };

  const weekOf = (child) =>
    child && isBorn(child) ? weekToSend({ child, events, volumeUnit, now, timeZone }) : null;
  const isSettled = named.length > 0 || figuresAskedFor(question, weekOf(presumed)).length > 0;
  const child = isSettled
    ? presumed
    : childOrPregnancy(question, { selected: presumed, children, searchGuides, date });
  const age = child ? stageOn(child, date) : NO_AGE;

  const excerpts = searchGuides(question, age)
    .slice(0, MOST_EXCERPTS)
    .map((guide) => ({
      guideId: guide.id,
      passages: bestPassages(guide, question, { country }).slice(0, PASSAGES_PER_EXCERPT),
    }));

  return { request: { question, age, week: weekOf(child), excerpts }, child };
};
