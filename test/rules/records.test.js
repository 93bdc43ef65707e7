import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateNewChild, withDueDate } from '../../rules/children/validateChild.js';
import { validateFields } from '../../rules/records/index.js';
import { MINUTE } from '../../rules/time/index.js';
import { at, bottle, child, nappy, sleep, timeZone } from '../support/careEvents.js';

const now = at('2026-03-02 12:00');
const clock = { now, timeZone };

const messagesOf = ({ problems = [] }) =>
  problems.map(({ field, message }) => `${field} ${message}`);

const checkEntry = (event, previous) =>
  messagesOf(validateFields('careEvent', event, { ...clock, previous }));

test('a bottle holds 1 to 400 ml', () => {
  for (const amountMl of [1, 400]) assert.deepEqual(checkEntry(bottle(now, amountMl)), []);
  for (const amountMl of [401, -5, null]) {
    assert.deepEqual(checkEntry(bottle(now, amountMl)), ['amountMl validation.bottleRange']);
  }
});

test('an entry ends after it starts', () => {
  assert.deepEqual(checkEntry(sleep(now, now)), ['endAt validation.endBeforeStart']);
});

test('no time lies in the future, unless the other phone already put it there', () => {
  const ahead = nappy(now + 5 * MINUTE);
  assert.deepEqual(checkEntry(ahead), ['startAt validation.future']);
  assert.deepEqual(checkEntry({ ...ahead, nappy: 'dirty' }, ahead), []);
});

test('a note takes emoji, but nothing that the database cannot store', () => {
  assert.deepEqual(checkEntry({ ...nappy(now), note: 'Slept through 🎉' }), []);
  for (const note of ['a\0b', '🎉'.slice(0, 1)]) {
    assert.deepEqual(checkEntry({ ...nappy(now), note }), ['note validation.unreadableText']);
  }
});

test('with no due date, the birth date serves and follows a correction', () => {
  const { value } = validateNewChild({ ...child, dueDate: null }, clock);
  assert.equal(value.child.dueDate, child.birthDate);
  assert.equal(withDueDate({ ...child, birthDate: '2025-11-03' }, child).dueDate, '2025-11-03');
});

test('a new child needs believable dates', () => {
  const check = (fields) => messagesOf(validateNewChild({ ...child, ...fields }, clock));
  const pregnancy = { mode: 'pregnancy', birthDate: null };

  assert.deepEqual(check({ birthDate: null, dueDate: null }), ['birthDate validation.dateNeeded']);
  assert.deepEqual(check({ birthDate: '2026-03-03', dueDate: null }), [
    'birthDate validation.future',
  ]);
  assert.deepEqual(check({ dueDate: '2026-11-01' }), ['dueDate validation.dueDateFarFromBirth']);
  assert.deepEqual(check({ ...pregnancy, dueDate: '2027-06-01' }), [
    'dueDate validation.dueDateUnlikely',
  ]);
});
