import { datesOfWeeks } from '../../../rules/pregnancy/index.js';
import { exerciseDayId, moodEntryId } from '../../../rules/recovery/index.js';
import { addDays, datesBetween } from '../../../rules/time/index.js';

const NOTES = { 2: 'Hardly slept. Everything took twice as long.', 5: 'A long walk in the sun.' };
const SCORES = [2, 3, 3, 3, 4, 4, 4, 4, 5];
const DIARY_FROM_WEEK = 26;

/** The first parent's private diary. */
export const recovery = ({ child, parentIds: [userId], today, random }) => {
  const from = child.birthDate ?? datesOfWeeks(child, DIARY_FROM_WEEK).from;

  const moodOn = (date) => {
    const score = random.oneOf(SCORES);
    return { kind: 'moodEntry', id: moodEntryId(userId, date), date, score, note: NOTES[score] };
  };

  const exercisesOn = (date) => ({
    kind: 'exerciseDay',
    id: exerciseDayId(userId, date),
    date,
    exerciseIds: ['gentle-squeeze'],
  });

  return datesBetween(from, addDays(today, -1))
    .flatMap((date) => [
      random.chance(0.85) && moodOn(date),
      random.chance(0.6) && exercisesOn(date),
    ])
    .filter(Boolean);
};
