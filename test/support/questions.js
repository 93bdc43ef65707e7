// Questions as a phone prepares them, for a household with one baby and a steady week behind it.
import { composeAnswer } from '../../rules/ask/compose.js';
import { gatherFacts } from '../../rules/ask/facts.js';
import { createNameFinder } from '../../rules/ask/names.js';
import { prepareQuestion } from '../../rules/ask/request.js';
import { createGuideSearch } from '../../rules/guides/index.js';
import { addDays, HOUR, instantAt, MINUTE } from '../../rules/time/index.js';
import { guides } from '../../src/data/guides/index.js';
import { usualRanges } from '../../src/data/usualRanges/index.js';

const TIME_ZONE = 'Europe/Berlin';
const TODAY = '2026-03-12';
const NOW = instantAt(TODAY, 12 * 60, TIME_ZONE);

const findNames = createNameFinder(guides);
const searchGuides = createGuideSearch(guides);

export const babyAged = (ageDays, name = 'Mila') => {
  const birthDate = addDays(TODAY, -ageDays);
  return { id: name, name, mode: 'baby', birthDate, dueDate: birthDate };
};

export const pregnancyInWeek = (week) => ({
  id: 'bump',
  name: '',
  mode: 'pregnancy',
  dueDate: addDays(TODAY, (40 - week) * 7),
});

/** Every three hours until noon today: 100 ml, a wet nappy, and 1 h 50 min of sleep. */
export const steadyLog = ({ id: childId }, days = 7) =>
  Array.from({ length: days * 8 - 4 }, (_, index) => NOW - (index + 1) * 3 * HOUR)
    .reverse()
    .flatMap((startAt) => [
      { childId, type: 'bottle', startAt, amountMl: 100 },
      { childId, type: 'nappy', startAt: startAt + 20 * MINUTE, nappy: 'wet' },
      { childId, type: 'sleep', startAt: startAt + HOUR, endAt: startAt + 170 * MINUTE },
    ]);

export const prepare = (typed, { child = babyAged(60), people, ...overrides } = {}) =>
  prepareQuestion(typed, {
    findNames,
    searchGuides,
    people: { children: child ? [child] : [], members: [], contacts: [], ...people },
    selectedChild: child,
    events: child ? steadyLog(child) : [],
    userId: 'asker',
    country: 'DE',
    volumeUnit: 'ml',
    now: NOW,
    timeZone: TIME_ZONE,
    ...overrides,
  });

export const askRequest = (typed = 'How much tummy time should we do?', options) =>
  prepare(typed, options).request;

export const composeFor = (request, country = 'DE') =>
  composeAnswer(gatherFacts(request, { guides, usualRanges, country }));

export const answerTo = (typed, options) =>
  composeFor(askRequest(typed, options), options?.country);
