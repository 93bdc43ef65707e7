import { isBorn } from '../../../rules/children/index.js';
import { leapSignTick, leapWindowOn, milestoneTick } from '../../../rules/development/index.js';
import { addDays } from '../../../rules/time/index.js';
import { leaps } from '../../../src/data/leaps/index.js';

const SIGNS_SEEN = 2;

const AGE_DAYS_BY_MILESTONE = {
  smile: 41,
  laugh: 93,
  grab: 118,
  roll: 139,
  taste: 175,
  sits: 198,
  tooth: 215,
  'stands-with-help': 247,
  crawls: 262,
  'walks-with-help': 295,
  wave: 310,
  point: 338,
  'stands-alone': 349,
  word: 371,
  'walks-alone': 392,
  'two-words': 630,
  jump: 790,
};

export const development = ({ child, today }) => {
  if (!isBorn(child)) return [];

  const signs = leaps
    .filter((leap) => leapWindowOn(child, today, leap).status !== 'ahead')
    .flatMap(({ number, signs: all }) =>
      all.slice(0, SIGNS_SEEN).map(({ id }) => leapSignTick(child.id, number, id)),
    );

  const reached = Object.entries(AGE_DAYS_BY_MILESTONE)
    .map(([id, ageDays]) => milestoneTick(child.id, id, addDays(child.birthDate, ageDays)))
    .filter(({ date }) => date <= today);

  return [
    ...signs.map((tick) => ({ kind: 'leapSign', ...tick })),
    ...reached.map((tick) => ({ kind: 'milestone', ...tick })),
  ];
};
