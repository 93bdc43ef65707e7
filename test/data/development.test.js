import assert from 'node:assert/strict';
import { test } from 'node:test';

import { leapSignTick, milestoneTick, playChoiceTick } from '../../rules/development/index.js';
import { validateFields } from '../../rules/records/index.js';
import { AREAS, chapters } from '../../src/data/chapters/index.js';
import { guides } from '../../src/data/guides/index.js';
import { leaps } from '../../src/data/leaps/index.js';
import { milestones } from '../../src/data/milestones/index.js';
import { playIdeas } from '../../src/data/playIdeas/index.js';

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('ten leaps follow one another without overlapping', () => {
  assert.deepEqual(
    leaps.map(({ number }) => number),
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  );

  const days = leaps.flatMap(({ startDay, endDay }) => [startDay, endDay]);
  assert.deepEqual(
    days,
    [...new Set(days)].sort((a, b) => a - b),
  );
});

test('every leap has signs, an explanation, what emerges and ways to help', () => {
  for (const { title, signs, happening, afterwards, help } of leaps) {
    assert.ok(signs.length >= 5 && afterwards.length >= 3 && help.length >= 3, title);
    assert.ok(happening.length > 200, title);
  }
});

test('the chapters run to the third birthday without a gap', () => {
  chapters.slice(1).forEach((chapter, index) => {
    assert.equal(chapter.fromMonths, chapters[index].toMonths, chapter.id);
  });
  assert.equal(chapters.at(-1).toMonths, 36);
});

test('every chapter covers the four areas, says what to mention and names its sources', () => {
  for (const chapter of chapters) {
    assert.deepEqual(Object.keys(chapter.sections), AREAS, chapter.id);
    assert.ok(chapter.mention.length > 0 && chapter.sources.length > 0, chapter.id);
    chapter.sources.forEach(({ url }) => assert.equal(new URL(url).protocol, 'https:'));
  }
});

test('every leap and chapter links to guides that exist', () => {
  const known = new Set(guides.map(({ id }) => id));
  for (const { title, guideIds } of [...leaps, ...chapters]) {
    assert.ok(guideIds.length > 0 && guideIds.every((id) => known.has(id)), title);
  }
});

test('the first half-year is free, and later chapters are premium', () => {
  chapters.forEach(({ id, premium, fromMonths }) => assert.equal(premium, fromMonths >= 6, id));
});

test('every play idea takes under five minutes and has steps and a purpose', () => {
  assert.ok(playIdeas.length >= 100);
  for (const { id, minutes, area, steps, nurtures } of playIdeas) {
    assert.ok(minutes >= 1 && minutes < 5, id);
    assert.ok(AREAS.includes(area) && steps.length >= 2 && nurtures, id);
  }
});

test('no text is used twice', () => {
  const texts = [
    ...leaps.flatMap((leap) => [
      ...leap.signs.map(({ text }) => text),
      ...leap.afterwards,
      ...leap.help,
    ]),
    ...chapters.flatMap((chapter) => [
      chapter.title,
      chapter.intro,
      ...Object.values(chapter.sections),
    ]),
    ...playIdeas.flatMap((idea) => [idea.title, idea.nurtures, ...idea.steps]),
  ];
  assert.deepEqual(repeated(texts), []);
});

test('everything that can be ticked makes a valid record of its own', () => {
  const ticks = {
    leapSign: leaps.flatMap(({ number, signs }) =>
      signs.map(({ id }) => leapSignTick('child', number, id)),
    ),
    milestone: milestones.map(({ id }) => milestoneTick('child', id, '2026-05-01')),
  };
  for (const [kind, list] of Object.entries(ticks)) {
    assert.deepEqual(repeated(list.map(({ id }) => id)), []);
    list.forEach((tick) => assert.equal(validateFields(kind, tick).problems, undefined));
  }
});

test('every play idea has an id of its own that a choice can hold', () => {
  assert.deepEqual(repeated(playIdeas.map(({ id }) => id)), []);
  for (const { id } of playIdeas) {
    const choice = playChoiceTick('child', '2026-05-01', id);
    assert.equal(validateFields('playChoice', choice).problems, undefined);
  }
});
