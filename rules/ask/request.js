import { isBorn, stageOn } from '../children/index.js';
import { bestPassages } from '../guides/passages.js';
import { summariseWeek } from '../summaries/index.js';
import { dateAt } from '../time/index.js';
import { findWarning } from '../warnings/index.js';
import { FIGURE_NAMES } from './describeLog.js';
import { MOST_EXCERPTS, PASSAGES_PER_EXCERPT } from './limits.js';
import { replaceNames } from './names.js';
import { questionSchema } from './schemas.js';

const NO_AGE = { ageDays: null, pregnancyWeek: null };

/** The selected child, unless the question names only a brother or sister. */
const childAskedAbout = (names, selected, children) => {
  const named = children.filter(
    ({ id, archived }) => !archived && names.some(({ person }) => person.id === id),
  );
  return named.find(({ id }) => id === selected?.id) ?? named[0] ?? selected;
};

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
  const ageOf = (child) => (child ? stageOn(child, dateAt(now, timeZone)) : NO_AGE);

  const names = findNames(typed, people);
  const child = childAskedAbout(names, selectedChild, people.children);
  const question = replaceNames(typed, names, { childId: child?.id, userId });
  const age = ageOf(child);

  // "Ben hit me" is plainer as "my partner hit me", and a wrongly replaced word must hide nothing.
  const warning =
    findWarning(question, age) ?? (names.length > 0 && findWarning(typed, ageOf(selectedChild)));
  if (warning) return { warning };

  const error = questionSchema.safeParse(typed).error ?? questionSchema.safeParse(question).error;
  if (error) return { problem: error.issues[0].message };

  const excerpts = searchGuides(question, age)
    .slice(0, MOST_EXCERPTS)
    .map((guide) => ({
      guideId: guide.id,
      passages: bestPassages(guide, question, { country }).slice(0, PASSAGES_PER_EXCERPT),
    }));
  const hasLog = child && isBorn(child);
  const week = hasLog ? weekToSend({ child, events, volumeUnit, now, timeZone }) : null;

  return { request: { question, age, week, excerpts }, child };
};
