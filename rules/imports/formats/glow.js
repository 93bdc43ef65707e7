const fileWith = (timeColumn, column, read) => ({
  columns: [timeColumn, column],
  usualDateOrder: 'monthFirst',
  read: (cell) => ({ start: cell(timeColumn), note: cell('Notes') || cell('Note'), ...read(cell) }),
});

export const glow = [
  fileWith('Time of feeding', 'Milk type', (cell) => ({
    type: 'bottle',
    milk: cell('Milk type'),
    volumes: [cell('Amount (ml)') || cell('Amount (oz)') || cell('Amount')],
  })),
  fileWith('Time of feeding', 'Ingredients', (cell) => ({
    type: 'solids',
    foods: cell('Ingredients'),
    note: cell("Baby's reaction"),
  })),
  fileWith('Diaper time', 'In the diaper', (cell) => ({
    type: 'nappy',
    nappy: cell('In the diaper'),
  })),
  fileWith('Begin time', 'End time', (cell) => ({ type: 'sleep', end: cell('End time') })),
];
