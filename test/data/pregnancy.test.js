import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { listTodos } from '../../rules/pregnancy/index.js';
import { validateFields } from '../../rules/records/index.js';
import { exercises, exerciseStages } from '../../src/data/exercises/index.js';
import { guides } from '../../src/data/guides/index.js';
import { pregnancyWeeks } from '../../src/data/pregnancyWeeks/index.js';
import { prenatalScheduleFor, prenatalSchedules } from '../../src/data/prenatalChecks/index.js';
import { lossTopic, recoverySigns, recoveryTopics } from '../../src/data/recovery/index.js';
import recoveryTexts from '../../src/locales/en/pregnancy/recovery.js';

const assertDistinct = (values) => assert.equal(new Set(values).size, values.length);

const assertRising = (values) =>
  assert.deepEqual(
    values,
    [...values].sort((a, b) => a - b),
  );

describe('the weeks of pregnancy', () => {
  it('run from 4 to 42', () => {
    assert.deepEqual(
      pregnancyWeeks.map(({ week }) => week),
      Array.from({ length: 39 }, (_, index) => index + 4),
    );
  });

  it('share no sentence', () => {
    assertDistinct(
      pregnancyWeeks
        .flatMap(({ baby, body, tip }) => [baby, body, tip])
        .flatMap((text) => text.split(/(?<=\.) /)),
    );
  });

  it('each have to-dos whose ticks can be stored apart', () => {
    const todos = listTodos({ childId: 'bump', weeks: pregnancyWeeks, records: [] });

    assert.ok(pregnancyWeeks.every((week) => week.todos.length > 0));
    assertDistinct(todos.map(({ id }) => id));
    for (const todo of todos) {
      assert.equal(validateFields('pregnancyTodo', todo).problems, undefined);
    }
  });

  it('each lead to a guide that exists', () => {
    const guideIds = new Set(guides.map(({ id }) => id));

    assert.deepEqual(
      pregnancyWeeks.filter(({ guideId }) => !guideIds.has(guideId)),
      [],
    );
  });

  it('never let the baby shrink', () => {
    assertRising(pregnancyWeeks.map(({ lengthMm }) => lengthMm).filter(Boolean));
    assertRising(pregnancyWeeks.map(({ weightG }) => weightG).filter(Boolean));
  });
});

describe('the prenatal schedules', () => {
  it('list distinct checks in order, with their sources', () => {
    for (const { checks, sources } of prenatalSchedules) {
      assertDistinct(checks.map(({ code }) => code));
      assertRising(checks.map(({ fromWeek }) => fromWeek));
      assert.ok(checks.every(({ fromWeek, toWeek }) => fromWeek <= toWeek));
      assert.ok(sources.length > 0);
    }
  });

  it('fall back on the general list', () => {
    assert.equal(prenatalScheduleFor('AT').country, 'AT');
    assert.equal(prenatalScheduleFor('PT').country, null);
  });
});

describe('the recovery content', () => {
  it('has at least three exercises in each stage, each with steps and a word on caesareans', () => {
    assertDistinct(exercises.map(({ id }) => id));
    assert.ok(exercises.length >= 12);
    assert.ok(exercises.every(({ steps, caesareanNote }) => steps.length >= 3 && caesareanNote));
    for (const stage of exerciseStages) {
      assert.ok(exercises.filter(({ stageId }) => stageId === stage.id).length >= 3, stage.id);
    }
  });

  it('never has someone who is pregnant lie on her back', () => {
    const steps = exercises
      .filter(({ suitsPregnancy }) => suitsPregnancy)
      .flatMap(({ steps }) => steps);

    assert.doesNotMatch(steps.join(' '), /on your back/);
  });

  it('never assumes that there is a baby', () => {
    const everything = JSON.stringify([
      exercises,
      exerciseStages,
      recoveryTopics,
      lossTopic,
      recoverySigns,
      recoveryTexts,
    ]);

    assert.doesNotMatch(everything, /\bbab(y|ies)|newborn|little one|congratulat/i);
  });
});
