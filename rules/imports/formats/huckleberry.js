import { byActivity } from './byActivity.js';

const conditionsOf = (cell) => [cell('Start Condition'), cell('End Condition')];

/** "00:14R" is 14 minutes on the right. */
const timeOn = (letter, cell) =>
  conditionsOf(cell)
    .find((text) => text.toUpperCase().endsWith(letter))
    ?.slice(0, -1)
    .trim();

const readFeed = byActivity('Start Location', {
  Breast: (cell) => ({
    type: 'breast',
    left: timeOn('L', cell),
    right: timeOn('R', cell),
    duration: cell('Duration'),
  }),
  Bottle: (cell) => ({
    type: 'bottle',
    milk: cell('Start Condition'),
    volumes: [cell('End Condition')],
  }),
});

// The columns change their meaning with the type: a nappy has its colour under Duration.
const readActivity = byActivity('Type', {
  Feed: readFeed,
  Sleep: (cell) => ({ type: 'sleep', duration: cell('Duration') }),
  Diaper: (cell) => ({ type: 'nappy', nappy: cell('End Condition') }),
  Pump: (cell) => ({ type: 'pump', volumes: conditionsOf(cell), duration: cell('Duration') }),
  Solids: (cell) => ({ type: 'solids', foods: cell('Start Condition') }),
  Temp: (cell) => ({ type: 'temperature', temperature: cell('Start Condition') }),
});

export const huckleberry = [
  {
    columns: ['Type', 'Start', 'Start Condition', 'Start Location', 'End Condition'],
    read: (cell) => ({
      start: cell('Start'),
      end: cell('End'),
      note: cell('Notes'),
      ...readActivity(cell),
    }),
  },
];
