import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateFields } from '../../rules/records/index.js';
import { doneFields, planFor } from '../../rules/schedules/index.js';
import { addDays, datesBetween } from '../../rules/time/index.js';
import { schedulesByCountry, schedulesFor } from '../../src/data/schedules/index.js';

const planOf = (country, kind, birthDate, dueDate = birthDate) =>
  planFor({
    kind,
    child: { id: 'child', mode: 'baby', birthDate, dueDate },
    items: schedulesFor(country)[kind].items,
    records: [],
    today: birthDate,
  });

const dosesOf = (country, vaccine, ...dates) =>
  planOf(country, 'vaccination', ...dates).filter(({ name }) => name === vaccine);

const agesOf = (...query) => dosesOf(...query).map(({ item }) => item.when);

const windowOf = ({ dueFrom, dueTo }) => `${dueFrom} ${dueTo}`;

test('every schedule names its edition and sources, and other countries have none', () => {
  for (const { edition, sources } of Object.values(schedulesByCountry).flatMap(Object.values)) {
    assert.ok(edition);
    assert.ok(sources.length > 0 && sources.every(({ url }) => url.startsWith('https://')));
  }
  assert.deepEqual(planOf('FR', 'vaccination', '2026-01-01'), []);
});

test('a birth at either end of any month gets a plan that can be followed and saved', () => {
  const firsts = datesBetween('2024-04-01', '2025-05-01').filter((date) => date.endsWith('-01'));
  const births = firsts.flatMap((date) => [addDays(date, -1), date]);

  for (const country of Object.keys(schedulesByCountry)) {
    for (const birthDate of births) {
      const plan = ['checkup', 'vaccination'].flatMap((kind) => planOf(country, kind, birthDate));
      assert.equal(new Set(plan.map(({ id }) => id)).size, plan.length);

      for (const appointment of plan) {
        const { id, kind, dueFrom, dueTo, lastDate } = appointment;
        const dates = [birthDate, dueFrom, dueTo, lastDate ?? dueTo];
        assert.deepEqual([...dates].sort(), dates, `${country} ${id} ${dates}`);
        assert.equal(validateFields(kind, doneFields(appointment)).problems, undefined);
      }
    }
  }
});

test('German and Austrian ages are ordinal: month 3 of life begins at two months', () => {
  const german = planOf('DE', 'checkup', '2026-01-15').map(windowOf);

  assert.deepEqual(german.slice(1, 4), [
    '2026-01-17 2026-01-24',
    '2026-02-05 2026-02-18',
    '2026-03-15 2026-05-14',
  ]);
  assert.equal(german.at(-1), '2030-12-15 2031-05-14');
  assert.equal(windowOf(planOf('AT', 'checkup', '2026-01-15')[2]), '2026-03-15 2026-06-14');
});

test('the RSV antibody follows the season of birth', () => {
  const rsv = (country, birthDate) =>
    dosesOf(country, 'RSV antibody', birthDate).map((dose) => `${windowOf(dose)} ${dose.lastDate}`);

  assert.deepEqual(rsv('DE', '2026-11-10'), ['2026-11-10 2026-11-19 2027-03-31']);
  assert.deepEqual(rsv('DE', '2026-03-30'), ['2026-03-30 2026-04-08 2026-04-08']);
  assert.deepEqual(rsv('DE', '2026-04-01'), ['2026-09-01 2026-11-30 2027-03-31']);
  assert.deepEqual(rsv('DE', '2026-09-20'), ['2026-09-20 2026-11-30 2027-03-31']);
  assert.deepEqual(rsv('CH', '2026-09-20'), ['2026-10-01 2026-10-31 2027-03-31']);
  assert.deepEqual(rsv('IE', '2026-09-20'), ['2026-09-20 2026-09-26 2027-02-28']);
  assert.deepEqual(rsv('DE', '2023-11-10'), []);
});

test('in Germany a preterm baby has a dose more, counted from the birth', () => {
  const datesOf = (...query) => dosesOf('DE', ...query).map(({ dueFrom }) => dueFrom);

  for (const vaccine of ['6-in-1', 'Pneumococcal']) {
    assert.deepEqual(datesOf(vaccine, '2026-01-01'), ['2026-03-01', '2026-05-01', '2026-12-01']);
    assert.deepEqual(datesOf(vaccine, '2026-01-01', '2026-02-26'), [
      '2026-03-01',
      '2026-04-01',
      '2026-05-01',
      '2026-12-01',
    ]);
  }
});

test('in the United Kingdom, MMR and MMRV depend on the date of birth', () => {
  const measlesDoses = (birthDate) =>
    planOf('GB', 'vaccination', birthDate)
      .filter(({ name }) => name.startsWith('MMR'))
      .map(({ name, item }) => `${name}: ${item.when}`);

  assert.deepEqual(measlesDoses('2025-01-01'), ['MMRV: At 1 year', 'MMRV: At 18 months']);
  assert.deepEqual(measlesDoses('2024-12-31'), [
    'MMR: At 1 year',
    'MMRV: At 18 months',
    'MMRV: At 3 years 4 months',
  ]);
  assert.deepEqual(measlesDoses('2024-06-30'), ['MMR: At 1 year', 'MMRV: At 3 years 4 months']);
  assert.deepEqual(measlesDoses('2022-08-31'), [
    'MMR: At 1 year',
    'MMR: At 3 years 4 months',
    'MMRV: Catch-up',
  ]);
});

test('the first British flu season is for children who are two on 31 August', () => {
  assert.equal(windowOf(dosesOf('GB', 'Flu', '2024-08-31')[0]), '2026-09-01 2027-03-31');
  assert.equal(windowOf(dosesOf('GB', 'Flu', '2024-09-01')[0]), '2027-09-01 2028-03-31');
});

test('the Irish schedule changes with births from 1 October 2024', () => {
  const changed = (birthDate) => [
    agesOf('IE', 'Chickenpox', birthDate),
    agesOf('IE', 'MenC', birthDate),
    agesOf('IE', '6-in-1', birthDate).length,
  ];

  assert.deepEqual(changed('2024-09-30'), [[], ['At 6 months'], 3]);
  assert.deepEqual(changed('2024-10-01'), [['At 12 months'], ['At 13 months'], 4]);
});
