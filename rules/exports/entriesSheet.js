import { asCounted } from '../care/index.js';
import { MINUTE } from '../time/index.js';
import { localTime, toCsv, utcOffset } from './spreadsheet.js';

/** Import knows the file by these headings, so they are never translated. */
export const ENTRY_COLUMNS = {
  child: 'Child',
  type: 'Type',
  start: 'Start',
  end: 'End',
  duration: 'Duration (min)',
  side: 'Side',
  left: 'Left (min)',
  right: 'Right (min)',
  lastSide: 'Last side',
  amountMl: 'Amount (ml)',
  milkType: 'Milk',
  nappy: 'Nappy',
  foods: 'Foods',
  firstTries: 'First tries',
  temperatureC: 'Temperature (°C)',
  note: 'Note',
  author: 'Logged by',
  startOffset: 'Start offset',
  endOffset: 'End offset',
  id: 'Entry id',
  childId: 'Child id',
};

const inMinutes = (duration) => duration && Number((duration / MINUTE).toFixed(2));

export const entriesSheet = (events, { nameOf, now, timeZone }) => {
  const cellsOf = ({ startAt, endAt, ...event }) => ({
    ...event,
    child: nameOf(event.childId),
    author: nameOf(event.authorId),
    start: localTime(startAt, timeZone),
    startOffset: utcOffset(startAt, timeZone),
    end: endAt && localTime(endAt, timeZone),
    endOffset: endAt && utcOffset(endAt, timeZone),
    duration: endAt && inMinutes(endAt - startAt),
    left: inMinutes(event.leftMs),
    right: inMinutes(event.rightMs),
    foods: event.foods?.join(', '),
    firstTries: event.firstTries?.join(', '),
  });

  const rows = events
    .map((event) => cellsOf(asCounted(event, now)))
    .map((cells) => Object.keys(ENTRY_COLUMNS).map((column) => cells[column]));
  return toCsv(Object.values(ENTRY_COLUMNS), rows);
};
