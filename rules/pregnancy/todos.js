import { derivedId } from '../records/index.js';

// Someone who joins in week 30 should not be met by every suggestion since week 4.
const WEEKS_A_SUGGESTION_LINGERS = 2;

export const isOwnTodo = (todo) => todo.code == null;

/** The suggested to-dos with their ticks, and the parents' own, in order of week. */
export const listTodos = ({ childId, weeks, records }) => {
  const doneCodes = new Set(records.filter(({ done }) => done).map(({ code }) => code));

  const suggested = weeks.flatMap(({ week, todos }) =>
    todos.map(({ code, text }) => ({
      id: derivedId('pregnancyTodo', childId, code),
      childId,
      code,
      week,
      text,
      done: doneCodes.has(code),
    })),
  );
  const own = records.filter(isOwnTodo).sort((a, b) => a.text.localeCompare(b.text));

  return [...suggested, ...own].sort((a, b) => a.week - b.week);
};

const carriesOver = (todo, week) =>
  !todo.done &&
  todo.week < week &&
  (isOwnTodo(todo) || week - todo.week <= WEEKS_A_SUGGESTION_LINGERS);

/** Whether a to-do belongs to this week, or is still open from an earlier one. */
export const isTodoCurrent = (todo, week) => todo.week === week || carriesOver(todo, week);
