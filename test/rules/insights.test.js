import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'd3-array';

import { trackRecord } from '../../rules/forecast/trackRecord.js';
import { handover } from '../../rules/summaries/handover.js';
import { summarise } from '../../rules/summaries/index.js';
import { compareWeeks, dayColumns, longestSleep } from '../../rules/summaries/patterns.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/index.js';
import { at, bottle, child, nappy, sleep, timeZone } from '../support/careEvents.js';

const now = at('2026-03-20 12:00');

const period = (events) => ({ child, events, from: '2026-03-18', to: '2026-03-19', now, timeZone });

test('a night is a band at the foot of one column and the head of the next', () => {
  const events = [sleep('2026-03-18 21:00', '2026-03-19 05:30'), nappy('2026-03-19 06:00')];

  assert.deepEqual(dayColumns(period(events)), [
    { date: '2026-03-18', bands: [{ from: 1260, to: 1440 }], marks: [] },
    { date: '2026-03-19', bands: [{ from: 0, to: 330 }], marks: [{ type: 'nappy', at: 360 }] },
  ]);
});

test('day sleep is what lies between seven and seven', () => {
  const { totals } = summarise(period([sleep('2026-03-18 18:00', '2026-03-19 07:30')]));
  assert.equal(totals.daySleepMs, 90 * MINUTE);
});

test('a forgotten timer is never the longest sleep', () => {
  const nap = sleep('2026-03-19 13:00', '2026-03-19 15:00');
  assert.equal(longestSleep(period([sleep('2026-03-18 08:00'), nap])).endAt, nap.endAt);
});

test('weeks are compared only on what was logged in both', () => {
  const daily = (days, time, make) => days.map((day) => make(at(`2026-03-20 ${time}`) - day * DAY));
  const events = [
    ...daily(range(1, 14), '08:00', nappy),
    ...daily(range(1, 7), '15:00', nappy),
    ...daily(range(1, 7), '09:00', bottle),
  ];

  assert.deepEqual(compareWeeks({ child, events, now, timeZone }), [
    { figure: 'nappies', thisWeek: 2, lastWeek: 1, direction: 'more' },
  ]);
});

test('the track record judges each window without knowing its outcome', () => {
  const steady = range(1, 40).map((index) => bottle(now - HOUR - index * 3 * HOUR));
  const events = [...steady, bottle(now)];

  assert.deepEqual(trackRecord({ child, kind: 'feed', events, now, timeZone }), {
    count: 20,
    met: 19,
    usualMiss: 50 * MINUTE,
  });
});

test('a handover holds what the other parent logged since the last look', () => {
  const byBen = (event) => ({ ...event, authorId: 'ben' });
  const events = [
    bottle('2026-03-20 05:00'),
    bottle('2026-03-20 09:00', 130),
    nappy('2026-03-20 10:00'),
  ].map(byBen);
  const visit = { events, doses: [], lookedAt: at('2026-03-20 07:00'), returnedAt: now };

  const { authorIds, feeds, bottleMl, nappies } = handover({ ...visit, userId: 'anna' });
  assert.deepEqual([authorIds, feeds, bottleMl, nappies], [['ben'], 1, 130, 1]);
  assert.equal(handover({ ...visit, userId: 'ben' }), null);
});
