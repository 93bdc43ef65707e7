import { addDays, SECOND } from '../../rules/time/index.js';
import { expect, test } from './support/fixtures.js';
import { goBack, openForYou, shown } from './support/pregnancySteps.js';
import { button, field, row } from './support/steps.js';

const THREE_WEEKS_ON = { children: [{ ageDays: 21 }], now: '2025-11-20T10:00:00Z' };

const face = (phone, name) => phone.getByRole('radio', { name, exact: true });

test('a check-in reaches its author’s other phone and never the partner’s', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(THREE_WEEKS_ON);
  const phone = await openPhone(family.owner);

  await openForYou(phone);
  await face(phone, 'Good').click();
  await button(phone, 'Add a note').click();
  await field(phone, 'Note').fill('Managed a shower and a walk');
  await button(phone, 'Save').click();

  const tablet = await openPhone(family.owner);
  await openForYou(tablet);
  await expect(row(tablet, 'Today · Good')).toContainText('Managed a shower and a walk');
  await expect(phone.getByTestId('help-card')).toBeHidden();

  const other = await openPhone(family.partner);
  await openForYou(other);
  await expect(face(other, 'Good')).not.toBeChecked();
  expect(await family.storedRecords('moodEntry', family.partner)).toEqual([]);
});

test('the third low day in a week brings a pointer to support', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(THREE_WEEKS_ON);
  await family.addRecords(
    [-4, -2].map((days) => ({ kind: 'moodEntry', date: addDays(family.today, days), score: 2 })),
  );
  const phone = await openPhone(family.owner);
  const support = phone.getByRole('heading', { name: 'several hard days' });

  await openForYou(phone);
  await expect(phone.getByRole('img', { name: 'Low' })).toBeVisible();
  await expect(support).toBeHidden();
  await face(phone, 'Very low').click();

  await expect(support).toBeVisible();
  await expect(phone.getByRole('button', { name: '0800 111 0 111' })).toBeVisible();
});

test('a body note with a warning sign is kept, and brings the Help card even offline', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(THREE_WEEKS_ON)).owner);

  await openForYou(phone, 'Body');
  await phone.goOffline();
  await button(phone, 'Write a body note').click();
  await field(phone, 'How is your body?').fill('Soaking a pad every hour, with big clots');
  await button(phone, 'Save').click();

  await expect(phone.getByTestId('help-card')).toContainText('Call an ambulance: 112');
  await button(phone, 'Close').click();
  await expect(row(phone, 'Soaking a pad')).toContainText('Pending');
});

test('a mood note in crisis brings the crisis line, in words that assume no baby', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [{ weeksPregnant: 18, archived: true }] });
  const phone = await openPhone(family.owner);

  await openForYou(phone);
  await face(phone, 'Very low').click();
  await button(phone, 'Add a note').click();
  await field(phone, 'Note').fill('I don’t want to be alive any more');
  await button(phone, 'Save').click();

  await expect(phone.getByTestId('help-card')).toContainText('0800 111 0 111');
  await expect(phone.getByTestId('help-card')).not.toContainText('baby');
});

test('a caesarean keeps the exercises gentler for longer', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily(THREE_WEEKS_ON)).owner);
  const stage = (name) => phone.getByRole('group', { name });

  await openForYou(phone, 'Exercises');
  await expect(stage('Reconnect')).toContainText('For now');
  await phone.getByRole('switch', { name: 'I had a caesarean' }).click();

  await expect(stage('Rest and breathe')).toContainText('For now');
  await row(stage('Reconnect'), 'Heel slides').click();
  await expect(shown(phone, 'meant for 4 weeks into recovery')).toBeVisible();
  await expect(shown(phone, 'stretch at the scar')).toBeVisible();
});

test('with no child to count from, she can give a date of her own', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    ...THREE_WEEKS_ON,
    children: [{ weeksPregnant: 38, archived: true }],
  });
  const phone = await openPhone(family.owner);

  await openForYou(phone, 'Exercises');
  await row(phone, 'Count the weeks from').click();
  await field(phone, 'Date').fill('1.10.2025');
  await button(phone, 'Save').click();

  await expect(shown(phone, '7 weeks into recovery')).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Build up' })).toContainText('For now');
});

test('the guide leads through holds and releases, waits when paused, and notes the day', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(THREE_WEEKS_ON)).owner);

  await openForYou(phone, 'Exercises');
  await row(phone, 'Longer holds').click();
  await button(phone, 'Start').click();
  await expect(shown(phone, /^Lift and hold$/)).toBeVisible();
  await phone.clock.runFor(4 * SECOND);
  await expect(shown(phone, /^Let go$/)).toBeVisible();

  await button(phone, 'Pause').click();
  await phone.clock.runFor(100 * SECOND);
  await button(phone, 'Carry on').click();
  await phone.clock.runFor(100 * SECOND);
  await expect(shown(phone, 'All done')).toBeVisible();

  await goBack(phone);
  await expect(row(phone, 'Longer holds')).toContainText('Done today');
  await expect(shown(phone, 'Active on 1 of the last 7 days')).toBeVisible();
});
