import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import {
  findReasonToPhone,
  isContractionRunning,
  listContractions,
  stopContraction,
  summariseLastHour,
} from '../../rules/pregnancy/index.js';
import { addDays, MINUTE, SECOND } from '../../rules/time/index.js';

const TODAY = '2026-12-01';
const now = Date.parse(`${TODAY}T03:00:00+01:00`);

const contraction = (minutesAgo, seconds = 50) => {
  const startAt = now - minutesAgo * MINUTE;
  return {
    id: `c${minutesAgo}`,
    startAt,
    endAt: seconds === null ? null : startAt + seconds * SECOND,
  };
};

const startedAgo = (...minutes) => minutes.map((minutesAgo) => contraction(minutesAgo));

const reasonFor = (records, { daysToGo = 6, country = 'GB' } = {}) =>
  findReasonToPhone({
    contractions: listContractions(records),
    child: { dueDate: addDays(TODAY, daysToGo) },
    country,
    now,
    timeZone: 'Europe/Berlin',
  });

describe('timing contractions', () => {
  it('measures each interval from start to start, whatever order they arrive in', () => {
    const list = listContractions([contraction(2, 60), contraction(17, 40), contraction(9, 50)]);

    assert.deepEqual(
      list.map(({ duration }) => duration / SECOND),
      [40, 50, 60],
    );
    assert.deepEqual(
      list.map(({ interval }) => interval),
      [null, 8 * MINUTE, 7 * MINUTE],
    );
  });

  it('begins a new run after a pause of over an hour', () => {
    assert.equal(listContractions(startedAgo(600, 5)).at(-1).interval, null);
  });

  it('averages the last hour only, and takes no length from one that is running', () => {
    const list = listContractions([
      contraction(70, 20),
      contraction(20, 40),
      contraction(12, 60),
      contraction(0, null),
    ]);

    assert.deepEqual(summariseLastHour(list, now), {
      count: 3,
      duration: 50 * SECOND,
      interval: 10 * MINUTE,
    });
    assert.deepEqual(summariseLastHour([], now), { count: 0, duration: null, interval: null });
  });

  it('counts a contraction once when both parents timed it', () => {
    const records = startedAgo(9, 8.9, 1, 0.9);

    assert.equal(listContractions(records).length, 4);
    assert.equal(summariseLastHour(listContractions(records), now).interval, 8 * MINUTE);
    assert.equal(reasonFor(records), null);
  });

  it('stops after its start even on a phone whose clock is behind', () => {
    assert.equal(stopContraction(contraction(0, null), now - 5 * MINUTE).endAt, now + SECOND);
  });

  it('does not let a forgotten timer swallow the contractions after it', () => {
    const list = listContractions([contraction(12, null), ...startedAgo(8, 4)]);

    assert.equal(summariseLastHour(list, now).count, 3);
    assert.equal(isContractionRunning(list[0], now), false);
    assert.equal(isContractionRunning(contraction(1, null), now), true);
  });
});

describe('when to phone', () => {
  it('is at once before 37 weeks, whatever has been timed', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 1, max: 300 })),
        fc.integer({ min: 22, max: 250 }),
        (minutes, daysToGo) => reasonFor(startedAgo(...minutes), { daysToGo }) === 'preterm',
      ),
      { seed: 37 },
    );
  });

  it('follows the timings from 37+0', () => {
    assert.equal(reasonFor([], { daysToGo: 22 }), 'preterm');
    assert.equal(reasonFor([], { daysToGo: 21 }), null);
  });

  it('is when they come five minutes apart', () => {
    assert.equal(reasonFor(startedAgo(11, 6, 1)), 'regular');
    assert.equal(reasonFor(startedAgo(15, 8, 1)), null);
  });

  it('is not held back by a slow start to the hour, nor taken back when one goes untimed', () => {
    assert.equal(reasonFor(startedAgo(58, 40, 22, 9, 5, 1)), 'regular');
    assert.equal(reasonFor(startedAgo(20, 16, 12, 2)), 'regular');
  });

  it('is when one lasts over two minutes, even while it runs', () => {
    assert.equal(reasonFor([contraction(5, 120)]), null);
    assert.equal(reasonFor([contraction(5, 121)]), 'tooLong');
    assert.equal(reasonFor([contraction(2.1, null)]), 'tooLong');
  });

  it('is when six come in ten minutes', () => {
    assert.equal(reasonFor(startedAgo(11, 9, 7, 5, 3, 1)), 'tooFrequent');
  });

  it('is after an hour of under ten minutes apart in Germany', () => {
    const anHour = startedAgo(65, 57, 49, 41, 33, 25, 17, 9, 1);

    assert.equal(reasonFor(anHour, { country: 'DE' }), 'steady');
    assert.equal(reasonFor(anHour.slice(2), { country: 'DE' }), null);
    assert.equal(reasonFor(startedAgo(65, 57), { country: 'DE' }), null);
    assert.equal(reasonFor(anHour, { country: 'GB' }), null);
  });

  it('forgets a run that ended yesterday', () => {
    assert.equal(reasonFor([contraction(1500, 200), ...startedAgo(1496, 1492)]), null);
  });
});
