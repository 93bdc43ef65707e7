import { notBeforeBirth } from '../children/index.js';
import { addMonths, datesBetween } from '../time/index.js';
import { ageOriginOn, developmentMonthsOn, itemsForAge } from './age.js';

const REST_DAYS = 7;

/** Goes round the phase's ideas, passing over those of the week before. */
const nextRestedIdea = (ideas, previous, earlierDays) => {
  const resting = earlierDays.slice(-REST_DAYS);
  const start = ideas.indexOf(previous) + 1;
  return [...ideas.slice(start), ...ideas.slice(0, start)].find((idea) => !resting.includes(idea));
};

/**
 * The play of the day for a born child, and the one that "another idea" leads to.
 *
 * The phase is replayed from its first day with the parents' choices, so every phone that holds
 * the same records finds the same idea. An idea belongs to one phase, so a new phase repeats none.
 *
 * @param {object[]} choices Live `playChoice` records.
 */
export const playOn = (child, date, playIdeas, choices) => {
  const ideas = itemsForAge(playIdeas, developmentMonthsOn(child, date));
  const phaseStart = addMonths(ageOriginOn(child, date), ideas[0].fromMonths);
  const days = datesBetween(notBeforeBirth(child, phaseStart), notBeforeBirth(child, date));
  const chosenIdByDate = new Map(
    choices
      .filter((choice) => choice.childId === child.id)
      .map((choice) => [choice.date, choice.ideaId]),
  );

  const played = [];
  for (const day of days) {
    const chosen = ideas.find(({ id }) => id === chosenIdByDate.get(day));
    played.push(chosen ?? nextRestedIdea(ideas, played.at(-1), played));
  }

  const idea = played.pop();
  return { idea, another: nextRestedIdea(ideas, idea, played) };
};
