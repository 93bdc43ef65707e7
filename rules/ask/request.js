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

const weekToSend = (child, { events, volumeUnit, now, timeZone }) => {
  if (!child || !isBorn(child)) return null;

  const { days, totals, averages, feedIntervalMs } = summariseWeek({
    child,
    events,
    now,
    timeZone,
  });
  return {
    days: days.map(figuresOf),
    totals: figuresOf(totals),
    averages: figuresOf(averages),
    feedIntervalMs,
    volumeUnit,
  };
};

/** Whom a typed question names, whom it is presumably about, and its text without their names. */
const readNames = (typed, { findNames, people, children, selectedChild, userId }) => {
  const names = findNames(typed, people);
  const named = children.filter(({ id }) => names.some(({ person }) => person.id === id));
  const presumed = named.find(({ id }) => id === selectedChild?.id) ?? named[0] ?? selectedChild;
  const question = replaceNames(typed, names, { childId: presumed?.id, userId });

  return { typed, question, named, presumed, hasNames: names.length > 0 };
};

// "Ben hit me" is plainer as "my partner hit me", and a wrongly replaced word must hide nothing.
const warningIn = ({ typed, question, named, hasNames }, { children, selectedChild, date }) => {
  const warning = findFamilyWarning(question, { children, named, date });
  if (warning || !hasNames) return warning;

  return findFamilyWarning(typed, { children, named: selectedChild ? [selectedChild] : [], date });
};

const problemWith = ({ typed, question }) => {
  const error = questionSchema.safeParse(typed).error ?? questionSchema.safeParse(question).error;

  return error?.issues[0].message;
};

/** A name, or a question about the log, settles whom it is about. Otherwise the guides do. */
const childAskedAbout = ({ question, named, presumed }, household) => {
  const { children, searchGuides, date } = household;
  const isSettled =
    named.length > 0 || figuresAskedFor(question, weekToSend(presumed, household)).length > 0;

  return isSettled
    ? presumed
    : childOrPregnancy(question, { selected: presumed, children, searchGuides, date });
};

const excerptsFor = (question, age, { searchGuides, country }) =>
  searchGuides(question, age)
    .slice(0, MOST_EXCERPTS)
    .map((guide) => ({
      guideId: guide.id,
      passages: bestPassages(guide, question, { country }).slice(0, PASSAGES_PER_EXCERPT),
    }));

/**
 * Decides on the phone what becomes of a typed question. Gives one of:
 * - `{warning}`: show the Help card, and send nothing
 * - `{problem}`: the key of a validation text
 * - `{request, child}`: the body for POST /ask, and whom it is about
 */
export const prepareQuestion = (typed, context) => {
  const household = {
    ...context,
    children: context.people.children.filter(({ archived }) => !archived),
    date: dateAt(context.now, context.timeZone),
  };
  const reading = readNames(typed, household);

  const warning = warningIn(reading, household);
  if (warning) return { warning };

  const problem = problemWith(reading);
  if (problem) return { problem };

  const { question } = reading;
  const child = childAskedAbout(reading, household);
  const age = child ? stageOn(child, household.date) : NO_AGE;
  const week = weekToSend(child, household);
  const excerpts = excerptsFor(question, age, household);

  return { request: { question, age, week, excerpts }, child };
};
