import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { fingerprintOf } from '../../rules/imports/fingerprint.js';
import { readBackup } from '../../rules/imports/index.js';
import { MOST_ROWS } from '../../rules/imports/limits.js';
import { recordKinds, validateFields } from '../../rules/records/index.js';
import { MINUTE } from '../../rules/time/index.js';
import { linesOf, read, timeZone, trackerFiles } from '../support/trackerFiles.js';

const nappiesAt = (...times) =>
  ['Baby,Time,Status,Note', ...times.map((time) => `Ida,"${time}",Wet,`)].join('\n');

const firstStart = (text, options) => new Date(read(text, options).events[0]?.startAt).toJSON();

test('a moment is read however a spreadsheet spells it', () => {
  const spellings = [
    '2025-02-17T18:30:00',
    '2025/2/17 18:30',
    '2025-02-17T17:30:00.000Z',
    '2025-02-17 12:30 -05:00',
    '17.02.25 18:30',
    '17. 2. 2025 18.30',
    '17-02-2025, 18:30',
    '2/17/25 6:30 p.m.',
    '17-Feb-25 18:30',
    'Feb 17, 2025 at 6:30PM',
    'Monday, 17th February 2025 18:30',
    '45705,7708333333',
  ];
  for (const spelling of spellings) {
    assert.equal(firstStart(nappiesAt(spelling)), '2025-02-17T17:30:00.000Z', spelling);
  }
});

test('day and month are asked about only when the whole file leaves them open', () => {
  const ambiguous = nappiesAt('4/4/25 12:00', '3/4/25 12:00');

  assert.deepEqual(read(ambiguous), { app: 'babyTracker', needs: 'dateOrder', example: '3/4/25' });
  assert.match(linesOf(read(ambiguous, { dateOrder: 'dayFirst' }))[1], /04-03/);
  assert.match(linesOf(read(ambiguous, { dateOrder: 'monthFirst' }))[1], /03-04/);
  assert.match(firstStart(nappiesAt('3/4/25 12:00', '3/14/25 12:00')), /^2025-03-04/);
  assert.match(firstStart(nappiesAt('03.04.2025 12:00')), /^2025-04-03/);
  assert.match(firstStart(nappiesAt('4/4/25 12:00')), /^2025-04-04/);
});

test('an impossible date, or two that contradict each other, settle nothing', () => {
  assert.equal(read(nappiesAt('3/4/25 12:00', '31/2/25 12:00')).needs, 'dateOrder');
  assert.equal(
    read(nappiesAt('3/4/25 12:00', '3/14/25 12:00', '14/3/25 13:00')).needs,
    'dateOrder',
  );
});

test('an amount with no unit is asked about, however large', () => {
  const feedings = trackerFiles['baby-buddy-feedings.csv'];

  assert.deepEqual(read(feedings), { app: 'babyBuddy', needs: 'unit', example: '85.0' });
  assert.equal(read(feedings.replace('85.0', '4'), { unit: 'oz' }).events[1].amountMl, 118);
  assert.equal(read(feedings.replace(/.*bottle.*\n/, '')).events.length, 2);
});

test('each skipped row has its reason and the number that a spreadsheet shows', () => {
  const text = [
    'child_id,start,end,type,method,amount,notes',
    '1,2025-02-17 06:00,,formula,bottle,90,"two\nlines"',
    '',
    '1,2025-02-17 06:00,,formula,bottle,90,"two\nlines"',
    '1,2025-02-30 06:00,,formula,bottle,90,',
    '1,2025-02-17,,formula,bottle,90,',
    '1,2025-02-17 07:00,2025-02-17 06:00,breast milk,left breast,,',
    '1,2025-02-15 07:00,2025-02-17 07:00,breast milk,left breast,,',
    '1,2025-02-17 08:00,,formula,bottle,900,',
    '1,2025-02-17 09:00,,formula,bottle,lots,',
    '1,2025-02-19 09:00,,formula,bottle,90,',
  ].join('\n');

  const { events, skipped } = read(text, { unit: 'ml', now: Date.parse('2025-02-18') });

  assert.equal(events.length, 1);
  assert.deepEqual(
    skipped.map(({ row, reason }) => `${row} ${reason}`),
    [
      '4 duplicate',
      '5 timeNeeded',
      '6 timeNeeded',
      '7 endBeforeStart',
      '8 entryTooLong',
      '9 bottleRange',
      '10 amount',
      '11 future',
    ],
  );
});

test('a stray quotation mark or comma in a note costs nothing', () => {
  const text =
    'Baby,Time,Status,Note\nIda,17/2/25 8:00,Wet,"oh dear\nIda,17/2/25 9:00,Wet,"fine"\nIda,17/2/25 10:00,Wet,red, a bit sore';

  assert.deepEqual(
    read(text).events.map(({ note }) => note),
    ['oh dear', 'fine', 'red, a bit sore'],
  );
});

test('a sleep through the repeated hour ends the second time round', () => {
  const [sleep] = read(
    'child_id,start,end,notes\n1,2025-10-26 02:50:00,2025-10-26 02:10:00,',
  ).events;

  assert.equal(sleep.endAt - sleep.startAt, 20 * MINUTE);
});

test('an empty, unknown or overlong file is refused with its cause', () => {
  assert.equal(read(' \n').problem, 'empty');
  assert.equal(read('Date,Payee,Amount\n2025-02-17,Bakery,4.20').problem, 'unknownFormat');
  assert.equal(read(`Begin time,End time\n${'x\n'.repeat(MOST_ROWS + 1)}`).problem, 'tooManyRows');
});

test('an entry has the same fingerprint as in the first release, with or without its seconds', () => {
  for (const time of ['2025-02-17 18:30:42', '17.02.2025 18:30']) {
    assert.equal(fingerprintOf(read(nappiesAt(time)).events[0]), 'nappy-28996890-1liw7vk');
  }
});

test('the reader never throws on a damaged file, and gives only valid entries', () => {
  const debris = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '"',
      ',',
      '\n',
      '0',
      '99',
      '.',
      '-',
      '/',
      ':',
      '\0',
      '\ud800',
      'constructor',
      '1e999',
      '9'.repeat(400),
    ),
  );
  const damage = fc.array(fc.record({ at: fc.nat(1000), length: fc.nat(12), debris }), {
    maxLength: 5,
  });
  const splice = (text, { at, length, debris: inserted }) =>
    text.slice(0, at % text.length) + inserted + text.slice((at % text.length) + length);

  const staysSound = (file, edits) => {
    const { events } = read(edits.reduce(splice, file), { unit: 'oz', dateOrder: 'monthFirst' });
    return events.every((event) => validateFields('careEvent', { ...event, childId: 'ida' }).value);
  };

  fc.assert(fc.property(fc.constantFrom(...Object.values(trackerFiles)), damage, staysSound), {
    seed: 8,
    numRuns: 2000,
  });
});

test('the reader of our own export skips whatever is no record', () => {
  const kind = fc.constantFrom(...recordKinds.keys(), 'constructor');
  const junk = fc.array(fc.oneof(fc.jsonValue(), fc.constant({ id: 'a' })));

  const skipsAll = (records) => {
    const backup = {
      format: 'lullwren-export',
      version: 1,
      exportedAt: 1e12,
      user: { id: 'a' },
      documentFiles: {},
      records,
    };
    return readBackup(JSON.stringify(backup), { now: 2e12, timeZone }).records.length === 0;
  };

  fc.assert(fc.property(fc.dictionary(kind, junk), skipsAll), { seed: 8 });
});
