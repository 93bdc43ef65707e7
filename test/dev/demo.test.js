import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pairs, sum } from 'd3-array';

import { demoBaby, demoPregnancy, demoRecords, historyOfSize } from '../../dev/demo/index.js';
import { supersedes, validateRecord } from '../../rules/records/index.js';
import { DAY, HOUR } from '../../rules/time/index.js';

const TODAY = '2026-11-03';
const family = {
  parentIds: ['anna', 'ben'],
  now: Date.parse('2026-11-03T09:00Z'),
  timeZone: 'Europe/Berlin',
};

const entriesOf = (days, now = family.now) =>
  demoRecords({ ...family, now, child: demoBaby(TODAY, days) }).filter(
    ({ kind }) => kind === 'careEvent',
  );

const ofTypes = (entries, ...types) => entries.filter(({ type }) => types.includes(type));

test('every demo record is valid, has an id of its own and is not in the future', () => {
  for (const child of [
    ...[0, 10, 400].map((days) => demoBaby(TODAY, days)),
    demoPregnancy(TODAY),
  ]) {
    const records = demoRecords({ ...family, child });

    assert.deepEqual(
      records.filter((record) => validateRecord(record, family).problems),
      [],
    );
    assert.equal(new Set(records.map(({ id }) => id)).size, records.length);
  }
});

test('a baby never feeds and sleeps at once', () => {
  const overlaps = pairs(ofTypes(entriesOf(400), 'breast', 'bottle', 'sleep')).filter(
    ([earlier, later]) => earlier.endAt > later.startAt,
  );
  assert.deepEqual(overlaps, []);
});

test('a newborn feeds and sleeps more than a one-year-old', () => {
  const [newborn, toddler] = [10, 365].map((days) => {
    const week = entriesOf(days).filter(({ startAt }) => startAt > family.now - 7 * DAY);
    const slept = sum(
      ofTypes(week, 'sleep'),
      ({ startAt, endAt }) => (endAt ?? family.now) - startAt,
    );
    return { feeds: ofTypes(week, 'breast', 'bottle').length / 7, sleepHours: slept / HOUR / 7 };
  });

  assert.ok(newborn.feeds >= 8 && toddler.feeds <= 5);
  assert.ok(newborn.sleepHours >= 15 && toddler.sleepHours <= 14);
});

test('seeding again later continues the same history', () => {
  const later = new Map(entriesOf(30, family.now + 2 * DAY).map((entry) => [entry.id, entry]));

  for (const entry of entriesOf(30)) {
    const again = later.get(entry.id);
    if (entry.endAt === null) assert.ok(supersedes(again, entry));
    else assert.deepEqual(again, entry);
  }
});

test('a history of a given size has that many entries and ends now', () => {
  const [child, ...entries] = historyOfSize(5000, family);

  assert.equal(child.kind, 'child');
  assert.equal(entries.length, 5000);
  assert.ok(family.now - entries.at(-1).startAt < 4 * HOUR);
});
