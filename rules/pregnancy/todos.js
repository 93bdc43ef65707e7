import { derivedId } from '../records/index.js';

// Someone who joins in week 30 should not be met by every suggestion since week 4.
const WEEKS_A_SUGGESTION_LINGERS = 2;

export const isOwnTodo = (todo) => todo.code == null;

/** The suggested to-dos with their ticks, and the parents' own, in order of week. */
export const listTodos = ({ childId, weeks, records }) => {
  const ticks = new Map(records.map((record) => [record.code, record]));

  const suggested = weeks.flatMap(({ week, todos }) =>
    todos.map(({ code, text }) => ({
      id: derivedId('pregnancyTodo', childId, code),
      childId,
      code,
      week,
      text,
      done: ticks.get(code)?.done ?? false,
      updatedAt: ticks.get(code)?.updatedAt,
    })),
  );
  const own = records.filter(isOwnTodo).sort((a, b) => a.text.localeCompare(b.text));

  return [...suggested, ...own].sort((a, b) => a.week - b.week);
};

/**
 * Whether a to-do belongs to this week or carries over from an earlier one. One that was ticked
 * `since` a given instant stays too, so that it does not vanish from under the thumb.
 */
export const isTodoCurrent = (todo, { week, since }) => {
  if (todo.week >= week) return todo.week === week;

  const lingers = isOwnTodo(todo) || week - todo.week <= WEEKS_A_SUGGESTION_LINGERS;
  return lingers && (!todo.done || todo.updatedAt >= since);
};
