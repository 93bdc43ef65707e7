import { expect, test } from './support/fixtures.js';
import { openForYou, shown, tick } from './support/pregnancySteps.js';
import { button, field, openFamilyTile, openTab, row } from './support/steps.js';

const BUMP = { weeksPregnant: 33, name: 'Bean' };

const openArchiveOrDelete = async (phone) => {
  await openFamilyTile(phone, 'Bean ');
  await button(phone, 'Archive or delete').click();
};

const living = async (family, kind) =>
  (await family.storedRecords(kind)).filter(({ deleted }) => !deleted);

test('twins born early become two children with the same due date, and that can be undone', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [BUMP] });
  const phone = await openPhone(family.owner);
  const baby = (number) => phone.getByRole('group', { name: `Baby ${number}` });

  await openTab(phone, 'Pregnancy');
  await row(phone, 'Baby is here').click();
  await field(baby(1), 'Name').fill('Ada');
  await button(phone, 'Add a twin').click();
  await field(baby(2), 'Name').fill('Bo');
  await field(baby(2), 'Birth weight (kg)').fill('1850');
  await button(phone, 'Save the birth').click();
  await expect(baby(2)).toContainText('Enter a weight from 0.3 to 30 kg');
  await field(baby(2), 'Birth weight (kg)').fill('1,85');
  await button(phone, 'Save the birth').click();

  const born = { mode: 'baby', dueDate: family.child.dueDate };
  await expect.poll(() => living(family, 'child')).toMatchObject([born, born]);

  await button(phone, 'Undo').click();
  await expect(shown(phone, '49 days to go')).toBeVisible();
  await expect
    .poll(() => living(family, 'child'))
    .toMatchObject([{ mode: 'pregnancy', name: 'Bean' }]);
  await expect.poll(() => living(family, 'measurement')).toEqual([]);
});

test('archiving quietens both phones and keeps everything for later', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [BUMP] });
  const phone = await openPhone(family.owner);
  const other = await openPhone(family.partner);
  await tick(phone, 'Fit the car seat').click();
  await openTab(other, 'Pregnancy');

  await openArchiveOrDelete(phone);
  await button(phone, 'Archive').click();

  for (const quiet of [phone, other]) {
    await expect(quiet.getByRole('tab', { name: 'History' })).toBeVisible();
    await openTab(quiet, 'Today');
    await expect(shown(quiet, 'Here when you need us')).toBeVisible();
    await expect(shown(quiet, /Bean|baby|week|days to go/i)).toHaveCount(0);
  }

  await openTab(other, 'Family');
  await button(other, 'Archived').click();
  await row(other, 'Bean').click();
  await button(other, 'Bring back').click();
  await expect(tick(phone, 'Fit the car seat')).toBeChecked();
});

test('archiving a child stops the reminders on both phones', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ children: [{ name: 'Bean', ageDays: 30 }] });
  const options = { permissions: { notifications: 'granted' } };
  const phones = [await openPhone(family.owner, options), await openPhone(family.partner, options)];
  const scheduledOn = (phone) =>
    expect.poll(async () => (await phone.readStandIns()).scheduledNotifications);
  for (const phone of phones) await scheduledOn(phone).not.toEqual([]);

  await openArchiveOrDelete(phones[0]);
  await button(phones[0], 'Archive').click();

  for (const phone of phones) await scheduledOn(phone).toEqual([]);
});

test('after deleting a pregnancy, For you stays and never mentions a baby', async ({
  seedFamily,
  openPhone,
}) => {
  const note = { kind: 'bodyNote', notedAt: Date.now(), note: 'Tired all day' };
  const family = await seedFamily({ children: [BUMP], records: [note] });
  const phone = await openPhone(family.owner);
  const other = await openPhone(family.partner);
  await button(other, 'Kicks').click();

  await openArchiveOrDelete(phone);
  await button(phone, 'Delete').click();
  await button(phone, 'Delete for everyone').click();
  await expect(shown(other, 'Here when you need us')).toBeVisible();

  await phone.restart();
  await openForYou(phone);
  for (const [view, text] of [
    ['Mood', 'How are you today?'],
    ['Exercises', 'At your own pace'],
    ['Body', 'Tired all day'],
  ]) {
    await openTab(phone, view);
    await expect(shown(phone, text)).toBeVisible();
    await expect(shown(phone, /Bean|baby/i)).toHaveCount(0);
  }
});
