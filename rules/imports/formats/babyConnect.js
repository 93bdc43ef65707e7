// Units and sides stand only in a sentence: "Ida drank 4 oz of formula", "Ida nursed (11m left)".
import { byActivity } from './byActivity.js';

const VOLUME = /([\d.,]{1,10})\s?(ml|oz)\b/i;
const DEGREES = /\d{2,3}(?:[.,]\d+)?/;
const TIME_ON = {
  left: /((?:\d{1,3} ?(?:h|min|m|s) ?){1,3}) left/i,
  right: /((?:\d{1,3} ?(?:h|min|m|s) ?){1,3}) right/i,
};

const volumesOf = (cell) => {
  const [, amount = '', unit = ''] = VOLUME.exec(cell('Text')) ?? [];
  const quantity = cell('Quantity') || amount;
  return [VOLUME.test(quantity) ? quantity : quantity + unit];
};

// Without the name, since Poonam's nappy need not be a dirty one.
const sentenceOf = (cell) => cell('Text').replace(/^\S+/, '');

const inWords = (type) => (cell) => ({
  type,
  note: [cell('Text'), cell('Notes')].filter(Boolean).join('\n'),
});

const readActivity = byActivity('Activity', {
  Bottle: (cell) => ({ type: 'bottle', volumes: volumesOf(cell), milk: cell('Extra data') }),
  Nursing: (cell) => ({
    type: 'breast',
    side: sentenceOf(cell),
    left: TIME_ON.left.exec(cell('Text'))?.[1],
    right: TIME_ON.right.exec(cell('Text'))?.[1],
  }),
  Sleep: () => ({ type: 'sleep' }),
  Diaper: (cell) => ({ type: 'nappy', nappy: cell('Extra data') || sentenceOf(cell) }),
  Pumping: (cell) => ({ type: 'pump', volumes: volumesOf(cell), side: sentenceOf(cell) }),
  Temperature: (cell) => ({
    type: 'temperature',
    temperature: cell('Quantity') || DEGREES.exec(cell('Text'))?.[0],
  }),
  Solid: inWords('solids'),
  'Solid Food': inWords('solids'),
  Diary: inWords('note'),
  Note: inWords('note'),
});

const fileWith = (startColumn) => ({
  columns: [startColumn, 'Activity', 'Text'],
  read: (cell) => ({
    childName: cell('Child Name'),
    start: cell(startColumn),
    end: cell('End Time'),
    duration: cell('Duration'),
    note: cell('Notes'),
    ...readActivity(cell),
  }),
});

export const babyConnect = [fileWith('Start Time'), fileWith('Date and Time')];
