import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { recoveryKinds } from '../../rules/records/kinds/recovery.js';
import {
  exerciseProgress,
  exerciseStageFor,
  exerciseStepAt,
  moodTrend,
  recoveryOn,
} from '../../rules/recovery/index.js';
import { addDays, SECOND } from '../../rules/time/index.js';
import { exerciseStages } from '../../src/data/exercises/index.js';

const date = '2026-10-20';
const daysAgo = (days) => addDays(date, -days);

it('keeps every recovery record private and apart from any child', () => {
  for (const kind of recoveryKinds) {
    assert.ok(kind.isPrivate, kind.name);
    assert.ok(!('childId' in kind.fieldsSchema.shape), kind.name);
  }
});

describe('where the reader stands', () => {
  const NOTHING_COUNTED = { pregnancyWeek: null, startDate: null, weeks: null };
  const baby = (days) => ({ mode: 'baby', birthDate: daysAgo(days), dueDate: daysAgo(days) });
  const pregnancy = { mode: 'pregnancy', dueDate: addDays(date, 140) };

  it('counts completed weeks from the latest birth, archived or not', () => {
    assert.equal(recoveryOn({ children: [baby(20), baby(700)], date }).weeks, 2);
    assert.equal(recoveryOn({ children: [{ ...baby(20), archived: true }], date }).weeks, 2);
  });

  it('is pregnant again beside a toddler', () => {
    assert.deepEqual(recoveryOn({ children: [baby(300), pregnancy], date }), {
      ...NOTHING_COUNTED,
      pregnancyWeek: 20,
    });
  });

  it('counts nothing after a pregnancy was archived or deleted, not even from a toddler’s birth', () => {
    const archived = { ...pregnancy, archived: true };

    for (const children of [[], [archived], [baby(600), archived]]) {
      assert.deepEqual(recoveryOn({ children, date }), NOTHING_COUNTED);
    }
  });

  it('counts from a date of her own until a later birth', () => {
    const profile = { startDate: daysAgo(420), chosenOn: daysAgo(400) };

    assert.equal(recoveryOn({ children: [], profile, date }).weeks, 60);
    assert.equal(recoveryOn({ children: [baby(410)], profile, date }).weeks, 60);
    assert.equal(recoveryOn({ children: [baby(3)], profile, date }).weeks, 0);
  });
});

describe('exercises', () => {
  const stageId = (weeks, path) => exerciseStageFor(exerciseStages, { weeks, path }).id;

  it('move on later after a caesarean', () => {
    assert.deepEqual(
      [1, 2, 6, 12].map((weeks) => stageId(weeks, 'standard')),
      ['first-days', 'reconnecting', 'building-up', 'strength'],
    );
    assert.deepEqual(
      [2, 6, 12, 16].map((weeks) => stageId(weeks, 'caesarean')),
      ['first-days', 'reconnecting', 'building-up', 'strength'],
    );
  });

  it('begin with the gentlest when there is no date to count from', () => {
    assert.equal(stageId(null, 'standard'), 'first-days');
  });

  it('count the active days of the last seven, and of all time', () => {
    const exerciseDays = [
      { date: daysAgo(7), exerciseIds: ['pelvic-tilt'] },
      { date: daysAgo(6), exerciseIds: ['clam'] },
      { date, exerciseIds: ['bridge', 'clam'] },
    ];
    const { daysThisWeek, daysInAll, doneToday } = exerciseProgress(exerciseDays, date);

    assert.deepEqual([daysThisWeek, daysInAll, doneToday], [2, 3, ['bridge', 'clam']]);
  });

  it('are guided through getting ready, then each hold and release', () => {
    const timer = { rounds: 2, hold: { seconds: 3 }, release: { seconds: 5 } };
    const steps = [0, 3, 5.9, 6, 11, 18.9, 19].map((seconds) =>
      Object.values(exerciseStepAt(timer, seconds * SECOND)).join(' '),
    );

    assert.deepEqual(steps, [
      'ready 1 3',
      'hold 1 3',
      'hold 1 1',
      'release 1 5',
      'hold 2 3',
      'release 2 1',
      'done 2 0',
    ]);
  });
});

describe('the mood trend', () => {
  const trendOf = (scoresByDaysAgo) =>
    moodTrend(
      Object.entries(scoresByDaysAgo).map(([days, score]) => ({
        date: daysAgo(Number(days)),
        score,
      })),
      date,
    );

  it('leaves a day without a check-in empty', () => {
    const { days, checkIns } = trendOf({ 0: 4, 13: 2, 14: 1 });

    assert.deepEqual([days.length, checkIns], [14, 2]);
    assert.deepEqual([days[0].score, days[1].score, days[13].score], [2, null, 4]);
  });

  it('points to support after three low days in a week, or five in two', () => {
    assert.equal(trendOf({ 0: 1, 1: 2, 2: 3 }).hasSeveralLowDays, false);
    assert.equal(trendOf({ 0: 5, 1: 2, 3: 1, 6: 2 }).hasSeveralLowDays, true);
    assert.equal(trendOf({ 1: 2, 4: 2, 8: 2, 10: 2, 13: 2 }).hasSeveralLowDays, true);
    assert.equal(trendOf({ 8: 1, 9: 1, 10: 1 }).hasSeveralLowDays, false);
  });

  it('compares two weeks only when each has three check-ins', () => {
    const weekBefore = { 8: 3, 9: 3, 10: 3 };

    assert.equal(trendOf({ ...weekBefore, 0: 5, 1: 5 }).direction, null);
    assert.equal(trendOf({ ...weekBefore, 0: 4, 1: 4, 2: 3 }).direction, 'lighter');
    assert.equal(trendOf({ ...weekBefore, 0: 4, 1: 3, 2: 3 }).direction, 'level');
    assert.equal(trendOf({ ...weekBefore, 0: 2, 1: 2, 2: 3 }).direction, 'heavier');
  });
});
