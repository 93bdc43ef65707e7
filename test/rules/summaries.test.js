import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needCorridor } from '../../rules/summaries/corridor.js';
import { entriesByDate } from '../../rules/summaries/dayLists.js';
import { summarise, summariseWeek } from '../../rules/summaries/index.js';
import { HOUR, MINUTE } from '../../rules/time/index.js';
import { at, bottle, breast, child, nappy, sleep, timeZone } from '../support/careEvents.js';

const LATER = at('2026-12-01 12:00');

const perDay = (figure, events, from, to, now = LATER) =>
  summarise({ child, events, from, to, now, timeZone }).days.map((day) => day[figure]);

test('a sleep over midnight is one entry, listed and counted on both days', () => {
  const night = sleep('2026-01-09 21:00', '2026-01-10 05:30');

  assert.deepEqual(perDay('sleepMs', [night], '2026-01-09', '2026-01-10'), [
    180 * MINUTE,
    330 * MINUTE,
  ]);
  assert.deepEqual(Object.fromEntries(entriesByDate([night], { now: LATER, timeZone })), {
    '2026-01-09': [night],
    '2026-01-10': [night],
  });
});

test('a feed over midnight belongs to the day it starts', () => {
  const feed = bottle('2026-08-11 23:50', 120, '2026-08-12 00:10');
  assert.deepEqual(perDay('bottleMl', [feed], '2026-08-11', '2026-08-12'), [120, 0]);
});

test('a running sleep counts up to now', () => {
  const events = [sleep('2026-03-02 09:00', '2026-03-02 10:00'), sleep('2026-03-02 13:00')];
  const now = at('2026-03-02 13:45');
  assert.deepEqual(perDay('sleepMs', events, '2026-03-02', '2026-03-02', now), [105 * MINUTE]);
});

test('a night with a clock change has its real length', () => {
  const autumn = [sleep('2026-10-24 20:00', '2026-10-25 06:00')];
  const spring = [sleep('2026-03-28 20:00', '2026-03-29 06:00')];

  assert.deepEqual(perDay('sleepMs', autumn, '2026-10-24', '2026-10-25'), [4 * HOUR, 7 * HOUR]);
  assert.deepEqual(perDay('sleepMs', spring, '2026-03-28', '2026-03-29'), [4 * HOUR, 5 * HOUR]);
});

test('the short day of a clock change keeps its own feeds', () => {
  const events = ['28', '29', '30'].flatMap((day) =>
    ['00:30', '23:30'].map((time) => bottle(`2026-03-${day} ${time}`)),
  );
  assert.deepEqual(perDay('bottleMl', events, '2026-03-28', '2026-03-30'), [200, 200, 200]);
});

test('today is the local day, also west of Greenwich', () => {
  const inNewYork = (time) => at(`2026-06-10 ${time}`, 'America/New_York');
  const events = [nappy(inNewYork('09:00')), nappy(inNewYork('21:30'))];

  const week = summariseWeek({
    child,
    events,
    now: inNewYork('21:50'),
    timeZone: 'America/New_York',
  });
  assert.equal(week.days.at(-1).nappies, 2);
});

test('overlapping sleeps count once', () => {
  const events = [
    sleep('2026-03-02 19:50', '2026-03-02 20:36'),
    sleep('2026-03-02 20:35', '2026-03-02 21:10'),
  ];
  assert.deepEqual(perDay('sleepMs', events, '2026-03-02', '2026-03-02'), [80 * MINUTE]);
});

test('both sides and a top-up are one feed, timed from the first', () => {
  const events = ['08', '11', '14'].flatMap((hour) => [
    breast(`2026-03-02 ${hour}:00`, `2026-03-02 ${hour}:10`, 'left'),
    breast(`2026-03-02 ${hour}:15`, `2026-03-02 ${hour}:25`, 'right'),
    bottle(`2026-03-02 ${hour}:35`),
  ]);

  const week = summariseWeek({ child, events, now: at('2026-03-03 12:00'), timeZone });
  assert.equal(week.totals.feeds, 3);
  assert.equal(week.totals.breastMs, HOUR);
  assert.equal(week.feedIntervalMs, 180 * MINUTE);
});

test('days with no entries stay out of averages', () => {
  const events = ['02', '05'].flatMap((day) =>
    ['08', '11', '14'].map((hour) => bottle(`2026-03-${day} ${hour}:00`)),
  );

  const week = summariseWeek({ child, events, now: at('2026-03-07 12:00'), timeZone });
  assert.equal(week.feedIntervalMs, 3 * HOUR);
  assert.equal(week.averages.feeds, 3);
  assert.equal(week.averages.sleepMs, null);
});

test('the unfinished today does not pull an average down', () => {
  const events = ['01 08', '01 12', '01 16', '02 01'].map((time) => nappy(`2026-03-${time}:00`));
  const week = summariseWeek({ child, events, now: at('2026-03-02 02:00'), timeZone });
  assert.equal(week.averages.nappies, 3);
});

test('deleted entries and a sibling’s are left out', () => {
  const events = [
    { ...nappy('2026-03-02 08:00'), deleted: true },
    { ...nappy('2026-03-02 09:00'), childId: 'twin' },
  ];
  assert.deepEqual(perDay('nappies', events, '2026-03-02', '2026-03-02'), [0]);
});

test('the need corridor is the middle half of the logged days before today', () => {
  const events = [100, 200, 300, 400, 350].map((amount, day) =>
    bottle(`2026-03-0${day + 1} 08:00`, amount),
  );
  const corridorOn = (date, more = []) =>
    needCorridor({ child, events: [...events, ...more], now: at(`${date} 12:00`), timeZone });

  const { today, corridors } = corridorOn('2026-03-09', [bottle('2026-03-09 08:00', 10)]);
  assert.equal(today.bottleMl, 10);
  assert.deepEqual(corridors, [
    { figure: 'feeds', low: 1, high: 1 },
    { figure: 'bottleMl', low: 200, high: 350 },
  ]);
  assert.deepEqual(corridorOn('2026-03-03').corridors, []);
});
