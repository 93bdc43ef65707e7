// Two versions of one record, and the one that must remain whichever arrives first.
import { nextUpdatedAt } from '../../rules/records/index.js';
import { MINUTE } from '../../rules/time/index.js';
import { bottleRecord, NOON } from './syncRecords.js';

const mergeCase = (title, { loser, winner }) => {
  const record = bottleRecord();
  return { title, loser: { ...record, ...loser }, winner: { ...record, ...winner } };
};

const fromFastClock = { updatedAt: NOON + 5 * MINUTE, deviceId: 'phone-z' };

const feedStoppedAt = (endAt, deviceId) => ({
  type: 'breast',
  amountMl: null,
  side: 'left',
  endAt,
  updatedAt: endAt,
  deviceId,
});

export const mergeCases = [
  mergeCase('the later edit wins', {
    loser: { deviceId: 'phone-z' },
    winner: { updatedAt: NOON + 1, amountMl: 120 },
  }),
  mergeCase('the greater device id breaks a tie', {
    loser: { deviceId: 'phone-a' },
    winner: { deviceId: 'phone-b', amountMl: 120 },
  }),
  mergeCase('device ids compare by character code, not by alphabet', {
    loser: { deviceId: 'Z' },
    winner: { deviceId: 'a', amountMl: 120 },
  }),
  mergeCase('a later deletion beats an edit', {
    loser: { amountMl: 120 },
    winner: { updatedAt: NOON + 1, deleted: true },
  }),
  mergeCase('a later undo beats a deletion', {
    loser: { deleted: true },
    winner: { updatedAt: NOON + 1 },
  }),
  mergeCase('the winner replaces the whole record', {
    loser: { note: 'Spat half of it out' },
    winner: { updatedAt: NOON + 1 },
  }),
  mergeCase('a correction beats the entry of a phone whose clock is fast', {
    loser: fromFastClock,
    winner: { updatedAt: nextUpdatedAt(fromFastClock, NOON + MINUTE), amountMl: 120 },
  }),
  mergeCase('a feed that both parents stop ends once', {
    loser: feedStoppedAt(NOON + 15 * MINUTE, 'phone-b'),
    winner: feedStoppedAt(NOON + 16 * MINUTE, 'phone-a'),
  }),
];
