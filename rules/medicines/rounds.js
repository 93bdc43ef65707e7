// A round is a slot on one day: the thing that is ticked off, and that a reminder is for.
import { addDays, dateAt, DAY, instantAt, MINUTES_PER_DAY } from '../time/index.js';
import { isInUseOn } from './plan.js';
import { dosesOf, slotsOf } from './slots.js';

const MOST_MINUTES_EARLY = 3 * 60;
const MOST_MINUTES_AFTER = 6 * 60;

/**
 * A slot's day turns at midnight, unless that is close to its usual time. A 23:50 dose that is
 * given at 00:10 is last night's, and must neither show as missing nor use up tonight's.
 */
const dayStartOf = ({ usualTime }) =>
  Math.min(0, usualTime - MOST_MINUTES_EARLY) +
  Math.max(0, usualTime + MOST_MINUTES_AFTER - MINUTES_PER_DAY);

export const roundOn = (slot, date, timeZone) => {
  const from = instantAt(date, dayStartOf(slot), timeZone);
  const until = instantAt(addDays(date, 1), dayStartOf(slot), timeZone);

  return {
    slot,
    date,
    until,
    dueAt: instantAt(date, slot.usualTime, timeZone),
    doses: slot.doses.filter(({ takenAt }) => takenAt >= from && takenAt < until),
  };
};

export const roundAt = (slot, instant, timeZone) =>
  [-1, 0, 1]
    .map((days) => roundOn(slot, addDays(dateAt(instant, timeZone), days), timeZone))
    .find(({ until }) => instant < until);

/** Whether a round falls between the medicine's first day and its last. */
export const isInCourse = (round, medicine, timeZone) =>
  isInUseOn(medicine, round.date) && round.date >= dateAt(medicine.startedAt, timeZone);

/** What there is to tick off now, one round for each daily dose. */
export const currentRounds = ({ medicine, doses, now, timeZone }) => {
  const firstDate = dateAt(medicine.startedAt, timeZone);
  const fromFirstDate = (round) =>
    round.date < firstDate && round.doses.length === 0
      ? roundOn(round.slot, firstDate, timeZone)
      : round;

  return slotsOf({ medicine, doses, timeZone })
    .map((slot) => fromFirstDate(roundAt(slot, now, timeZone)))
    .filter((round) => isInUseOn(medicine, round.date));
};

export const dosesInLastDay = ({ medicine, doses, now }) =>
  dosesOf(medicine, doses).filter(({ takenAt }) => takenAt > now - DAY);
