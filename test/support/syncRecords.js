// Whole records, as a phone sends them to /sync.
import { randomUUID } from 'node:crypto';

export const NOON = Date.parse('2026-03-02T12:00:00Z');

const build = (kind, fields) => (overrides) => ({
  kind,
  id: randomUUID(),
  updatedAt: NOON,
  deviceId: 'phone-a',
  deleted: false,
  ...fields,
  ...overrides,
});

export const bottleRecord = build('careEvent', {
  childId: 'child-1',
  type: 'bottle',
  startAt: NOON,
  amountMl: 100,
});

export const moodRecord = build('moodEntry', { date: '2026-03-02', score: 2, note: 'A hard day' });

export const childRecord = build('child', {
  name: 'Ottilie',
  mode: 'baby',
  birthDate: '2026-02-01',
  dueDate: '2026-02-03',
  sex: 'f',
});

export const documentRecord = build('document', {
  childId: 'child-1',
  title: 'Birth certificate',
  category: 'certificate',
  mimeType: 'application/pdf',
  createdAt: NOON,
});

export const edited = (record, changes) => ({
  ...record,
  updatedAt: record.updatedAt + 1,
  ...changes,
});
