import { ENTRY_COLUMNS as COLUMNS } from '../../exports/entriesSheet.js';
import { unescapeFormula } from '../../exports/spreadsheet.js';
import { byActivity } from './byActivity.js';

const momentOf = (time, offset) => time && `${time} ${offset}`;

const readDetails = byActivity(COLUMNS.type, {
  breast: (cell) => ({
    type: 'breast',
    side: cell(COLUMNS.side),
    lastSide: cell(COLUMNS.lastSide),
    left: cell(COLUMNS.left),
    right: cell(COLUMNS.right),
  }),
  bottle: (cell) => ({
    type: 'bottle',
    volumes: [cell(COLUMNS.amountMl)],
    milk: cell(COLUMNS.milkType),
  }),
  nappy: (cell) => ({ type: 'nappy', nappy: cell(COLUMNS.nappy) }),
  sleep: () => ({ type: 'sleep' }),
  pump: (cell) => ({ type: 'pump', volumes: [cell(COLUMNS.amountMl)], side: cell(COLUMNS.side) }),
  solids: (cell) => ({
    type: 'solids',
    foods: cell(COLUMNS.foods),
    firstTries: cell(COLUMNS.firstTries),
  }),
  temperature: (cell) => ({ type: 'temperature', temperature: cell(COLUMNS.temperatureC) }),
  note: () => ({ type: 'note' }),
});

const readRow = (cell) => ({
  id: cell(COLUMNS.id),
  childId: cell(COLUMNS.childId),
  childName: cell(COLUMNS.child),
  start: momentOf(cell(COLUMNS.start), cell(COLUMNS.startOffset)),
  end: momentOf(cell(COLUMNS.end), cell(COLUMNS.endOffset)),
  note: cell(COLUMNS.note),
  ...readDetails(cell),
});

export const lullwren = [
  {
    columns: [COLUMNS.child, COLUMNS.type, COLUMNS.start, COLUMNS.nappy],
    read: (cell) => readRow((column) => unescapeFormula(cell(column))),
  },
];
