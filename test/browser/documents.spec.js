import { readFile } from 'node:fs/promises';

import { DOCUMENT_MAX_BYTES } from '../../rules/records/kinds/documents.js';
import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { pdfFile, photoFile, PRIVATE_METADATA } from './support/papers.js';
import { button, field, pickFiles, row, sheet } from './support/steps.js';

const openDocuments = async (phone) => {
  await openHealthRecord(phone, 'Documents');
  return phone;
};

const addPhoto = async (phone, title) => {
  await pickFiles(phone, 'Take a photo', await photoFile(phone));
  await field(phone, 'Title').fill(title);
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toBeHidden();
};

const storedFiles = (server, { household }) =>
  server.query('SELECT bytes FROM documents WHERE household_id = $1', [household.id]);

test('acceptance check 11: with the camera denied, adding a document opens file import', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner, { permissions: { camera: 'denied' } });
  await openDocuments(phone);

  await pickFiles(phone, 'Take a photo', pdfFile('Birth_certificate.pdf'));

  expect((await phone.readStandIns()).openedPickers).toEqual(['files']);
  await phone.getByRole('radio', { name: 'Certificate' }).click();
  await button(phone, 'Save').click();
  await expect
    .poll(() => family.storedRecords('document'))
    .toMatchObject([
      { title: 'Birth certificate', category: 'certificate', remoteId: expect.any(String) },
    ]);
});

test('a photo reaches the partner scaled down and without its metadata', async ({
  seedFamily,
  openPhone,
  server,
}) => {
  const family = await seedFamily();
  const anna = await openDocuments(await openPhone(family.owner));
  const ben = await openDocuments(await openPhone(family.partner));

  await addPhoto(anna, 'U3: page 1/2');
  expect((await anna.readStandIns()).openedPickers).toEqual(['camera']);

  await expect(row(ben, 'U3').locator('img')).toHaveJSProperty('naturalHeight', 480);
  await row(ben, 'U3').click();
  await expect(ben.getByAltText('U3: page 1/2')).toHaveJSProperty('naturalHeight', 2400);

  const download = ben.waitForEvent('download');
  await button(ben, 'Share').click();
  const shared = await download;
  const [{ bytes }] = await storedFiles(server, family);
  expect(shared.suggestedFilename()).toBe('U3 page 1 2.jpg');
  expect(bytes.equals(await readFile(await shared.path()))).toBe(true);
  expect(bytes.includes(PRIVATE_METADATA)).toBe(false);
});

test('a document is renamed on both phones, and deleting it removes every copy', async ({
  seedFamily,
  openPhone,
  server,
}) => {
  const family = await seedFamily();
  const anna = await openDocuments(await openPhone(family.owner));
  const ben = await openDocuments(await openPhone(family.partner));
  await addPhoto(anna, 'Scan');
  await expect.poll(() => ben.keptFiles()).toHaveLength(2);

  await row(ben, 'Scan').click();
  await button(ben, 'Edit document').click();
  await field(ben, 'Title').fill('Hip scan');
  await button(ben, 'Save').click();
  await row(anna, 'Hip scan').click();

  await button(ben, 'Delete').click();
  await button(ben, 'Delete for good').click();

  for (const phone of [anna, ben]) {
    await expect(phone.getByRole('heading', { name: 'Keep the papers to hand' })).toBeVisible();
    await expect.poll(() => phone.keptFiles()).toEqual([]);
  }
  expect(await storedFiles(server, family)).toEqual([]);
});

test('a pending upload survives a restart and a failed attempt, and is stored once', async ({
  seedFamily,
  openPhone,
  server,
}) => {
  const family = await seedFamily();
  const phone = await openDocuments(await openPhone(family.owner));
  await phone.goOffline();
  await addPhoto(phone, 'U4');

  await phone.restart();
  await openDocuments(phone);
  await expect(row(phone, 'U4')).toContainText('Pending');

  await phone.route('**/documents', (route) => route.abort(), { times: 1 });
  await phone.goOnline();

  await expect(row(phone, 'U4')).not.toContainText('Pending');
  expect(await storedFiles(server, family)).toHaveLength(1);
  expect(await family.storedRecords('document')).toHaveLength(1);
});

test('a file that is too large or is no document is refused with its reason', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openDocuments(await openPhone(family.owner));

  await pickFiles(phone, 'Import', pdfFile('Scans.pdf', DOCUMENT_MAX_BYTES + 1));
  await expect(phone.getByText('The limit is 10 MB')).toBeVisible();

  await pickFiles(phone, 'Import', { ...pdfFile('Holiday.jpg'), mimeType: 'image/jpeg' });
  await expect(phone.getByText('can’t be read as a picture or a PDF')).toBeVisible();
  expect(await phone.keptFiles()).toEqual([]);
});

test('a photo is not lost to a stray tap or a full phone', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily();
  const phone = await openDocuments(await openPhone(family.owner));
  await pickFiles(phone, 'Take a photo', await photoFile(phone));

  await button(phone, 'Close').click();
  await button(phone, 'Keep editing').click();

  await phone.setStandIns({ isStorageFull: true });
  await button(phone, 'Save').click();
  await expect(phone.getByText('The file could not be saved')).toBeVisible();

  await phone.setStandIns({ isStorageFull: false });
  await button(phone, 'Save').click();
  await expect(row(phone, 'Check-up booklet')).toBeVisible();
});

test('files leave a phone that was removed from the household while closed', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner, partner } = await seedFamily();
  const phone = await openDocuments(await openPhone(partner));
  await addPhoto(phone, 'U4');
  await expect.poll(() => phone.keptFiles()).toHaveLength(2);

  await phone.toBackground();
  await owner.call('DELETE', `/households/members/${partner.id}`);
  await phone.restart();

  await expect.poll(() => phone.keptFiles()).toEqual([]);
});
