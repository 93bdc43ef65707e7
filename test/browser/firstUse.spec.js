import { newEmail } from '../support/emails.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  entries,
  field,
  logBottle,
  logNappy,
  openFamilyTile,
  openTab,
  row,
} from './support/steps.js';

const NOW = '2026-06-10T10:00:00Z';

const askForCode = async (phone, email) => {
  await field(phone, 'Email address').fill(email);
  await button(phone, 'Email me a code').click();
  await expect(field(phone, 'Sign-in code')).toBeVisible();
};

const enterCode = async (phone, code) => {
  await field(phone, 'Sign-in code').fill(code);
  await button(phone, 'Sign in').click();
};

const signIn = async (phone, server, email = newEmail()) => {
  await askForCode(phone, email);
  await enterCode(phone, await server.signInCode(email));
};

const join = async (phone, inviteCode) => {
  await field(phone, 'Your name').fill('Ben');
  await phone.getByRole('button', { name: 'Join with an invite' }).click();
  await field(phone, 'Invite code').fill(inviteCode);
  await button(phone, 'Join the household').click();
};

test('a new user adds a baby and invites a partner, and each sees the other’s entries', async ({
  openPhone,
  server,
}) => {
  const anna = await openPhone(null, { now: NOW });
  await signIn(anna, server);
  await field(anna, 'Your name').fill('Anna');
  await anna.getByRole('button', { name: 'Create a household' }).click();
  await button(anna, 'Continue').click();

  await anna.getByRole('button', { name: 'Baby is here' }).click();
  await field(anna, 'Name').fill('Ida');
  await button(anna, 'Continue').click();
  await expect(anna.getByRole('alert')).toContainText('day, month and year');
  await field(anna, 'Date of birth').fill('1.6.26');
  await button(anna, 'Continue').click();
  await anna.getByRole('radio', { name: 'Girl' }).click();
  await button(anna, 'Continue').click();
  await field(anna, 'Birth weight (kg)').fill('3500');
  await button(anna, 'Finish').click();
  await expect(anna.getByRole('alert')).toHaveText('Enter a weight from 0.3 to 30 kg.');
  await field(anna, 'Birth weight (kg)').fill('3,5');
  await button(anna, 'Finish').click();
  await expect(anna.getByText('Log your first feed')).toBeVisible();
  await logBottle(anna, 60);
  await openFamilyTile(anna, 'Household');
  const inviteCode = await anna.getByTestId('invite-code').innerText();
  await button(anna, 'Back').click();
  await openTab(anna, 'Today');

  const ben = await openPhone(null, { now: NOW });
  await signIn(ben, server);
  await join(ben, inviteCode.toLowerCase());
  await expect(row(ben, 'Next feed')).toBeVisible();
  await logNappy(ben, 'Dirty');

  await expect(row(anna, 'Next nappy')).toBeVisible();
  await openTab(anna, 'History');
  await expect(entries(anna, 'Nappy')).toContainText('Ben');
  await expect(entries(anna, 'Bottle')).toContainText('You');
});

test('a wrong code is named beside its field', async ({ openPhone, server }) => {
  const phone = await openPhone(null);
  const email = newEmail();
  await askForCode(phone, email);
  await enterCode(phone, (await server.signInCode(email)) === '111111' ? '222222' : '111111');

  await expect(phone.getByRole('alert')).toContainText('isn’t the code we sent');
});

test('an expired invite says so', async ({ openPhone, seedFamily, seedUser, server }) => {
  const { household } = await seedFamily({ parents: ['Anna'] });
  await server.query(
    "UPDATE households SET invite_expires_at = now() - interval '1 minute' WHERE id = $1",
    [household.id],
  );
  const phone = await openPhone(await seedUser('Ben'));
  await join(phone, household.inviteCode);

  await expect(phone.getByRole('alert')).toContainText('That invite has expired');
});

test('a refused session returns to Welcome, and its queue goes up after signing in', async ({
  openPhone,
  seedFamily,
  server,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await phone.goOffline();
  await logNappy(phone);
  await server.query('DELETE FROM sessions WHERE user_id = $1', [family.owner.id]);
  await phone.goOnline();

  await expect(phone.getByText('Please sign in again')).toBeVisible();
  await signIn(phone, server, family.owner.email);
  await expect.poll(() => family.storedRecords('careEvent', family.partner)).toHaveLength(1);
});

test('a pregnancy can be added beside a child, and a child can be renamed', async ({
  openPhone,
  seedFamily,
}) => {
  const family = await seedFamily({ now: NOW });
  const phone = await openPhone(family.owner);
  await phone.getByRole('button', { name: 'Switch child' }).click();
  await button(phone, 'Add a child or pregnancy').click();
  await phone.getByRole('button', { name: 'We’re expecting' }).click();
  await field(phone, 'Due date').fill('7 December 2026');
  await button(phone, 'Finish').click();
  await expect(phone.getByRole('tab', { name: 'Pregnancy' })).toBeVisible();

  await openFamilyTile(phone, 'Mila');
  await field(phone, 'Name').fill('Emilia');
  await button(phone, 'Save').click();
  await phone.getByRole('button', { name: 'Switch child' }).click();
  await phone.getByRole('radio', { name: 'Emilia' }).click();
  await expect(phone.getByRole('tab', { name: 'History' })).toBeVisible();
});
