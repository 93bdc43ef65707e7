import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  currentOrNextLeapOn,
  leapReminderTick,
  leapWindowOn,
} from '../../rules/development/index.js';
import { leapReminders } from '../../rules/reminders/leaps.js';
import { addDays } from '../../rules/time/index.js';
import { leaps } from '../../src/data/leaps/index.js';

const mila = {
  id: 'mila',
  name: 'Mila',
  mode: 'baby',
  birthDate: '2025-12-20',
  dueDate: '2026-01-01',
};

const remindersFor = (child, { now = '2026-01-02T00:00Z', children = [child] } = {}) =>
  leapReminders({
    children,
    records: { leapReminder: [leapReminderTick(child.id, 1)] },
    now: Date.parse(now),
    timeZone: 'Europe/Berlin',
    leaps,
  });

test('a leap counts from the due date, not the birth, and eases at its end', () => {
  const { startDate, easeDate } = leapWindowOn(mila, '2026-01-10', leaps[0]);
  assert.deepEqual([startDate, easeDate], ['2026-02-02', '2026-02-09']);
});

test('a leap is current from its first day to its ease date, and then the next one is shown', () => {
  const shownOn = (date) => {
    const { leap, status } = currentOrNextLeapOn(mila, date, leaps);
    return `${leap.number} ${status}`;
  };
  assert.deepEqual(['2026-02-01', '2026-02-02', '2026-02-09', '2026-02-10'].map(shownOn), [
    '1 ahead',
    '1 current',
    '1 current',
    '2 ahead',
  ]);
});

test('no leap is shown after the tenth', () => {
  assert.equal(currentOrNextLeapOn(mila, addDays(mila.dueDate, 530), leaps), null);
});

test('a reminder comes two days before the leap at 09:00, and opens that leap', () => {
  assert.deepEqual(remindersFor(mila), [
    {
      id: 'leapReminder:mila:1',
      at: Date.parse('2026-01-31T09:00+01:00'),
      text: { key: 'discover.leapReminder', values: { name: 'Mila', title: 'Waking up' } },
      target: { screen: 'Leap', params: { leapNo: 1 }, childId: 'mila' },
    },
  ]);
});

test('a reminder stays at 09:00 on either side of a clock change', () => {
  const expectedByStart = {
    '2026-03-30': '2026-03-28T09:00+01:00',
    '2026-03-31': '2026-03-29T09:00+02:00',
    '2026-10-26': '2026-10-24T09:00+02:00',
    '2026-10-27': '2026-10-25T09:00+01:00',
  };
  for (const [start, expected] of Object.entries(expectedByStart)) {
    const dueDate = addDays(start, -leaps[0].startDay);
    assert.equal(
      remindersFor({ ...mila, birthDate: dueDate, dueDate })[0].at,
      Date.parse(expected),
    );
  }
});

test('one twin’s reminder is not the other’s', () => {
  const reminders = remindersFor(mila, { children: [{ ...mila, id: 'noa' }, mila] });
  assert.deepEqual(
    reminders.map(({ target }) => target.childId),
    ['mila'],
  );
});

test('there is no reminder once its time has passed, before the birth or for an archived child', () => {
  assert.deepEqual(remindersFor(mila, { now: '2026-01-31T09:01+01:00' }), []);
  assert.deepEqual(remindersFor({ ...mila, mode: 'pregnancy', birthDate: null }), []);
  assert.deepEqual(remindersFor({ ...mila, archived: true }), []);
});
