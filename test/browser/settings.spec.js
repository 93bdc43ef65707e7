import { expect, test } from './support/fixtures.js';
import { button, field, openFamilyTile, openTab, row, tapTile } from './support/steps.js';

test('ounces are shown and typed, and millilitres are stored', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Settings');
  await phone.getByRole('radio', { name: 'oz' }).click();
  await button(phone, 'Back').click();

  await openTab(phone, 'Today');
  await tapTile(phone, 'Bottle');
  await field(phone, 'Amount (oz)').fill('4,5');
  await button(phone, 'Save').click();

  await expect(row(phone, 'Last feed')).toContainText('4.5 oz');
  await expect.poll(() => family.storedRecords('careEvent')).toMatchObject([{ amountMl: 133 }]);
});

test('a chosen theme outlasts a restart', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily()).owner, { colorScheme: 'light' });
  await openFamilyTile(phone, 'Settings');
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(() => phone.readStorage('preferences')).toContain('dark');

  await phone.restart();

  await expect(phone.getByRole('tablist')).toHaveCSS('background-color', 'rgb(35, 37, 58)');
});

test('a new name and country reach the partner', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily();
  const anna = await openPhone(family.owner);
  const ben = await openPhone(family.partner);
  await openFamilyTile(ben, 'Household');

  await openFamilyTile(anna, 'Settings');
  await row(anna, 'Anna').click();
  await field(anna, 'Your name').fill('Mama');
  await button(anna, 'Save').click();
  await row(anna, 'Germany').click();
  await anna.getByRole('radio', { name: 'Austria' }).click();

  await expect(ben.getByText('Mama')).toBeVisible();
  await button(ben, 'Emergency').click();
  await expect(button(ben, 'Call an ambulance: 144')).toBeVisible();
});
