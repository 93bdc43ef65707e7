import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { localTime } from '../../rules/exports/spreadsheet.js';
import { HOUR } from '../../rules/time/index.js';
import { timeZone, trackerFiles } from '../support/trackerFiles.js';
import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { pdfFile } from './support/papers.js';
import { button, field, logNappy, openFamilyTile, pickFiles, row } from './support/steps.js';

const NOW = '2025-03-05T10:00+01:00';
const baby = (name) => ({ name, birthDate: '2025-01-10' });

const csvFile = (name, text = trackerFiles[name]) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

const chooseFiles = (phone, ...files) => pickFiles(phone, 'Choose files', files);

const answer = (phone, question, choice) =>
  phone.getByRole('radiogroup', { name: question }).getByRole('radio', { name: choice }).click();

const importAll = async (phone, count) => {
  await button(phone, `Import ${count} entries`).click();
  await expect(phone.getByText(`${count} entries imported`)).toBeVisible();
};

const openExport = async (phone) => {
  await openFamilyTile(phone, 'Settings');
  await row(phone, 'Export your data').click();
};

const download = async (phone, action) => {
  const started = phone.waitForEvent('download');
  await button(phone, action).click();
  const file = await started;
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await file.path()),
  };
};

const liveRecords = async (family, kind) =>
  (await family.storedRecords(kind)).filter(({ deleted }) => !deleted);

const uploadDocument = async (phone, family) => {
  await openHealthRecord(phone, 'Documents');
  await pickFiles(phone, 'Take a photo', pdfFile('Birth_certificate.pdf'));
  await button(phone, 'Save').click();
  await expect
    .poll(() => family.storedRecords('document'))
    .toMatchObject([{ remoteId: expect.any(String) }]);
};

test('an import is previewed, adds nothing the second time, and can be undone after a restart', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: NOW, children: [baby('Ida')] });
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Import your history');

  await chooseFiles(phone, csvFile('huckleberry.csv'), csvFile('bank.csv', 'Date,Payee\n1,2'));
  await expect(phone.getByText('17 February 2025')).toBeVisible();
  await expect(phone.getByText('This isn’t an export that Lullwren knows')).toBeVisible();
  await row(phone, 'A dry nappy').click();
  await expect(phone.getByText('huckleberry.csv, row 7')).toBeVisible();
  await importAll(phone, 7);
  await expect.poll(() => liveRecords(family, 'careEvent')).toHaveLength(7);

  await button(phone, 'Import more').click();
  await chooseFiles(phone, csvFile('huckleberry.csv'));
  await expect(phone.getByText('Nothing new to add')).toBeVisible();

  await phone.restart();
  await openFamilyTile(phone, 'Import your history');
  await button(phone, 'Undo the import from Huckleberry').click();
  await button(phone, 'Undo import').click();
  await expect.poll(() => liveRecords(family, 'careEvent')).toHaveLength(0);
});

test('ambiguous dates, units and children are asked about before anything is imported', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: NOW, children: [baby('Ida'), baby('Bo')] });
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Import your history');

  await chooseFiles(
    phone,
    csvFile('Bean_formula.csv', 'Baby,Time,Amount,Note\nBean,3/2/25 8:00,4,\nBean,3/2/25 11:00,3,'),
  );
  await answer(phone, 'Which day is 3/2/25?', '2 March 2025');
  await answer(phone, 'How much is 4?', '4 oz');
  await expect(button(phone, 'Answer above to continue')).toBeDisabled();
  await answer(phone, 'Who is “Bean”?', 'Bo');
  await importAll(phone, 2);

  await expect
    .poll(() => liveRecords(family, 'careEvent'))
    .toContainEqual(
      expect.objectContaining({
        childId: family.children[1].id,
        startAt: Date.parse('2025-03-02T07:00Z'),
        amountMl: 118,
      }),
    );
});

test('a child who is in the file but not in the household can be added on the way', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: NOW, children: [baby('Ida')] });
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Import your history');
  await chooseFiles(phone, csvFile('baby-connect-twins.csv'));

  await button(phone, 'Add another child').click();
  await row(phone, 'Baby is here').click();
  await field(phone, 'Name').fill('Bo');
  await field(phone, 'Date of birth').fill('10/01/2025');
  await button(phone, 'Continue').click();
  await button(phone, 'Continue').click();
  await button(phone, 'Finish').click();

  await importAll(phone, 5);
});

test('forecasts work straight after an import', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ now: NOW, children: [baby('Ida')] });
  const phone = await openPhone(family.owner);
  const feeds = Array.from(
    { length: 40 },
    (_, index) => `Ida,${localTime(Date.parse(NOW) - (1 + 4 * index) * HOUR, timeZone)},90,`,
  );
  await openFamilyTile(phone, 'Import your history');

  await chooseFiles(
    phone,
    csvFile('Ida_formula.csv', ['Baby,Time,Amount (ml),Note', ...feeds].join('\n')),
  );
  await importAll(phone, 40);
  await button(phone, 'Go to Today').click();

  await expect(phone.getByText('12:50–13:10').first()).toBeVisible();
});

test('an export moves children, entries and documents to a new household', async ({
  seedFamily,
  openPhone,
  server,
}) => {
  const family = await seedFamily({ children: [baby('Ida')] });
  const phone = await openPhone(family.owner, { permissions: { camera: 'denied' } });
  await logNappy(phone);
  await uploadDocument(phone, family);
  await phone.restart();
  await openExport(phone);
  const zip = await download(phone, 'Export as one zip file');

  const newFamily = await seedFamily({ children: [baby('Bo')] });
  const newPhone = await openPhone(newFamily.owner);
  await openFamilyTile(newPhone, 'Import your history');
  await chooseFiles(newPhone, zip);
  await importAll(newPhone, 3);

  await expect
    .poll(() =>
      server.query('SELECT bytes FROM documents WHERE household_id = $1', [newFamily.household.id]),
    )
    .toEqual([{ bytes: pdfFile().buffer }]);
  await expect
    .poll(() => liveRecords(newFamily, 'careEvent'))
    .toMatchObject([{ childId: family.child.id, nappy: 'wet' }]);
});

test('an export works offline, and names the documents that it could not fetch', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [baby('Ida')] });
  await uploadDocument(
    await openPhone(family.partner, { permissions: { camera: 'denied' } }),
    family,
  );
  const phone = await openPhone(family.owner);
  await logNappy(phone);
  await phone.goOffline();
  await logNappy(phone, 'Dirty');
  await openExport(phone);

  await button(phone, 'Export as one zip file').click();
  await expect(phone.getByText('Not on this phone, and there’s no connection')).toBeVisible();
  await expect(phone.getByText('Birth certificate')).toBeVisible();
  const files = unzipSync((await download(phone, 'Export without it')).buffer);

  expect(JSON.parse(strFromU8(files['lullwren.json'])).records.careEvent).toHaveLength(2);
});
