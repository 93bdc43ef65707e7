import { at, doseAt, medicineAt } from '../support/medicines.js';
import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { button, field, heading, openTab, sheet } from './support/steps.js';

const card = (phone) => phone.getByRole('group', { name: 'Medicines' });

const question = (phone) => phone.getByRole('alertdialog');

const reminderTimes = async (phone) =>
  (await phone.readStandIns()).scheduledNotifications
    .filter(({ target }) => target.screen === 'Medicine')
    .map((notification) => notification.at)
    .sort((a, b) => a - b);

test('vitamin D is set up in one tap, and the partner sees who gave it', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('01-09 07:30') });
  const [anna, ben] = [await openPhone(family.owner), await openPhone(family.partner)];

  await openHealthRecord(anna, 'Medicines');
  await button(anna, 'Add vitamin D').click();
  await expect.poll(async () => (await reminderTimes(ben))[0]).toBe(at('01-09 09:00'));

  await button(anna, 'Back').click();
  await openTab(anna, 'Today');
  await button(anna, 'Tick off Vitamin D').click();

  await expect(card(anna)).toContainText('Given by you at 07:3');
  await expect(card(ben)).toContainText('Given by Anna at 07:3');
  await expect.poll(async () => (await reminderTimes(ben))[0]).toBeGreaterThan(at('01-10 07:00'));
});

test('a second dose is logged only after a question', async ({ seedFamily, openPhone }) => {
  const records = [medicineAt(['09:00']), doseAt('01-09 08:05', '09:00')];
  const family = await seedFamily({ now: at('01-09 18:00'), records });
  const ben = await openPhone(family.partner);

  await button(ben, 'Given. Log more of Iron drops').click();
  await expect(question(ben)).toContainText('by Anna at 08:05');
  await button(question(ben), 'Cancel').click();
  await expect(card(ben)).not.toContainText('by you');

  await button(ben, 'Given. Log more of Iron drops').click();
  await button(question(ben), 'Log another dose').click();
  await expect.poll(() => family.storedRecords('medDose')).toHaveLength(2);
});

test('doses that two parents logged unaware are both kept and pointed out', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('01-09 08:00'), records: [medicineAt(['09:00'])] });
  const [anna, ben] = [await openPhone(family.owner), await openPhone(family.partner)];
  await expect(card(ben)).toBeVisible();
  await ben.goOffline();

  await button(anna, 'Tick off Iron drops').click();
  await button(ben, 'Tick off Iron drops').click();
  await expect(card(ben)).toContainText('Pending');
  await ben.goOnline();

  for (const phone of [anna, ben]) await expect(phone.getByText('logged twice')).toBeVisible();
  expect(await family.storedRecords('medDose')).toHaveLength(2);

  // The handover card may show as well, with a button of the same name.
  const notice = anna.locator('[aria-live]').filter({ hasText: 'logged twice' });
  await button(notice, 'Got it').click();
  await expect(anna.getByText('logged twice')).toBeHidden();
  await expect(ben.getByText('logged twice')).toBeVisible();
});

test('doses around midnight give a reminder at midnight, not noon', async ({
  seedFamily,
  openPhone,
}) => {
  const nights = ['01-05 23:50', '01-07 00:10', '01-07 23:55', '01-09 00:05'];
  const records = [medicineAt(['09:00']), ...nights.map((time) => doseAt(time, '09:00'))];
  const family = await seedFamily({ now: at('01-09 10:00'), records });
  const phone = await openPhone(family.owner);

  await expect.poll(async () => (await reminderTimes(phone))[0]).toBe(at('01-10 00:00'));
  await card(phone).getByText('Iron drops').click();
  await expect(phone.getByText('Usually at 00:00')).toBeVisible();
  await expect(phone.getByText('Learnt from 4 doses')).toBeVisible();
});

test('a course of two doses a day reminds at the typed times until its last day', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('01-09 12:00') });
  const phone = await openPhone(family.owner);
  await openHealthRecord(phone, 'Medicines');

  await button(phone, 'Add a medicine').click();
  await expect(field(phone, 'Dose')).toHaveValue('');
  await field(phone, 'Name').fill('Eye drops');
  await phone.getByRole('radio', { name: '2', exact: true }).click();
  await field(phone, 'Time of dose 2').fill('8');
  await field(phone, 'Last day').fill('10.1.2026');
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toContainText('Two doses have the same time');

  await field(phone, 'Time of dose 2').fill('19,30');
  await button(phone, 'Save').click();

  await expect(phone.getByText('2 times a day · Until 10 Jan')).toBeVisible();
  await expect
    .poll(() => reminderTimes(phone))
    .toEqual(['01-09 19:30', '01-10 08:00', '01-10 19:30'].map(at));
});

test('an as-needed medicine has no reminder, and joins Today once it is given', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('01-09 03:00'), records: [medicineAt([])] });
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await expect(card(phone)).toBeHidden();

  await openHealthRecord(phone, 'Medicines');
  await button(phone, 'Log a dose of Iron drops').click();
  await button(phone, 'Back').click();
  await openTab(phone, 'Today');

  await expect(card(phone)).toContainText('1 dose in the last 24 hours');
  expect(await reminderTimes(phone)).toEqual([]);
});

test('an earlier dose can be added, corrected and deleted', async ({ seedFamily, openPhone }) => {
  const records = [medicineAt(['08:00', '20:00'])];
  const family = await seedFamily({ now: at('01-09 19:00'), records });
  const phone = await openPhone(family.owner);
  const history = phone.getByRole('group', { name: 'Doses given' });
  await card(phone).getByText('1st dose').click();

  await button(phone, 'Log an earlier dose').click();
  await field(phone, 'Given at').fill('7:45');
  await button(phone, 'Save').click();
  await expect(button(phone, 'Given. Log more of Iron drops, 1st dose')).toBeVisible();

  await history.getByText('Today, 07:45').click();
  await field(phone, 'Given at').fill('8:15');
  await button(phone, 'Save').click();

  await history.getByText('Today, 08:15').click();
  await button(phone, 'Delete').click();
  await expect(button(phone, 'Tick off Iron drops, 1st dose')).toBeVisible();
});

test('stopping a medicine ends its reminders, and deleting it can be undone', async ({
  seedFamily,
  openPhone,
}) => {
  const records = [medicineAt(['09:00']), doseAt('01-08 09:00', '09:00')];
  const family = await seedFamily({ now: at('01-09 07:00'), records });
  const phone = await openPhone(family.owner);
  await expect.poll(() => reminderTimes(phone)).not.toEqual([]);
  await card(phone).getByText('Iron drops').click();

  await button(phone, 'Edit medicine').click();
  await phone.getByRole('switch', { name: 'In use' }).click();
  await button(phone, 'Save').click();
  await expect.poll(() => reminderTimes(phone)).toEqual([]);
  await expect(phone.getByText('Yesterday, 09:00')).toBeVisible();

  await button(phone, 'Edit medicine').click();
  await button(phone, 'Delete').click();
  await expect(heading(phone, 'Today')).toBeVisible();
  await button(phone, 'Undo').click();
  await openHealthRecord(phone, 'Medicines');
  await expect(phone.getByText('Once a day · Stopped')).toBeVisible();
});
