import { derivedId } from '../records/index.js';
import { datesUpTo, SECOND, WEEK_DAYS } from '../time/index.js';

const GET_READY = 3 * SECOND;

export const exerciseDayId = (userId, date) => derivedId('exerciseDay', userId, date);

/** With no date to count from, only the gentlest stage has begun. */
export const hasStageBegun = (stage, { weeks, path }) => stage.fromWeek[path] <= (weeks ?? 0);

export const exerciseStageFor = (stages, recovery) =>
  stages.filter((stage) => hasStageBegun(stage, recovery)).at(-1);

/** Days are counted and never chained, so a day of rest breaks nothing. */
export const exerciseProgress = (exerciseDays, today) => {
  const activeDates = new Set(exerciseDays.map(({ date }) => date));
  const week = datesUpTo(today, WEEK_DAYS).map((date) => ({
    date,
    isActive: activeDates.has(date),
  }));

  return {
    week,
    daysThisWeek: week.filter(({ isActive }) => isActive).length,
    daysInAll: activeDates.size,
    doneToday: exerciseDays.find(({ date }) => date === today)?.exerciseIds ?? [],
  };
};

const roundLength = ({ hold, release }) => (hold.seconds + release.seconds) * SECOND;

export const exerciseLength = (timer) => GET_READY + timer.rounds * roundLength(timer);

const stepOf = (phase, round, timeLeft) => ({
  phase,
  round,
  secondsLeft: Math.ceil(timeLeft / SECOND),
});

/**
 * Where an exercise stands after `elapsed` milliseconds.
 *
 * @returns {{phase: 'ready' | 'hold' | 'release' | 'done', round: number, secondsLeft: number}}
 */
export const exerciseStepAt = (timer, elapsed) => {
  if (elapsed < GET_READY) return stepOf('ready', 1, GET_READY - elapsed);
  if (elapsed >= exerciseLength(timer)) return stepOf('done', timer.rounds, 0);

  const round = Math.floor((elapsed - GET_READY) / roundLength(timer)) + 1;
  const intoRound = (elapsed - GET_READY) % roundLength(timer);
  const holdLength = timer.hold.seconds * SECOND;

  return intoRound < holdLength
    ? stepOf('hold', round, holdLength - intoRound)
    : stepOf('release', round, roundLength(timer) - intoRound);
};
