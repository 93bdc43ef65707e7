import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import {
  developmentMonthsOn,
  journeyOn,
  playChoiceTick,
  playOn,
} from '../../rules/development/index.js';
import { addDays, addMonths, datesBetween } from '../../rules/time/index.js';
import { chapters } from '../../src/data/chapters/index.js';
import { playIdeas } from '../../src/data/playIdeas/index.js';

const bornEarlyBy = (days, birthDate = '2026-01-31') => ({
  id: 'child',
  mode: 'baby',
  birthDate,
  dueDate: addDays(birthDate, days),
});

const firstThreeYears = ({ birthDate }) => datesBetween(birthDate, addMonths(birthDate, 36));

const chapterOn = (child, date) => journeyOn(child, date, chapters).current;

const assertNoRepeatInAWeek = (ideas) =>
  ideas.forEach((idea, day) => {
    assert.ok(!ideas.slice(Math.max(0, day - 7), day).includes(idea), `${idea.id} on day ${day}`);
  });

const children = {
  'born on the due date': bornEarlyBy(0),
  'born two weeks late': bornEarlyBy(-14),
  'born eight weeks early': bornEarlyBy(56),
  'born as early as can be entered': bornEarlyBy(133),
  'born on 29 February': bornEarlyBy(0, '2024-02-29'),
};

for (const [description, child] of Object.entries(children)) {
  test(`every day from birth to age 3 has a fitting chapter and play idea: ${description}`, () => {
    const ideas = firstThreeYears(child).map((date) => {
      const months = developmentMonthsOn(child, date);
      const { idea } = playOn(child, date, playIdeas, []);
      for (const { id, fromMonths, toMonths } of [chapterOn(child, date), idea]) {
        assert.ok(fromMonths <= months && months <= toMonths, `${id} on ${date}`);
      }
      return idea;
    });
    assertNoRepeatInAWeek(ideas);
  });
}

test('a preterm baby’s chapters count from the due date until the second birthday', () => {
  const child = bornEarlyBy(56, '2026-01-01');
  const dates = ['2026-02-25', '2026-02-26', '2026-06-28', '2027-12-31', '2028-01-01'];
  assert.deepEqual(
    dates.map((date) => chapterOn(child, date).id),
    ['early-arrival', 'brand-new', 'reaching-out', 'words-together', 'lets-pretend'],
  );
});

test('a baby born a little before the due date starts at birth, with no preterm chapter', () => {
  const journey = journeyOn(bornEarlyBy(14), '2026-01-31', chapters);
  assert.equal(journey.current.id, 'brand-new');
  assert.equal(journey.chapters[0], journey.current);
});

test('no chapter is current during pregnancy', () => {
  assert.equal(chapterOn({ mode: 'pregnancy', dueDate: '2026-06-01' }, '2026-03-01'), null);
});

test('a phone on which the birth date is still tomorrow shows the first day', () => {
  const child = bornEarlyBy(0);
  assert.equal(chapterOn(child, '2026-01-30').id, 'brand-new');
  assert.deepEqual(
    playOn(child, '2026-01-30', playIdeas, []),
    playOn(child, '2026-01-31', playIdeas, []),
  );
});

test('a child over three keeps the last chapter and its play ideas', () => {
  const child = bornEarlyBy(0);
  assert.equal(chapterOn(child, '2030-06-01'), chapters.at(-1));
  assert.equal(playOn(child, '2030-06-01', playIdeas, []).idea.toMonths, 36);
});

test('one parent’s “another idea” is what the other sees, and a sibling’s day is untouched', () => {
  const child = bornEarlyBy(0);
  const { idea, another } = playOn(child, '2026-05-05', playIdeas, []);
  const choices = [playChoiceTick(child.id, '2026-05-05', another.id)];

  assert.equal(playOn(child, '2026-05-05', playIdeas, choices).idea, another);
  assert.equal(playOn({ ...child, id: 'twin' }, '2026-05-05', playIdeas, choices).idea, idea);
});

test('a choice that no longer fits the age, after a corrected birth date, is passed over', () => {
  const child = bornEarlyBy(0);
  const choices = [playChoiceTick(child.id, '2026-02-05', playIdeas.at(-1).id)];
  assert.equal(playOn(child, '2026-02-05', playIdeas, choices).idea.fromMonths, 0);
});

test('however often parents ask for another idea, none repeats within a week', () => {
  const daysEarly = fc.integer({ min: -14, max: 133 });
  const startAge = fc.integer({ min: 0, max: 760 });
  const tapsPerDay = fc.array(fc.nat(12), { minLength: 21, maxLength: 21 });

  const property = fc.property(daysEarly, startAge, tapsPerDay, (early, age, taps) => {
    const child = bornEarlyBy(early);
    const choices = new Map();
    const play = (date) => playOn(child, date, playIdeas, [...choices.values()]);

    const kept = taps.map((count, day) => {
      const date = addDays(child.birthDate, age + day);
      for (let tap = 0; tap < count; tap += 1) {
        const { idea, another } = play(date);
        assert.notEqual(another, idea);
        choices.set(date, playChoiceTick(child.id, date, another.id));
      }
      return play(date).idea;
    });
    assertNoRepeatInAWeek(kept);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});
