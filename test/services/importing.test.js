import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { strToU8, zipSync } from 'fflate';

import { isRunning } from '../../rules/care/index.js';
import { MEGABYTE, MOST_FILES, MOST_TEXT_MEGABYTES } from '../../rules/imports/limits.js';
import { MINUTE } from '../../rules/time/index.js';
import { openFiles } from '../../src/services/transfer/openFiles.js';
import { startApiServer } from '../support/apiServer.js';
import { trackerFiles } from '../support/trackerFiles.js';
import { openTransferPhone } from './transferPhone.js';

const server = await startApiServer();
after(server.close);

const LOG = { 'log.csv': trackerFiles['huckleberry.csv'] };
const LOG_LENGTH = 7;

const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) await phone.sync();
};

const openPhones = async () => {
  const { owner, partner } = await server.createFamily();
  const anna = await openTransferPhone(server, owner);
  const ben = await openTransferPhone(server, partner);
  const ida = await anna.addBaby('Ida');
  await syncAll(anna, ben);
  return { anna, ben, ida };
};

const entryOn = async (phone, type) =>
  (await phone.records('careEvent')).find((event) => event.type === type);

const importAndMend = async (phone) => {
  await phone.import(LOG);
  await phone.store.save('careEvent', { ...(await entryOn(phone, 'bottle')), amountMl: 50 });
  await phone.store.remove(await entryOn(phone, 'nappy'));
};

const assertMended = async (phone) => {
  assert.equal((await phone.records('careEvent')).length, LOG_LENGTH - 1);
  assert.equal((await entryOn(phone, 'bottle')).amountMl, 50);
};

test('importing again, on either phone, adds nothing and keeps edits and deletions', async () => {
  const { anna, ben } = await openPhones();
  await importAndMend(anna);
  await syncAll(anna, ben);

  assert.equal(await anna.import(LOG), 0);
  assert.equal(await ben.import(LOG), 0);
  await assertMended(ben);
});

test('edits also survive an import on a phone that had not heard of them', async () => {
  const { anna, ben } = await openPhones();
  await importAndMend(anna);
  assert.equal(await ben.import(LOG), LOG_LENGTH);
  await syncAll(anna, ben);

  await assertMended(anna);
  await assertMended(ben);
});

test('either parent can undo an import, and importing then brings back all but what was deleted', async () => {
  const { anna, ben, ida } = await openPhones();
  const own = await anna.store.save('careEvent', {
    childId: ida.id,
    type: 'note',
    note: 'Ours',
    startAt: Date.now(),
  });
  await importAndMend(anna);
  await syncAll(anna, ben);

  await ben.undo();
  await syncAll(ben, anna);
  assert.deepEqual(await anna.records('careEvent'), [own]);
  assert.deepEqual(await anna.records('importBatch'), []);

  assert.equal(await anna.import(LOG), LOG_LENGTH - 1);
  await syncAll(anna, ben);
  assert.equal((await entryOn(ben, 'bottle')).amountMl, 104);
  assert.equal(await entryOn(ben, 'nappy'), undefined);
});

test('an entry that is in two files, or was logged in both apps, is kept once', async () => {
  const { anna, ida } = await openPhones();
  await anna.store.save('careEvent', {
    childId: ida.id,
    type: 'nappy',
    nappy: 'dirty',
    startAt: Date.parse('2025-02-17T11:10:31Z'),
  });

  assert.equal(await anna.import({ ...LOG, 'copy.csv': LOG['log.csv'] }), LOG_LENGTH - 1);
});

test('twins in one file each get their own entries, and a feed with no end does not run', async () => {
  const { anna, ida } = await openPhones();
  const bo = await anna.addBaby('Bo');

  await anna.import({
    'twins.csv': trackerFiles['baby-connect-twins.csv'],
    'Ida_nursing.csv': trackerFiles['Ida_nursing.csv'],
  });

  const entries = await anna.records('careEvent');
  const typesOf = ({ id }) =>
    entries.filter(({ childId }) => childId === id).map(({ type }) => type);
  assert.deepEqual(typesOf(bo), ['bottle', 'breast', 'nappy']);
  assert.deepEqual(typesOf(ida), ['bottle', 'nappy', 'breast', 'breast']);
  assert.equal(entries.at(-1).endAt, null);
  assert.equal(isRunning(entries.at(-1), entries.at(-1).startAt + MINUTE), false);
});

test('a zip of CSV files is read like the files themselves', async () => {
  const { anna } = await openPhones();
  const zip = zipSync({
    'csv/Ida_formula.csv': strToU8(trackerFiles['Ida_formula.csv']),
    '__MACOSX/csv/._Ida_formula.csv': Uint8Array.of(0xff),
  });

  assert.equal(await anna.import({ 'csv.zip': zip }), 1);
  assert.equal((await entryOn(anna, 'bottle')).milkType, 'formula');
});

test('each file that cannot be read gets its own cause', async () => {
  const { anna } = await openPhones();
  const manyFiles = Array.from({ length: MOST_FILES + 1 }, (_, index) => [
    `${index}.csv`,
    strToU8(''),
  ]);

  const readings = await anna.read({
    'workbook.xlsx': 'PK',
    'notText.csv': Buffer.from('Baby,Time,Status\nJörg,17/2/25 8:00,Wet', 'latin1'),
    'unknownFormat.zip': zipSync({ 'photo.jpg': Uint8Array.of(1) }),
    'unknownFormat.json': '{"records": []}',
    'damaged.zip': zipSync({ 'log.csv': strToU8(LOG['log.csv']) }).subarray(0, 100),
    'damaged.json': '{"format": "lullwren-export", "vers',
    'newerVersion.json': '{"format": "lullwren-export", "version": 2}',
    'tooLarge.zip': zipSync(
      { 'lullwren.json': new Uint8Array(MOST_TEXT_MEGABYTES * MEGABYTE + 1) },
      { level: 1 },
    ),
    'tooManyFiles.zip': zipSync(Object.fromEntries(manyFiles)),
  });

  assert.equal(readings.length, 9);
  for (const { fileName, problem } of readings) assert.equal(problem, fileName.split('.')[0]);
});

test('an oversized file is refused without being read', async () => {
  const picked = ['log.csv', 'export.zip'].map((name) => ({ name, size: 1024 * MEGABYTE }));

  const opened = await openFiles(picked, { readBytes: () => assert.fail('It was read') });

  assert.deepEqual(
    opened.map(({ problem }) => problem),
    ['tooLarge', 'archiveTooLarge'],
  );
});
