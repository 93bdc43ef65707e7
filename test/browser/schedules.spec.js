import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { button, field, group, openTab, row, sheet } from './support/steps.js';

const NOW = '2026-07-02T10:00Z';

const appointment = (scope, name) => row(scope, `${name} `);

const openSchedule = async ({ seedFamily, openPhone }, tab, { country, ...child }) => {
  const family = await seedFamily({ now: NOW, country, children: [child] });
  const phone = await openPhone(family.owner, { permissions: { notifications: 'granted' } });
  await openHealthRecord(phone, tab);
  return { family, phone };
};

test('a check-up is ticked off with a date and a note, and the partner sees it', async ({
  seedFamily,
  openPhone,
}) => {
  const { family, phone } = await openSchedule({ seedFamily, openPhone }, 'Check-ups', {
    birthDate: '2026-01-01',
  });

  await appointment(group(phone, 'Due now'), 'U5').click();
  await field(phone, 'Done on').fill('3.7.2026');
  await button(phone, 'Save').click();
  await expect(sheet(phone).getByRole('alert')).toContainText('in the future');
  await field(phone, 'Done on').fill('30.6.2026');
  await field(phone, 'Note').fill('All well');
  await button(phone, 'Save').click();

  const partnerPhone = await openPhone(family.partner);
  await openHealthRecord(partnerPhone, 'Check-ups');
  await expect(appointment(group(partnerPhone, 'Done'), 'U5')).toHaveAccessibleName(
    'U5 Done on 30 Jun All well',
  );
});

test('a late starter marks the earlier ones done, leaves one out, and can undo it', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone } = await openSchedule({ seedFamily, openPhone }, 'Check-ups', {
    birthDate: '2026-01-01',
  });

  await button(phone, 'Mark earlier ones done').click();
  await phone.getByRole('checkbox', { name: /^U3/ }).click();
  await button(phone, 'Mark 3 as done').click();
  await expect(phone.getByText('3 of 10 done')).toBeVisible();
  await expect(appointment(group(phone, 'Passed or not needed'), 'U3')).toBeVisible();
  await expect(appointment(group(phone, 'Due now'), 'U5')).toBeVisible();

  await button(phone, 'Undo').click();
  await expect(phone.getByText('0 of 10 done')).toBeVisible();
});

test('the vaccinations of one visit are ticked off together', async ({ seedFamily, openPhone }) => {
  const { family, phone } = await openSchedule({ seedFamily, openPhone }, 'Vaccinations', {
    country: 'GB',
    ageDays: 57,
  });
  await expect(phone.getByText(/NHS routine schedule from January 2026/)).toBeVisible();

  await button(phone, 'Tick off together').click();
  await field(phone, 'Done on').fill('1/7/2025');
  await button(phone, 'Mark 3 as done').click();
  await expect(sheet(phone).getByRole('alert')).toContainText('before the birth');
  await field(phone, 'Done on').fill('1/7/2026');
  await button(phone, 'Mark 3 as done').click();

  await expect(group(phone, 'Due now')).toBeHidden();
  await expect
    .poll(() => family.storedRecords('vaccination'))
    .toMatchObject(Array(3).fill({ doseNo: 1, givenAt: '2026-07-01' }));
});

test('without a national schedule, a parent adds their own and is reminded a week before', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone } = await openSchedule({ seedFamily, openPhone }, 'Vaccinations', {
    country: 'FR',
    ageDays: 30,
  });
  await expect(phone.getByText('We have no schedule for your country')).toBeVisible();

  await button(phone, 'Add a vaccination').click();
  await field(phone, 'Vaccine').fill('Hexyon');
  await button(phone, 'Save').click();
  await expect(sheet(phone).getByRole('alert')).toContainText('Enter the day');
  await field(phone, 'Planned for').fill('3 August 2026');
  await button(phone, 'Save').click();

  await expect(appointment(group(phone, 'Coming up'), 'Hexyon')).toContainText('Planned for 3 Aug');
  await expect
    .poll(async () => (await phone.readStandIns()).scheduledNotifications)
    .toMatchObject([
      { at: Date.parse('2026-07-27T07:00Z'), text: 'Mila has a vaccination due soon: Hexyon.' },
    ]);
});

test('during a pregnancy the schedule is a look ahead, with nothing to tick off', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone } = await openSchedule({ seedFamily, openPhone }, 'Check-ups', {
    weeksPregnant: 30,
  });

  await expect(phone.getByText('In days 3–10 of life')).toBeVisible();
  await expect(button(phone, 'Add a check-up')).toBeHidden();
  await openTab(phone, 'Growth');
  await expect(phone.getByText('The curve starts at birth')).toBeVisible();
});
