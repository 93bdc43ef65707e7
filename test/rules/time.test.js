import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatInTimeZone } from 'date-fns-tz';
import { assert as assertProperty, constantFrom, integer, property } from 'fast-check';

import {
  addMonths,
  clockMinutesAt,
  dateAt,
  instantAt,
  monthsBetween,
  nearestInstantAt,
} from '../../rules/time/index.js';
import { parseTypedClock, parseTypedDate } from '../../rules/time/typed.js';
import { at, timeZone } from '../support/careEvents.js';

test('dates and clock times agree with date-fns-tz in any zone', () => {
  const zones = constantFrom('Europe/Berlin', 'America/St_Johns', 'Australia/Lord_Howe', 'UTC');
  const instants = integer({ min: Date.parse('2025-01-01'), max: Date.parse('2028-01-01') });

  const agrees = property(instants, zones, (instant, zone) => {
    const [date, hours, minutes] = formatInTimeZone(instant, zone, 'yyyy-MM-dd H m').split(' ');
    assert.equal(dateAt(instant, zone), date);
    assert.equal(clockMinutesAt(instant, zone), hours * 60 + Number(minutes));
  });
  assertProperty(agrees, { seed: 1, numRuns: 2000 });
});

test('a repeated clock time means its first occurrence, and a skipped one moves forward', () => {
  assert.equal(instantAt('2026-10-25', 150, timeZone), Date.parse('2026-10-25T00:30Z'));
  assert.equal(instantAt('2026-03-29', 150, timeZone), Date.parse('2026-03-29T01:30Z'));
  assert.equal(instantAt('2026-03-29', 540, timeZone), Date.parse('2026-03-29T07:00Z'));
});

test('months are counted by the calendar', () => {
  assert.equal(addMonths('2026-01-31', 1), '2026-02-28');
  assert.equal(monthsBetween('2026-01-31', '2026-02-27'), 0);
  assert.equal(monthsBetween('2026-01-31', '2026-02-28'), 1);
});

test('a time typed just after midnight means last night', () => {
  const now = at('2026-05-02 00:10');
  const typed = nearestInstantAt(23 * 60 + 50, { near: now, now, timeZone });
  assert.equal(typed, at('2026-05-01 23:50'));
});

test('a morning time typed late in the evening means this morning', () => {
  const now = at('2026-05-02 23:00');
  assert.equal(nearestInstantAt(7 * 60, { near: now, now, timeZone }), at('2026-05-02 07:00'));
});

test('a date reads the same however it is spelt', () => {
  const spellings = [
    '3.9.2026',
    '03/09/26',
    '2026-09-03',
    '03092026',
    ' 3 September 2026 ',
    '3rd sept 2026',
    '3. Sep. 26',
    'September 3, 2026',
  ];
  for (const typed of spellings) {
    assert.equal(parseTypedDate(typed, '2026-10-01'), '2026-09-03', typed);
  }
});

test('an impossible or unfinished date is not guessed', () => {
  for (const typed of ['31.02.2026', '12/25/2026', '3.9', '3.9.202', 'soon']) {
    assert.equal(parseTypedDate(typed, '2026-10-01'), null, typed);
  }
});

test('a clock time reads with any separator, or none', () => {
  for (const typed of ['9:30', '09.30', '9,30', '930', '0930']) {
    assert.equal(parseTypedClock(typed), 570);
  }
  for (const typed of ['24:00', '9:60', '9:3', 'noon']) assert.equal(parseTypedClock(typed), null);
});
