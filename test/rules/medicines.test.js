import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { array, assert as assertProperty, integer, property } from 'fast-check';

import {
  clockMedian,
  currentRounds,
  doseToAskAbout,
  findDoubleDoses,
  isVitaminD,
  roundOn,
  slotsOf,
} from '../../rules/medicines/index.js';
import { validateFields } from '../../rules/records/index.js';
import { datesBetween, MINUTES_PER_DAY } from '../../rules/time/index.js';
import { formatClock } from '../../src/utils/format.js';
import { at, doseAt, medicineAt, timeZone } from '../support/medicines.js';

const daily = medicineAt(['09:00']);
const twiceDaily = medicineAt(['08:00', '20:00']);
const asNeeded = medicineAt([]);
const anyClockTime = integer({ min: 0, max: MINUTES_PER_DAY - 1 });

const dailyDoses = (...times) => times.map((time) => doseAt(time, '09:00'));
const FOUR_NIGHTS = dailyDoses('01-05 23:50', '01-07 00:10', '01-07 23:55', '01-09 00:05');

const usualTimes = (medicine, doses) =>
  slotsOf({ medicine, doses, timeZone }).map(({ usualTime }) => formatClock(usualTime));

const ticks = (medicine, doses, now) =>
  currentRounds({ medicine, doses, now: at(now), timeZone }).map((round) => round.doses.length);

describe('the learned time', () => {
  test('is the planned time until a dose is logged', () => {
    assert.deepEqual(usualTimes(daily, []), ['09:00']);
  });

  test('is the median of the last 7 doses', () => {
    const evenings = ['01', '02', '03', '04', '05', '06'].map((day) => `01-${day} 19:00`);
    const mornings = ['01-07 07:00', '01-08 07:30', '01-09 07:10', '01-10 07:20'];
    assert.deepEqual(usualTimes(daily, dailyDoses(...evenings, ...mornings)), ['07:30']);
  });

  test('is midnight, not noon, for doses at 23:50, 00:10, 23:55 and 00:05', () => {
    assert.deepEqual(usualTimes(daily, FOUR_NIGHTS), ['00:00']);
  });

  test('is the latest time, not the small hours, after an evening and a morning dose', () => {
    assert.deepEqual(usualTimes(daily, dailyDoses('01-05 21:00', '01-06 08:00')), ['08:00']);
  });

  test('moves with a habit, wherever on the clock it lies', () => {
    const habit = array(integer({ min: 0, max: 600 }), { minLength: 1, maxLength: 7 });
    const movesAlong = (times, shift) => {
      const moved = (time) => (time + shift) % MINUTES_PER_DAY;
      assert.equal(clockMedian(times.map(moved)), moved(clockMedian(times)));
    };
    assertProperty(property(habit, anyClockTime, movesAlong), { seed: 1 });
  });

  test('is learned for each daily dose by itself', () => {
    const doses = [
      doseAt('01-05 07:00', '08:00'),
      doseAt('01-05 21:00', '20:00'),
      doseAt('01-06 07:20', '08:00'),
    ];
    assert.deepEqual(usualTimes(twiceDaily, doses), ['07:10', '21:00']);
  });

  test('ignores a morning dose that was only ticked off in the evening', () => {
    const doses = [doseAt('01-05 19:00', '08:00')];
    assert.deepEqual(usualTimes(twiceDaily, doses), ['08:00', '20:00']);
    assert.deepEqual(ticks(twiceDaily, doses, '01-05 19:30'), [1, 0]);
  });

  test('starts afresh from a newly set time, while today’s dose stays ticked', () => {
    const moved = medicineAt(['18:00']);
    const doses = dailyDoses('01-04 08:30', '01-05 08:40');
    assert.deepEqual(usualTimes(moved, doses), ['18:00']);
    assert.deepEqual(ticks(moved, doses, '01-05 17:00'), [1]);
  });
});

