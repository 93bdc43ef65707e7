// Baby Tracker by Nighp writes one file for each type of entry.

// These files have an Amount or a Duration too, and must not pass for bottles or sleeps.
const OTHER_COLUMNS = [
  'Medication',
  'Medication name',
  'Medicine',
  'Supplement',
  'Other activity',
  'Activity',
];
const OTHER_FILE_NAME = /_(medic|supplement|other|activit|vaccin|milestone|growth)/i;

const MILK_IN_FILE_NAME = /formula|expressed|pumped/i;

const entryOf = (cell) => ({
  childName: cell('Baby'),
  start: cell('Time'),
  note: cell('Note') || cell('Notes'),
});

const sidesOf = (cell) => ({
  firstSide: cell('Start side'),
  left: cell('Left duration'),
  right: cell('Right duration'),
  duration: cell('Total duration') || cell('Total'),
});

const fileWith = (column, read) => ({
  columns: ['Baby', 'Time', column],
  read: (cell, fileName) =>
    OTHER_FILE_NAME.test(fileName) ? {} : { ...entryOf(cell), ...read(cell, fileName) },
});

const readPumping = (cell) => {
  const total = cell('Total amount') || cell('Amount');
  const volumes = total ? [total] : [cell('Left amount'), cell('Right amount')];
  return { ...entryOf(cell), ...sidesOf(cell), type: 'pump', volumes };
};

const skip = () => ({});

export const babyTracker = [
  ...OTHER_COLUMNS.map((column) => fileWith(column, skip)),
  { columns: ['Time', 'Left amount'], read: readPumping },
  { columns: ['Time', 'Total amount'], read: readPumping },
  { columns: ['Time', 'Left duration', 'Amount'], read: readPumping },
  fileWith('Left duration', (cell) => ({ type: 'breast', ...sidesOf(cell) })),
  fileWith('Status', (cell) => ({ type: 'nappy', nappy: cell('Status') })),
  fileWith('Temperature', (cell) => ({ type: 'temperature', temperature: cell('Temperature') })),
  fileWith('Food', (cell) => ({ type: 'solids', foods: cell('Food') })),
  fileWith('Amount', (cell, fileName) => ({
    type: 'bottle',
    volumes: [cell('Amount')],
    milk: MILK_IN_FILE_NAME.exec(fileName)?.[0],
  })),
  fileWith('Duration', (cell) => ({ type: 'sleep', duration: cell('Duration') })),
  fileWith('Note', skip),
];
