import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  datesOfWeeks,
  isTodoCurrent,
  listPrenatalChecks,
  listTodos,
  progressOn,
  upcomingPrenatalChecks,
  validateBirth,
} from '../../rules/pregnancy/index.js';
import { dateAt, instantAt } from '../../rules/time/index.js';
import { pregnancyWeeks } from '../../src/data/pregnancyWeeks/index.js';
import { prenatalScheduleFor } from '../../src/data/prenatalChecks/index.js';

const child = { id: 'bump', name: '', mode: 'pregnancy', sex: 'unknown', dueDate: '2026-12-07' };

describe('how far along a pregnancy is', () => {
  for (const timeZone of ['Pacific/Auckland', 'America/Los_Angeles']) {
    it(`is 26+5 from the first minutes to the last of 5 September in ${timeZone}`, () => {
      for (const clockMinutes of [5, 23 * 60 + 55]) {
        const now = instantAt('2026-09-05', clockMinutes, timeZone);
        const { weeks, days, daysToGo } = progressOn(child, dateAt(now, timeZone));

        assert.deepEqual({ weeks, days, daysToGo }, { weeks: 26, days: 5, daysToGo: 93 });
      }
    });
  }

  it('changes trimester at 13+0 and 28+0', () => {
    const trimesters = [12, 13, 27, 28].map(
      (week) => progressOn(child, datesOfWeeks(child, week).from).trimester,
    );

    assert.deepEqual(trimesters, [1, 2, 2, 3]);
  });

  it('has a week to read before week 4 and long after the due date', () => {
    assert.equal(progressOn(child, '2026-03-05').readingWeek, 4);
    assert.equal(progressOn(child, '2027-02-01').readingWeek, 42);
  });
});

describe('to-dos', () => {
  const since = Date.parse('2026-10-01');
  const list = (records) => listTodos({ childId: child.id, weeks: pregnancyWeeks, records });
  const currentIn = (week, records) =>
    list(records).filter((todo) => isTodoCurrent(todo, { week, since }));

  it('shows the tick of a suggestion once, on that suggestion', () => {
    const bag = list([]).find(({ code }) => code === 'hospital-bag');
    const todos = list([{ ...bag, done: true }]);

    assert.deepEqual(
      todos.filter(({ done }) => done),
      [{ ...bag, done: true }],
    );
    assert.equal(todos.length, list([]).length);
  });

  it('spares a late joiner the suggestions of long ago', () => {
    assert.deepEqual(
      currentIn(30, []).map(({ week }) => week),
      [28, 29, 30],
    );
  });

  it('carries a parent’s own to-do along until the day after it is done', () => {
    const own = { id: 'own', childId: child.id, week: 12, text: 'Paint the room', done: false };
    const isShown = (todo, week = 30) => currentIn(week, [todo]).includes(todo);

    assert.ok(isShown(own));
    assert.ok(!isShown(own, 11));
    assert.ok(isShown({ ...own, done: true, updatedAt: since }));
    assert.ok(!isShown({ ...own, done: true, updatedAt: since - 1 }));
  });
});

describe('prenatal checks', () => {
  const list = (country, date, records = []) =>
    listPrenatalChecks({ child, schedule: prenatalScheduleFor(country), records, date });

  it('dates the German scan of the 9th to 12th week from 8+0 to 11+6', () => {
    const { from, to } = list('DE', '2026-05-01').find(({ code }) => code === 'first-scan');

    assert.equal(progressOn(child, from).totalDays, 8 * 7);
    assert.equal(progressOn(child, to).totalDays, 11 * 7 + 6);
  });

  it('leads with what is open, and leaves out what is done or past', () => {
    const checks = list('DE', '2026-09-05', [{ code: 'antibody-test', done: true }]);

    assert.deepEqual(
      upcomingPrenatalChecks(checks).map(({ code, status }) => `${code} ${status}`),
      ['glucose-test open', 'anti-d ahead', 'whooping-cough ahead', 'late-scan ahead'],
    );
  });

  it('puts this week’s visit before a window that stays open for months', () => {
    const [first, second] = upcomingPrenatalChecks(list('GB', datesOfWeeks(child, 25).from));

    assert.deepEqual([first.code, second.code], ['visit-25', 'whooping-cough']);
  });
});

describe('the birth', () => {
  const clock = { now: Date.parse('2026-10-20T10:00:00Z'), timeZone: 'Europe/Berlin' };
  const ada = { name: 'Ada', sex: 'f', weightG: 1900, lengthMm: 430 };
  const ben = { name: 'Ben', sex: 'm' };
  const announce = (babies, birthDate = '2026-10-19') =>
    validateBirth(child, { birthDate, babies }, clock);
  const fieldsAtFault = (...birth) => announce(...birth).problems.map(({ field }) => field);

  it('turns the pregnancy’s own record into the first baby, and keeps the due date for both', () => {
    const [first, second] = announce([ada, ben]).value.children;

    assert.equal(first.id, child.id);
    assert.notEqual(second.id, child.id);
    assert.deepEqual([first.dueDate, second.dueDate], [child.dueDate, child.dueDate]);
  });

  it('starts a growth chart only for a baby who was weighed or measured', () => {
    const { measurements } = announce([ada, ben]).value;

    assert.deepEqual(
      measurements.map(({ childId, date, weightG }) => [childId, date, weightG]),
      [[child.id, '2026-10-19', 1900]],
    );
  });

  it('gives twins the same ids when both parents announce them', () => {
    const ids = (babies) => announce(babies).value.children.map(({ id }) => id);

    assert.deepEqual(ids([ada, ben]), ids([ben, ada]));
  });

  it('names the baby whose field is at fault', () => {
    assert.deepEqual(
      fieldsAtFault([
        { ...ada, weightG: 50 },
        { ...ben, name: ' ' },
      ]),
      ['babies.0.weightG', 'babies.1.name'],
    );
  });

  it('refuses a date that is missing, in the future or far from the due date', () => {
    for (const birthDate of [null, '2026-10-21', '2025-10-19']) {
      assert.deepEqual(fieldsAtFault([ada], birthDate), ['birthDate']);
    }
  });
});
