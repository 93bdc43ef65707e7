import { seedDemoFamilies } from '../../dev/server/demoFamilies.js';
import { expect, test } from './support/fixtures.js';

test('a test login opens its family, and another takes its place', async ({
  server,
  openPhone,
}) => {
  await seedDemoFamilies(server, 20);
  const phone = await openPhone(null);

  await phone.openDevPanel('Logins');
  await phone.getByRole('button', { name: 'Sign in as Anna' }).click();
  await expect(phone.getByRole('tab', { name: 'History' })).toBeVisible();

  await phone.openDevPanel('Logins');
  await phone.getByRole('button', { name: 'Sign in as Clara' }).click();
  await expect(phone.getByRole('tab', { name: 'Pregnancy' })).toBeVisible();
});

test('the dev panel shows a sign-in code that was mailed', async ({
  server,
  seedUser,
  openPhone,
}) => {
  const { email } = await seedUser('Ida');
  const phone = await openPhone(null);

  await phone.openDevPanel('Mail');

  await expect(phone.getByText(await server.signInCode(email)).first()).toBeVisible();
});