describe('what is ticked off', () => {
  test('a daytime dose stays ticked until midnight', () => {
    const doses = dailyDoses('01-05 08:30');
    assert.deepEqual(ticks(daily, doses, '01-05 23:59'), [1]);
    assert.deepEqual(ticks(daily, doses, '01-06 00:00'), [0]);
  });

  test('a dose from just before midnight is still ticked just after it', () => {
    const doses = [...FOUR_NIGHTS, ...dailyDoses('01-09 23:50')];
    assert.deepEqual(ticks(daily, doses, '01-10 00:15'), [1]);
  });

  test('a dose from just after midnight does not use up the next night’s', () => {
    assert.deepEqual(ticks(daily, FOUR_NIGHTS, '01-09 23:45'), [0]);
  });

  test('a course ends with its last day, and a stopped medicine at once', () => {
    const course = { ...twiceDaily, lastDate: '2026-01-05' };
    assert.deepEqual(ticks(course, [], '01-05 21:00'), [0, 0]);
    assert.deepEqual(ticks(course, [], '01-06 07:00'), []);
    assert.deepEqual(ticks({ ...daily, active: false }, [], '01-05 07:00'), []);
  });

  test('a medicine that is set up after midnight has no dose from the evening before', () => {
    const now = at('01-05 00:30');
    const medicine = { ...twiceDaily, startedAt: now };
    const dates = currentRounds({ medicine, doses: [], now, timeZone }).map(({ date }) => date);
    assert.deepEqual(dates, ['2026-01-05', '2026-01-05']);
  });

  for (const [from, to] of [
    ['03-27', '03-31'],
    ['10-23', '10-27'],
  ]) {
    test(`every dose counts for exactly one day across the clock change after ${from}`, () => {
      const anyMoment = integer({ min: at(`${from} 12:00`), max: at(`${to} 12:00`) });
      const countsOnce = (usualTime, takenAt) => {
        const slot = { usualTime, doses: [{ takenAt }] };
        const dates = datesBetween(`2026-${from}`, `2026-${to}`);
        assert.equal(dates.flatMap((date) => roundOn(slot, date, timeZone).doses).length, 1);
      };
      assertProperty(property(anyClockTime, anyMoment, countsOnce), { seed: 1 });
    });
  }
});

describe('asking before a second dose', () => {
  const CASES = [
    ['later on the same day', daily, ['01-05 07:00', '09:00'], ['01-05 22:00', '09:00'], true],
    ['on the next morning', daily, ['01-05 09:00', '09:00'], ['01-06 07:00', '09:00'], false],
    ['across midnight', daily, ['01-05 23:30', '09:00'], ['01-06 06:00', '09:00'], true],
    [
      'at the next planned time',
      twiceDaily,
      ['01-05 08:00', '08:00'],
      ['01-05 19:30', '20:00'],
      false,
    ],
    ['soon after the last', twiceDaily, ['01-05 08:00', '08:00'], ['01-05 08:05', '20:00'], true],
    ['as needed, within a day', asNeeded, ['01-05 20:00'], ['01-06 03:00'], true],
    ['as needed, days later', asNeeded, ['01-05 20:00'], ['01-08 03:00'], false],
  ];

  for (const [title, medicine, first, second, asks] of CASES) {
    test(`${asks ? 'asks' : 'does not ask'} about one ${title}`, () => {
      const doses = [doseAt(...first)];
      const found = doseToAskAbout(doseAt(...second), { medicine, doses, timeZone });
      assert.equal(found, asks ? doses[0] : null);
    });
  }

  test('another medicine’s dose is no reason to ask', () => {
    const doses = [doseAt('01-05 09:00', '09:00', { medicationId: 'other' })];
    const dose = doseAt('01-05 09:01', '09:00');
    assert.equal(doseToAskAbout(dose, { medicine: daily, doses, timeZone }), null);
  });
});

describe('two parents each logging a dose', () => {
  const doubles = (medicine, annas, bens, now) => {
    const doses = [
      { ...doseAt(...annas), authorId: 'anna' },
      { ...doseAt(...bens), authorId: 'ben' },
    ];
    return findDoubleDoses({ medicine, doses, now: at(now), timeZone }).length;
  };

  test('is pointed out for a day', () => {
    const both = [daily, ['01-05 07:00', '09:00'], ['01-05 18:00', '09:00']];
    assert.equal(doubles(...both, '01-06 07:00'), 1);
    assert.equal(doubles(...both, '01-06 19:00'), 0);
  });

  test('is pointed out for an as-needed medicine only if the doses are close together', () => {
    assert.equal(doubles(asNeeded, ['01-05 23:50'], ['01-06 00:10'], '01-06 09:00'), 1);
    assert.equal(doubles(asNeeded, ['01-05 23:50'], ['01-06 08:00'], '01-06 09:00'), 0);
  });

  test('is not pointed out when they take turns', () => {
    const turns = [twiceDaily, ['01-05 08:00', '08:00'], ['01-05 20:00', '20:00']];
    assert.equal(doubles(...turns, '01-05 21:00'), 0);

    const nights = [daily, ['01-07 00:10', '09:00'], ['01-07 23:55', '09:00']];
    assert.equal(doubles(...nights, '01-07 23:59'), 0);
  });
});

test('a medicine needs a time of its own for each dose', () => {
  const problemWith = (times) =>
    validateFields('medication', { ...daily, childId: 'mila', times }).problems?.[0].message;

  assert.equal(problemWith([480, 1200]), undefined);
  assert.equal(problemWith([480, 480]), 'validation.sameDoseTime');
  assert.equal(problemWith([480, null]), 'validation.timeNeeded');
});

test('vitamin D is recognised however a parent wrote it', () => {
  const isNamedSo = (name) => isVitaminD({ ...daily, name });

  assert.ok(['Vitamin D', 'vit. d drops', 'Vitamin-D3', 'VitD'].every(isNamedSo));
  assert.ok(!['Vitamin K', 'Vitamin drops'].some(isNamedSo));
});
