// A spreadsheet may write 1 as TRUE, in its own language.
const TICKED = /^(1([.,]0+)?|true|yes|wahr|vrai|waar|vero|verdadero)$/i;
const UNTICKED = /^(0([.,]0+)?|false|no|falsch|faux|onwaar|falso)?$/i;

const fileWith = (columns, read) => ({
  columns: ['child_id', ...columns],
  read: (cell) => ({
    childId: cell('child_id'),
    childName: cell('child_first_name'),
    start: cell('start') || cell('time'),
    end: cell('end'),
    note: cell('notes') || cell('note'),
    ...read(cell),
  }),
});

const readFeeding = (cell) => {
  if (/solid/i.test(cell('type'))) return { type: 'solids' };
  if (/breast/i.test(cell('method'))) return { type: 'breast', side: cell('method') };
  return { type: 'bottle', milk: cell('type'), volumes: [cell('amount')] };
};

const readNappy = (cell) => {
  const ticks = Object.entries({ wet: cell('wet'), dirty: cell('solid') });
  const isReadable = ticks.every(([, tick]) => TICKED.test(tick) || UNTICKED.test(tick));
  const contents = ticks.filter(([, tick]) => TICKED.test(tick)).map(([name]) => name);
  return { type: 'nappy', nappy: isReadable ? contents.join(' ') || 'dry' : '' };
};

const skip = () => ({});

export const babyBuddy = [
  fileWith(['start', 'type', 'method'], readFeeding),
  fileWith(['time', 'wet', 'solid'], readNappy),
  fileWith(['time', 'temperature'], (cell) => ({
    type: 'temperature',
    temperature: cell('temperature'),
  })),
  fileWith(['time', 'note'], () => ({ type: 'note' })),
  // Tummy time, which would otherwise pass for sleep.
  fileWith(['milestone'], skip),
  // Feedings or nappies that have lost a column, which would otherwise pass for pumping.
  ...['type', 'method', 'color'].map((column) => fileWith([column], skip)),
  fileWith(['amount'], (cell) => ({ type: 'pump', volumes: [cell('amount')] })),
  fileWith(['start', 'end'], () => ({ type: 'sleep' })),
  fileWith(['date'], skip),
  fileWith(['time'], skip),
];
