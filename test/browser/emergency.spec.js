import { expect, test } from './support/fixtures.js';
import { button, field, row } from './support/steps.js';

const dialled = (phone) => expect.poll(async () => (await phone.readStandIns()).openedLinks);

test('Emergency works signed out and offline, for the phone’s country', async ({ openPhone }) => {
  const phone = await openPhone(null, { locale: 'de-AT', standIns: { isOffline: true } });

  await button(phone, 'Emergency').click();
  await expect(phone.getByText('01 406 43 43')).toBeVisible();
  await button(phone, 'Call an ambulance: 144').click();

  await dialled(phone).toEqual(['tel:144']);
});

test('a travelling family switches country, and sees a line’s limits', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily()).owner);
  await button(phone, 'Emergency').click();

  await row(phone, 'Germany').click();
  await phone.getByRole('radio', { name: 'Ireland' }).click();
  await expect(phone.getByText('08:00 to 22:00 only')).toBeVisible();

  await row(phone, 'Ireland').click();
  await phone.getByRole('radio', { name: 'Portugal' }).click();
  await expect(button(phone, 'Call an ambulance: 112')).toBeVisible();
  await expect(phone.getByText('Phone a doctor at once')).toBeVisible();
});

test('a number that one parent adds can be called by the other', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const anna = await openPhone(family.owner);
  await button(anna, 'Emergency').click();
  await anna.getByRole('button', { name: 'Add a number' }).click();
  await field(anna, 'Phone number').fill('+44 7700 900-123');
  await button(anna, 'Save').click();

  const ben = await openPhone(family.partner);
  await button(ben, 'Emergency').click();
  await ben.getByRole('button', { name: 'Call Midwife' }).click();

  await dialled(ben).toEqual(['tel:+447700900123']);
});
