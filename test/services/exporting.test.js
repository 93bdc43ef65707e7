import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { birthMeasurementId } from '../../rules/records/kinds/growth.js';
import { moodEntryId } from '../../rules/recovery/mood.js';
import { MINUTE } from '../../rules/time/index.js';
import { startApiServer } from '../support/apiServer.js';
import { PDF } from './documentPhone.js';
import { openTransferPhone } from './transferPhone.js';

const server = await startApiServer();
after(server.close);

// The second 02:30 of that night in Berlin.
const REPEATED_TIME = Date.parse('2025-10-26T01:30:00Z');

const ENTRIES = [
  { type: 'bottle', amountMl: 120, milkType: 'formula', note: '=SUM(A1:A9)\n"more", she said' },
  { type: 'nappy', nappy: 'both', note: "'-ish, grün 🍐" },
  { type: 'sleep', endAt: REPEATED_TIME + 90 * MINUTE },
];

const openNewHousehold = async () => openTransferPhone(server, (await server.createFamily()).owner);

const openTwinsHousehold = async () => {
  const family = await server.createFamily();
  const phone = await openTransferPhone(server, family.owner);
  const twins = [await phone.addBaby('Ida'), await phone.addBaby('Bo')];
  const entries = twins.flatMap(({ id }) =>
    ENTRIES.map((entry, index) => ({
      ...entry,
      childId: id,
      startAt: REPEATED_TIME + index * MINUTE,
    })),
  );
  await phone.store.saveMany('careEvent', entries);
  return { ...family, phone, twins };
};

const textIn = (zip, path) => strFromU8(unzipSync(zip)[path]);

const historyOn = async (phone) =>
  (await phone.records('careEvent'))
    .map(({ childId, type, startAt, endAt, amountMl, milkType, nappy, note }) =>
      [
        phone.store.find('child', childId).name,
        type,
        startAt,
        endAt,
        amountMl,
        milkType,
        nappy,
        note,
      ].join('|'),
    )
    .sort();

const PARTS = {
  'export.zip': (zip) => zip,
  'lullwren.json': (zip) => textIn(zip, 'lullwren.json'),
  'entries.csv': (zip) => textIn(zip, 'spreadsheets/entries.csv'),
};

for (const [name, partOf] of Object.entries(PARTS)) {
  test(`two children with three entries each stay six entries when ${name} is imported twice`, async () => {
    const { phone } = await openTwinsHousehold();
    const picked = { [name]: partOf((await phone.export()).zip) };
    const elsewhere = await openNewHousehold();
    await elsewhere.addBaby('Ida');
    await elsewhere.addBaby('Bo');

    assert.equal(await phone.import(picked), 0);
    assert.equal(await elsewhere.import(picked), 6);
    assert.equal(await elsewhere.import(picked), 0);
    assert.deepEqual(await historyOn(elsewhere), await historyOn(phone));
  });
}

test('spreadsheets are in local time, and no text in them is a formula', async () => {
  const { phone } = await openTwinsHousehold();
  await phone.store.save('emergencyContact', {
    label: '@Midwife',
    number: '+49 123',
    role: 'midwife',
  });
  const { zip } = await phone.export();
  const firstRowOf = (name) =>
    Papa.parse(textIn(zip, `spreadsheets/${name}.csv`), { header: true }).data[0];

  assert.equal(firstRowOf('entries').Start, '2025-10-26 02:30:00');
  assert.equal(firstRowOf('entries').Note, `'${ENTRIES[0].note}`);
  assert.equal(firstRowOf('emergency-contact').Label, "'@Midwife");
});

test("an export has archived children and one's own private records, and nothing deleted or another's", async () => {
  const { phone, partner, twins } = await openTwinsHousehold();
  const partnersPhone = await openTransferPhone(server, partner);
  await partnersPhone.store.save('bodyNote', { notedAt: REPEATED_TIME, note: 'Theirs' });
  await partnersPhone.sync();
  await phone.store.save('bodyNote', { notedAt: REPEATED_TIME, note: 'Mine' });
  await phone.store.save('child', { ...twins[0], archived: true });
  await phone.store.remove(twins[1]);
  await phone.store.remove(
    (await phone.records('careEvent')).find(({ childId }) => childId === twins[0].id),
  );
  await phone.sync();

  const { records } = JSON.parse(textIn((await phone.export()).zip, 'lullwren.json'));

  assert.deepEqual(records.child.map(({ name }) => name).sort(), ['Ida', 'Mila']);
  assert.deepEqual(
    records.careEvent.map(({ type }) => type),
    ['nappy', 'sleep'],
  );
  assert.deepEqual(
    records.bodyNote.map(({ note }) => note),
    ['Mine'],
  );
});

