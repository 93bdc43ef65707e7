import { HOUR } from '../../rules/time/index.js';
import { at, medicineAt } from '../support/medicines.js';
import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { button, openFamilyTile, openTab } from './support/steps.js';

const WITH_MEDICINE = { now: at('01-09 08:30'), records: [medicineAt(['09:00'])] };

const scheduled = async (phone) => (await phone.readStandIns()).scheduledNotifications;

const permission = async (phone) => (await phone.readStandIns()).permissions.notifications;

const notification = (phone) => phone.getByRole('status', { name: 'Notification' });

const inApp = (phone) => phone.getByRole('group', { name: 'Reminders' });

const tapNotificationsSwitch = async (phone) => {
  await openFamilyTile(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Notifications' }).click();
};

test('permission is asked for when the first reminder is wanted', async ({
  seedFamily,
  openPhone,
}) => {
  // A country with no bundled check-ups, so that nothing is wanted at first.
  const family = await seedFamily({ country: 'FR' });
  const phone = await openPhone(family.owner);
  await openHealthRecord(phone, 'Medicines');
  expect(await permission(phone)).toBe('undetermined');

  await button(phone, 'Add vitamin D').click();

  await expect.poll(() => permission(phone)).toBe('granted');
  await expect.poll(() => scheduled(phone)).not.toEqual([]);
});

test('a tapped reminder selects its child and opens its screen', async ({
  seedFamily,
  openPhone,
}) => {
  const children = [{ name: 'Mila' }, { name: 'Noah' }];
  const family = await seedFamily({ now: WITH_MEDICINE.now, children });
  await family.addRecords([medicineAt(['09:00'], { childId: family.children[1].id })]);
  const phone = await openPhone(family.owner);
  await expect
    .poll(() => scheduled(phone))
    .toContainEqual(expect.objectContaining({ at: at('01-09 09:00') }));

  await phone.clock.fastForward(HOUR);
  await notification(phone).getByText('Has Noah had Iron drops? Check first').click();

  await expect(phone.getByText('For Noah')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(phone.getByRole('group', { name: 'Medicines' })).toContainText('Iron drops');
});

test('with notifications denied, a reminder shows on Today until it is dismissed', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(WITH_MEDICINE);
  const phone = await openPhone(family.owner, { permissions: { notifications: 'declines' } });
  await expect.poll(() => permission(phone)).toBe('denied');
  await expect(inApp(phone)).toBeHidden();

  await phone.clock.fastForward(HOUR);
  await expect(inApp(phone)).toContainText('Has Mila had Iron drops?');
  expect(await scheduled(phone)).toEqual([]);

  await inApp(phone).getByRole('button', { name: 'Dismiss' }).click();
  await expect.poll(() => phone.readStorage('preferences')).toContain('dismissedNotices');
  await phone.restart();
  await expect(button(phone, 'Tick off Iron drops')).toBeVisible();
  await expect(inApp(phone)).toBeHidden();
});

test('allowing notifications in the phone’s settings schedules them', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ ...WITH_MEDICINE, now: at('01-09 10:00') });
  const phone = await openPhone(family.owner, { permissions: { notifications: 'denied' } });
  await expect(inApp(phone)).toBeVisible();

  await phone.toBackground();
  await phone.setStandIns({ permissions: { notifications: 'granted' } });
  await phone.toForeground();

  await expect.poll(() => scheduled(phone)).not.toEqual([]);
  await expect(inApp(phone)).toBeHidden();
});

const ENDINGS = {
  'the partner archives the child': ({ addRecords, child, now }) =>
    addRecords([{ ...child, archived: true, updatedAt: now + 1 }]),
  'the user is removed from the household': ({ owner, partner }) =>
    owner.call('DELETE', `/households/members/${partner.id}`),
  'the user is signed out': ({ partner }) => partner.call('DELETE', '/auth/sessions'),
};

for (const [ending, bringAbout] of Object.entries(ENDINGS)) {
  test(`no reminder is left once ${ending}`, async ({ seedFamily, openPhone }) => {
    const family = await seedFamily(WITH_MEDICINE);
    const phone = await openPhone(family.partner);
    await expect.poll(() => scheduled(phone)).not.toEqual([]);

    await phone.toBackground();
    await bringAbout(family);
    await phone.restart();

    await expect.poll(() => scheduled(phone)).toEqual([]);
  });
}

test('switching notifications off moves reminders to Today', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ ...WITH_MEDICINE, now: at('01-09 10:00') });
  const phone = await openPhone(family.owner);
  await expect.poll(() => scheduled(phone)).not.toEqual([]);

  await tapNotificationsSwitch(phone);

  await expect.poll(() => scheduled(phone)).toEqual([]);
  await button(phone, 'Back').click();
  await openTab(phone, 'Today');
  await expect(inApp(phone)).toContainText('Iron drops');
});

test('the switch leads to the phone’s settings when notifications are blocked', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner, { permissions: { notifications: 'denied' } });

  await tapNotificationsSwitch(phone);
  await button(phone, 'Open phone settings').click();

  await expect(phone.getByText('Blocked by this phone')).toBeVisible();
  await expect.poll(async () => (await phone.readStandIns()).openedLinks).toHaveLength(1);
});
