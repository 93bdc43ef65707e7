// The free plan's questions. A day ends only once its midnight has passed and the household's date
// has moved on, so no change of time zone brings a second allowance for it.
import { FREE_QUESTIONS_A_DAY } from '../../rules/ask/limits.js';
import { addDays, dateAt, startOfDate } from '../../rules/time/index.js';
import { ApiError } from '../http/errors.js';

const DAY_HAS_ENDED = 'ends_at <= now() AND day < $2';

const endOf = (day, timeZone) => startOfDate(addDays(day, 1), timeZone);

/** Resolves to `{remaining, resetsAt}`, or to null where there is no limit. */
export const readQuota = async (database, userId, { plan, timeZone }) => {
  if (plan === 'plus') return null;

  const today = dateAt(Date.now(), timeZone);
  const counted = await database.row(
    `SELECT day, count, ends_at AS "endsAt" FROM question_counts
     WHERE user_id = $1 AND NOT (${DAY_HAS_ENDED})`,
    [userId, today],
  );
  const { day, count, endsAt } = counted ?? { day: today, count: 0, endsAt: 0 };
  return {
    remaining: FREE_QUESTIONS_A_DAY - count,
    resetsAt: Math.max(endsAt, endOf(day, timeZone)),
  };
};

/** Takes one question or refuses. Resolves to a function that gives it back. */
export const spendQuestion = async (database, userId, household) => {
  if (household.plan === 'plus') return async () => {};

  const today = dateAt(Date.now(), household.timeZone);
  await database.query(`DELETE FROM question_counts WHERE user_id = $1 AND ${DAY_HAS_ENDED}`, [
    userId,
    today,
  ]);
  const spent = await database.row(
    `INSERT INTO question_counts AS old (user_id, day, ends_at, count) VALUES ($1, $2, $3, 1)
     ON CONFLICT (user_id) DO UPDATE SET count = old.count + 1 WHERE old.count < $4
     RETURNING day`,
    [userId, today, new Date(endOf(today, household.timeZone)), FREE_QUESTIONS_A_DAY],
  );
  if (!spent) {
    const { resetsAt } = await readQuota(database, userId, household);
    throw new ApiError('questionLimit', { retryAt: resetsAt });
  }

  return () =>
    database.query('UPDATE question_counts SET count = count - 1 WHERE user_id = $1 AND day = $2', [
      userId,
      spent.day,
    ]);
};