test("another account's private records come along only when the parent says that they are theirs", async () => {
  const { phone, owner, partner } = await openTwinsHousehold();
  await phone.store.save('moodEntry', {
    id: moodEntryId(owner.id, '2025-02-01'),
    date: '2025-02-01',
    score: 2,
  });
  await phone.sync();
  const picked = { 'export.zip': (await phone.export()).zip };
  const other = await openTransferPhone(server, partner);
  await other.sync();

  assert.equal(await other.import(picked), 0);
  assert.equal(await other.import(picked, { takesPrivate: true }), 1);
  assert.equal(other.store.find('moodEntry', moodEntryId(partner.id, '2025-02-01')).score, 2);
});

test('records of a matched child take the ids that they would have had there', async () => {
  const { phone, twins } = await openTwinsHousehold();
  const childId = twins[0].id;
  await phone.store.save('measurement', {
    id: birthMeasurementId(childId),
    childId,
    date: '2025-01-10',
    weightG: 2900,
  });
  const drops = await phone.store.save('medication', {
    childId,
    name: 'Drops',
    times: [],
    active: true,
    startedAt: REPEATED_TIME,
  });
  await phone.store.save('medDose', { childId, medicationId: drops.id, takenAt: REPEATED_TIME });
  const elsewhere = await openNewHousehold();
  const ida = await elsewhere.addBaby('Ida');

  await elsewhere.import({ 'export.zip': (await phone.export()).zip });

  const [dose] = await elsewhere.records('medDose');
  assert.equal(elsewhere.store.find('medication', dose.medicationId).childId, ida.id);
  assert.equal(elsewhere.store.find('measurement', birthMeasurementId(ida.id)).weightG, 2900);
});

test('undo removes a child that the import made, unless something was logged for them since', async () => {
  const { phone, twins } = await openTwinsHousehold();
  const picked = { 'export.zip': (await phone.export()).zip };
  const elsewhere = await openNewHousehold();
  const names = async () => (await elsewhere.records('child')).map(({ name }) => name).sort();
  await elsewhere.import(picked);
  await elsewhere.store.save('measurement', {
    childId: twins[0].id,
    date: '2025-02-01',
    weightG: 3500,
  });

  await elsewhere.undo();
  assert.deepEqual(await names(), ['Ida', 'Mila']);

  await elsewhere.import(picked);
  assert.equal(await elsewhere.import(picked), 0);
  assert.deepEqual(await names(), ['Bo', 'Ida', 'Mila']);
  assert.deepEqual(await historyOn(elsewhere), await historyOn(phone));
});

test('documents travel in the zip, and one that could not be fetched is named', async () => {
  const { phone, partner } = await openTwinsHousehold();
  const partnersPhone = await openTransferPhone(server, partner);
  const unsent = await partnersPhone.addDocument();
  await partnersPhone.sync();
  await phone.addDocument();
  await phone.addDocument();
  await phone.sync();

  const { zip, leftOut } = await phone.export();
  assert.deepEqual(leftOut, [{ id: unsent.id, title: unsent.title, reason: 'notUploaded' }]);

  const elsewhere = await openNewHousehold();
  const { documentsWithoutFile } = await elsewhere.preview({ 'export.zip': zip });
  assert.deepEqual(
    documentsWithoutFile.map(({ id }) => id),
    [unsent.id],
  );

  await elsewhere.import({ 'export.zip': zip });
  await elsewhere.library.uploadPending();
  await elsewhere.files.clear();
  const downloads = await Promise.all(
    (await elsewhere.records('document')).map(elsewhere.library.bytesOf),
  );
  assert.deepEqual(
    downloads.map((bytes) => Uint8Array.from(bytes)),
    [PDF, PDF],
  );
});

test('an export from release 1.0 still imports whole', async () => {
  const zip = await readFile(new URL('../fixtures/exports/release-1.0.zip', import.meta.url));
  const { importBatch, ...records } = JSON.parse(textIn(zip, 'lullwren.json')).records;
  const phone = await openNewHousehold();
  await phone.store.remove(phone.store.find('child', 'mila'));

  await phone.import({ 'export.zip': zip }, { takesPrivate: true });
  await phone.sync();

  assert.equal(phone.store.rejectedCount(), 0);
  for (const [kind, list] of Object.entries(records)) {
    assert.equal((await phone.records(kind)).length, list.length, kind);
  }
});
