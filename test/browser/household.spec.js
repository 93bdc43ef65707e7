import { expect, test } from './support/fixtures.js';
import { button, field, logNappy, openFamilyTile, row, sheet } from './support/steps.js';

const householdKeys = (phone, { household }) =>
  expect.poll(async () => (await phone.storageKeys()).filter((key) => key.includes(household.id)));

test('the invite can be renewed and shared', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily({ parents: ['Anna'] })).owner);
  await openFamilyTile(phone, 'Household');
  const code = phone.getByTestId('invite-code');
  const first = await code.innerText();

  await button(phone, 'Make a new code').click();
  await expect(code).not.toHaveText(first);
  await button(phone, 'Share the invite').click();

  const shared = async () => JSON.stringify((await phone.readStandIns()).shared);
  await expect.poll(shared).toContain(await code.innerText());
});

test('a removed member’s phone loses the household, its records and its widgets', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ demo: true, children: [{ ageDays: 10 }] });
  const anna = await openPhone(family.owner);
  const ben = await openPhone(family.partner);
  await householdKeys(ben, family).not.toEqual([]);

  await openFamilyTile(anna, 'Household');
  await row(anna, 'Ben').click();
  await row(anna, 'Remove from the household').click();
  await button(anna, 'Remove').click();

  await expect(row(ben, 'Create a household')).toBeVisible();
  await householdKeys(ben, family).toEqual([]);
  expect((await ben.readStandIns()).widgets).toEqual([]);
});

test('an owner can leave only after handing the household over', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Household');
  await expect(button(phone, 'Leave the household')).toBeHidden();

  await row(phone, 'Ben').click();
  await row(phone, 'Make owner').click();
  await button(phone, 'Hand it over').click();
  await button(phone, 'Leave the household').click();
  await button(sheet(phone), 'Leave the household').click();

  await expect(row(phone, 'Create a household')).toBeVisible();
  const { household } = await family.partner.call('GET', '/account');
  expect(household.members).toMatchObject([{ displayName: 'Ben', role: 'owner' }]);
});

test('signing out warns of an entry not yet uploaded, then clears the phone', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await phone.goOffline();
  await logNappy(phone);

  await openFamilyTile(phone, 'Settings');
  await button(phone, 'Sign out').click();
  await expect(sheet(phone)).toContainText('1 change has not been uploaded');
  await expect(row(sheet(phone), 'Export first')).toBeVisible();

  await phone.goOnline();
  await expect(sheet(phone)).not.toContainText('not been uploaded');
  await button(sheet(phone), 'Sign out').click();
  await expect(field(phone, 'Email address')).toBeVisible();
  await householdKeys(phone, family).toEqual([]);
});

for (const [tile, action, table] of [
  ['Settings', 'Delete your account', 'users'],
  ['Household', 'Delete the household', 'households'],
]) {
  test(`“${action}” asks once more, and then deletes`, async ({
    seedFamily,
    openPhone,
    server,
  }) => {
    const family = await seedFamily();
    const phone = await openPhone(family.owner);

    await openFamilyTile(phone, tile);
    await button(phone, action).click();
    await button(sheet(phone), action).click();
    await button(phone, 'Yes, delete').click();

    await householdKeys(phone, family).toEqual([]);
    const ids = [family.owner.id, family.household.id];
    expect(await server.query(`SELECT id FROM ${table} WHERE id = ANY($1)`, [ids])).toEqual([]);
  });
}

test('signing out everywhere returns a second phone to Welcome', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner } = await seedFamily();
  const lost = await openPhone(owner);
  const phone = await openPhone(owner);

  await openFamilyTile(phone, 'Settings');
  await button(phone, 'Sign out everywhere').click();
  await button(sheet(phone), 'Sign out everywhere').click();
  await expect(field(phone, 'Email address')).toBeVisible();

  await lost.restart();
  await expect(field(lost, 'Email address')).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`a new user signs in with ${provider}`, async ({ openPhone }) => {
    const phone = await openPhone(null);
    await button(phone, `Continue with ${provider}`).click();
    await expect(field(phone, 'Your name')).toBeVisible();
  });
}
