import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'd3-array';

import { shownWindow } from '../../rules/forecast/display.js';
import { forecastRhythm } from '../../rules/forecast/index.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/index.js';
import { at, bottle, breast, child, sleep, timeZone } from '../support/careEvents.js';

const LAST = at('2026-03-20 12:00');

const forecastsOf = (events, now = LAST) => forecastRhythm({ child, events, now, timeZone });

const feedWindow = (events, now) => forecastsOf(events, now).find(({ kind }) => kind === 'feed');

const everyThreeHours = (count) => range(count).map((index) => LAST - index * 3 * HOUR);

const bottles = (times) => times.map((time) => bottle(time));

const minutesAfter = (from, { windowStart, windowEnd }) =>
  [windowStart, windowEnd].map((edge) => (edge - from) / MINUTE);

test('there is no forecast before the first entry, or long after the last', () => {
  assert.deepEqual(forecastsOf([]), []);
  assert.deepEqual(forecastsOf(bottles(everyThreeHours(30)), LAST + 2 * DAY), []);
});

test('fewer than five intervals give the default for the age', () => {
  const window = feedWindow(bottles([LAST - 2 * HOUR, LAST - HOUR, LAST]));
  assert.equal(window.confidence, 'low');
  assert.deepEqual(minutesAfter(LAST, window), [180, 240]);
});

test('a toddler’s first logged bedtime is taken for a night, and midday for a nap', () => {
  const hoursAsleep = (time) => {
    const [{ windowStart }] = forecastsOf([sleep(time)], at(time));
    return (windowStart - at(time)) / HOUR;
  };
  assert.ok(hoursAsleep('2027-06-01 19:30') > 9);
  assert.ok(hoursAsleep('2027-06-01 12:30') < 2);
});

test('a steady rhythm gives a window of twenty minutes around it', () => {
  assert.deepEqual(minutesAfter(LAST, feedWindow(bottles(everyThreeHours(25)))), [170, 190]);
});

test('confidence rises at 20 and at 60 intervals', () => {
  const confidenceAt = (count) => feedWindow(bottles(everyThreeHours(count + 1))).confidence;
  assert.deepEqual([19, 20, 59, 60].map(confidenceAt), ['low', 'medium', 'medium', 'high']);
});

test('a split feed counts once, from its first part', () => {
  const events = everyThreeHours(10).flatMap((start) => [
    breast(start, start + 10 * MINUTE, 'left'),
    breast(start + 15 * MINUTE, start + 25 * MINUTE, 'right'),
    bottle(start + 35 * MINUTE),
  ]);

  const window = feedWindow(events, LAST + HOUR);
  assert.equal(window.basedOnCount, 9);
  assert.deepEqual(minutesAfter(LAST, window), [170, 190]);
});

test('one long gap is a missed entry, but a nightly one is a habit', () => {
  const evening = at('2026-03-20 21:00');
  const days = (count) =>
    bottles(
      range(count).flatMap((day) => range(6).map((feed) => evening - day * DAY - feed * 3 * HOUR)),
    );

  assert.deepEqual(minutesAfter(evening, feedWindow(days(2), evening)), [170, 190]);
  assert.deepEqual(minutesAfter(evening, feedWindow(days(5), evening)), [530, 550]);
});

test('a sleeping child has a wake window, and one who is awake a tired window', () => {
  const nap = sleep('2026-03-20 09:00', '2026-03-20 10:00');
  const kindsOf = (events) => forecastsOf(events, at('2026-03-20 13:45')).map(({ kind }) => kind);

  assert.deepEqual(kindsOf([nap, sleep('2026-03-20 13:00')]), ['wake']);
  assert.deepEqual(kindsOf([nap]), ['tired']);
  assert.equal(forecastsOf([nap])[0].countedFrom, nap.endAt);
});

test('a twin’s feeds, pumping and solids leave the feed forecast alone', () => {
  const own = bottles(everyThreeHours(25));
  const others = [{ childId: 'twin' }, { type: 'pump' }, { type: 'solids' }, { deleted: true }].map(
    (fields) => ({ ...bottle(LAST + HOUR), ...fields }),
  );
  assert.deepEqual(forecastsOf([...own, ...others], LAST + HOUR), forecastsOf(own, LAST + HOUR));
});

test('ten thousand entries give the same forecast as their last two weeks', () => {
  const all = bottles(
    everyThreeHours(10_000).map((time, index) => time - (index % 7) * 9 * MINUTE),
  );
  const recent = all.filter(({ startAt }) => LAST - startAt <= 14 * DAY);
  assert.deepEqual(forecastsOf(all), forecastsOf(recent));
});

test('a window is shown to five minutes, and loosely when it is wide', () => {
  const window = { windowStart: LAST + 2 * MINUTE, windowEnd: LAST + 4 * HOUR + 3 * MINUTE };
  assert.deepEqual(shownWindow(window, LAST + 5 * HOUR), {
    start: LAST,
    end: LAST + 4 * HOUR + 5 * MINUTE,
    isLoose: true,
    phase: 'past',
  });
});
