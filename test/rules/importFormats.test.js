import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { linesOf, read, trackerFiles } from '../support/trackerFiles.js';

const EXPECTED = {
  'huckleberry.csv': [
    'sleep 02-17 19:40 to 02-18 05:55 note=woke once,\nsettled alone',
    'temperature 02-17 19:00 temperatureC=37.5',
    'solids 02-17 17:30 foods=Parsnip,pear',
    'pump 02-17 15:00 to 02-17 15:20 amountMl=95',
    'nappy 02-17 12:10 nappy=dirty',
    'bottle 02-17 10:45 amountMl=104 milkType=formula',
    'breast 02-17 07:05 to 02-17 07:17 side=right rightMs=660000',
    'skipped: unsupported',
    'skipped: dryNappy',
  ],
  'Ida_nursing.csv': [
    'ida breast 02-17 00:20 to 02-17 00:34 side=both lastSide=right leftMs=480000 rightMs=360000',
    'ida breast 03-03 12:45 note=quick one side=right',
  ],
  'Ida_formula.csv': ['ida bottle 02-17 15:58 amountMl=74 milkType=formula'],
  'Ida_pumped.csv': ['ida bottle 02-17 10:57 amountMl=110 milkType=breast'],
  'Ida_sleep.csv': [
    'ida sleep 02-17 13:00 to 02-17 15:29',
    'ida sleep 02-17 18:00 to 02-17 19:00',
    'skipped: noLength',
  ],
  'Ida_diaper.csv': ['ida nappy 02-17 08:03 nappy=both', 'ida nappy 02-17 09:40 nappy=dirty'],
  'Ida_medication.csv': ['skipped: unsupported'],
  'pump.csv': ['pump 02-17 06:30 to 02-17 06:48 side=both amountMl=80'],
  'glow-bottle.csv': ['bottle 02-07 21:15 amountMl=74 milkType=breast'],
  'glow-nappy.csv': ['nappy 02-17 06:10 nappy=both', 'skipped: dryNappy'],
  'glow-sleep.csv': ['sleep 02-17 23:30 to 02-18 03:05'],
  'glow-solids.csv': ['solids 02-17 12:00 note=Liked it foods=Leek,Potato'],
  'baby-connect-twins.csv': [
    'ida bottle 02-07 01:15 amountMl=104 milkType=breast',
    'bo bottle 02-07 01:15 to 02-07 01:25 amountMl=90 milkType=formula',
    'bo breast 02-07 04:00 to 02-07 05:09 side=both leftMs=240000 rightMs=3900000',
    'ida nappy 02-07 05:30 nappy=both',
    'bo nappy 02-07 05:30 nappy=both',
  ],
  'baby-connect.csv': [
    'sleep 02-17 19:05 to 02-18 06:00',
    'breast 02-17 16:30',
    'skipped: unsupported',
  ],
  'baby-buddy-feedings.csv': [
    '4 breast 02-17 06:00 to 02-17 06:21 side=both',
    '4 bottle 02-17 09:00 amountMl=85 milkType=breast',
    '4 solids 02-17 12:00 to 02-17 12:10 note=carrot',
  ],
  'baby-buddy-nappies.csv': ['4 nappy 02-17 06:30 nappy=dirty', 'skipped: dryNappy'],
  'baby-buddy-sleep.csv': ['4 sleep 02-17 13:00 to 02-17 14:10 note=in the pram'],
  'baby-buddy-tummy-time.csv': ['skipped: unsupported'],
};

const withRows = (change, settings) => (text) =>
  Papa.unparse(change(Papa.parse(text.trim(), { delimiter: ',' }).data), settings);

const withCells = (change, settings) =>
  withRows((rows) => rows.map((row) => row.map(change)), settings);

const WAYS_OF_SAVING = {
  'as the app wrote it': (text) => text,
  'with a byte order mark and Windows line ends': (text) =>
    `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  'with tabs': withRows((rows) => rows, { delimiter: '\t' }),
  'with semicolons and decimal commas': withCells((cell) => cell.replace(/(\d)\.(\d)/, '$1,$2'), {
    delimiter: ';',
  }),
  'below a sep= line and a title': (text) => `sep=,\nOur log; February\n,,,\n${text}`,
  'with blank rows and columns': withRows((rows) =>
    rows.flatMap((row) => [
      ['', ...row, ''],
      ['', ''],
    ]),
  ),
  'with headings in capitals': withRows(([header, ...rows]) => [
    header.map((name) => name.toUpperCase().replaceAll(' ', '_')),
    ...rows,
  ]),
  'with spaces around every cell': withCells((cell) => ` ${cell}\u00a0`),
  'with its columns reversed': withRows((rows) =>
    rows.map((row) => rows[0].map((_, index) => row[index]).reverse()),
  ),
  'without seconds': withCells((cell) => cell.replace(/( \d\d?:\d\d):00/, '$1')),
  'with durations as 0:14:00': withCells((cell) => cell.replace(/^0(\d:\d\d)([LR]?)$/, '$1:00$2')),
};

for (const [way, save] of Object.entries(WAYS_OF_SAVING)) {
  test(`every tracker's file is read ${way}`, () => {
    for (const [fileName, text] of Object.entries(trackerFiles)) {
      const lines = linesOf(read(save(text), { fileName, unit: 'ml' }));
      assert.deepEqual({ [fileName]: lines }, { [fileName]: EXPECTED[fileName] });
    }
  });
}

test('a renamed Baby Tracker file has no milk type, and its medicines are still no bottles', () => {
  assert.equal(read(trackerFiles['Ida_formula.csv']).events[0].milkType, null);
  assert.deepEqual(read(trackerFiles['Ida_medication.csv']).events, []);
});

test('a tick that cannot be read is not taken for a no', () => {
  const text =
    'child_id;time;wet;solid\n4;2025-02-17 06:30;WAHR;FALSCH\n4;2025-02-17 08:30;#REF!;1';

  assert.deepEqual(linesOf(read(text)), ['4 nappy 02-17 06:30 nappy=wet', 'skipped: choiceNeeded']);
});
