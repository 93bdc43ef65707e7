import { addDays, MINUTE } from '../../rules/time/index.js';
import { leaps } from '../../src/data/leaps/index.js';
import { expect, test } from './support/fixtures.js';
import { button, openTab, row } from './support/steps.js';

const LEAP = leaps[3];

const babyWithLeapFrom = (startDate) => {
  const dueDate = addDays(startDate, -LEAP.startDay);
  return { name: 'Mila', dueDate, birthDate: addDays(dueDate, -10) };
};

const DURING_LEAP = { now: '2026-06-10T10:00+02:00', children: [babyWithLeapFrom('2026-06-01')] };

const leapCard = (phone) => row(phone, 'Leap 4 ');

const sign = (phone, index) => phone.getByRole('checkbox', { name: LEAP.signs[index].text });

const leapNotifications = async (phone, list) =>
  (await phone.readStandIns())[list].filter(({ target }) => target?.screen === 'Leap');

const scheduledTimes = async (phone) =>
  (await leapNotifications(phone, 'scheduledNotifications')).map(({ at }) => at);

const waitUntil = async (phone, instant) =>
  phone.clock.fastForward(instant - (await phone.evaluate(() => Date.now())));

const REMINDER_CASES = [
  { when: 'on an ordinary day', now: '2026-06-09T09:00+02:00', due: '2026-06-10T09:00+02:00' },
  {
    when: 'as the clocks go forward',
    now: '2026-03-28T09:00+01:00',
    due: '2026-03-29T09:00+02:00',
  },
  { when: 'as the clocks go back', now: '2025-10-25T09:00+02:00', due: '2025-10-26T09:00+01:00' },
];

for (const { when, now, due } of REMINDER_CASES) {
  test(`acceptance check 9: a leap reminder arrives at 09:00 ${when}`, async ({
    seedFamily,
    openPhone,
  }) => {
    const dueAt = Date.parse(due);
    const inThreeDays = addDays(now.slice(0, 10), 3);
    const family = await seedFamily({ now, children: [babyWithLeapFrom(inThreeDays)] });
    const phone = await openPhone(family.owner);

    await leapCard(phone).click();
    await phone.getByRole('switch', { name: 'Remind us before this leap Tomorrow, 09:00' }).click();
    await expect.poll(() => scheduledTimes(phone)).toEqual([dueAt]);
    await button(phone, 'Back').click();

    await waitUntil(phone, dueAt - MINUTE);
    expect(await leapNotifications(phone, 'deliveredNotifications')).toEqual([]);

    await waitUntil(phone, dueAt);
    const banner = phone.getByRole('status', { name: 'Notification' });
    await banner.getByRole('button', { name: /09:00 Mila’s next leap may begin/ }).click();
    await expect(phone.getByRole('heading', { name: LEAP.title })).toBeVisible();
  });
}

test('without permission for notifications, a leap reminder shows on Today', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    now: '2026-06-09T12:00+02:00',
    children: [babyWithLeapFrom('2026-06-12')],
  });
  const phone = await openPhone(family.owner, { permissions: { notifications: 'denied' } });
  const reminder = phone.getByText(/Mila’s next leap may begin/);

  await leapCard(phone).click();
  await phone.getByRole('switch').click();
  await button(phone, 'Back').click();
  await expect(reminder).toBeHidden();

  await waitUntil(phone, Date.parse('2026-06-10T09:00+02:00'));
  await expect(reminder).toBeVisible();
  expect(await leapNotifications(phone, 'deliveredNotifications')).toEqual([]);
});

test('one switch sets and cancels the reminders for all leaps to come', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(DURING_LEAP)).owner);
  await openTab(phone, 'Discover');
  await button(phone, 'Leaps').click();
  const everyLeap = phone.getByRole('switch', { name: 'Remind us before every leap' });

  await everyLeap.click();
  await expect.poll(() => scheduledTimes(phone)).toHaveLength(6);
  await everyLeap.click();
  await expect.poll(() => scheduledTimes(phone)).toEqual([]);
});

test('Today gives the ease date, and the leap warns against explaining illness away', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(DURING_LEAP)).owner);

  await expect(leapCard(phone)).toContainText('Likely to ease around 6 Jul');
  await expect(leapCard(phone)).toContainText('not a medical device');
  await leapCard(phone).click();
  await expect(phone.getByText(/small, disputed studies/)).toBeVisible();

  await phone.getByRole('button', { name: 'A leap never explains illness' }).click();
  await expect(phone.getByRole('heading', { name: 'Emergency' })).toBeVisible();
});

test('two parents who tick different signs offline both keep their ticks', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(DURING_LEAP);
  const phones = [await openPhone(family.owner), await openPhone(family.partner)];

  for (const [index, phone] of phones.entries()) {
    await leapCard(phone).click();
    await phone.goOffline();
    await sign(phone, index).click();
    await expect(phone.getByRole('checkbox', { checked: true })).toHaveCount(1);
  }
  expect(await family.storedRecords('leapSign')).toEqual([]);

  await Promise.all(phones.map((phone) => phone.goOnline()));
  for (const phone of phones) {
    await expect(sign(phone, 0)).toBeChecked();
    await expect(sign(phone, 1)).toBeChecked();
  }

  await sign(phones[0], 1).click();
  await expect(sign(phones[1], 1)).not.toBeChecked();
  await expect(sign(phones[1], 0)).toBeChecked();
});
