import { MINUTE, SECOND } from '../../rules/time/index.js';
import { expect, test } from './support/fixtures.js';
import { goBack, shown, timeContraction } from './support/pregnancySteps.js';
import { button, field, row, sheet } from './support/steps.js';

const now = Date.parse('2025-11-20T02:00:00Z');

const expecting = (weeksPregnant, options) => ({ children: [{ weeksPregnant }], now, ...options });

const awakeHolds = (phone) => async () => (await phone.readStandIns()).keepAwakeHolds;

test('a running contraction survives a restart, and the partner can see and stop it', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(expecting(39));
  const phone = await openPhone(family.owner);

  await button(phone, 'Contractions').click();
  await button(phone, 'Start contraction').dblclick();
  await expect.poll(() => family.storedRecords('contraction')).toHaveLength(1);
  await phone.restart();
  await row(phone, 'Contraction under way').click();
  await expect(button(phone, 'Stop contraction')).toBeVisible();

  const slowPhone = await openPhone(family.partner, { now: now - 5 * MINUTE });
  await row(slowPhone, 'Contraction under way').click();
  await button(slowPhone, 'Stop contraction').click();

  await expect(button(phone, 'Start contraction')).toBeVisible();
  await expect(row(phone, 'Lasted')).toHaveCount(1);
});

test('the screen stays awake for as long as the contraction timer is open', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(expecting(39))).owner);

  await button(phone, 'Contractions').click();
  await expect.poll(awakeHolds(phone)).toBe(1);
  await goBack(phone);
  await expect.poll(awakeHolds(phone)).toBe(0);
});

test('before 37 weeks the timer says to phone before anything is timed', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(expecting(36))).owner);

  await button(phone, 'Contractions').click();

  await expect(phone.getByRole('alert')).toContainText('before 37 weeks? Phone now');
  await expect(phone.getByRole('alert').getByRole('button', { name: '116117' })).toBeInViewport();
  await expect(shown(phone, '5 minutes apart')).toHaveCount(0);
});

test('a timer that was left running can be corrected, and a missed contraction added', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily(expecting(40))).owner);
  const advice = phone.getByRole('alert').filter({ hasText: 'over 2 minutes' });
  const lastHour = phone.getByRole('group', { name: 'Last hour' });

  await button(phone, 'Contractions').click();
  await timeContraction(phone, 200);
  await expect(advice).toBeVisible();
  await expect(button(phone, 'Time to phone')).toBeInViewport();

  await row(phone, 'Lasted').click();
  await field(phone, 'Started').fill('03:00');
  await field(phone, 'Length (seconds)').fill('40');
  await button(phone, 'Save').click();
  await expect(lastHour).toContainText('40 s');
  await expect(advice).toBeHidden();

  await button(phone, 'Add a contraction').click();
  await field(phone, 'Started').fill('02:48');
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toContainText('Enter the length in seconds');
  await field(phone, 'Length (seconds)').fill('60');
  await expect(sheet(phone)).not.toContainText('Enter the length in seconds');
  await button(phone, 'Save').click();

  await expect(lastHour).toContainText('50 s');
  await expect(lastHour).toContainText('12 min');
});

test('the kick counter keeps the number at hand, and never reassures or stops by itself', async ({
  seedFamily,
  openPhone,
}) => {
  const midwife = {
    kind: 'emergencyContact',
    role: 'midwife',
    label: 'Jana',
    number: '030 23125 200',
  };
  const phone = await openPhone((await seedFamily(expecting(32, { records: [midwife] }))).owner);

  await button(phone, 'Kicks').click();
  await button(phone, 'Start counting').click();
  await button(phone, 'I felt a movement').click({ clickCount: 12, delay: 50 });
  await button(phone, 'Take the last one back').click();

  await expect(shown(phone, '11 movements so far')).toBeVisible();
  await expect(row(phone, 'Call Jana')).toBeInViewport();
  await button(phone, 'Finish').click();
  await expect(shown(phone, 'If movements seem fewer or different, phone now')).toBeVisible();
});

test('a session without one movement ends on the Help card', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily(expecting(32))).owner);

  await button(phone, 'Kicks').click();
  await button(phone, 'Start counting').click();
  await phone.clock.fastForward(90 * SECOND);
  await button(phone, 'Finish').click();

  await expect(phone.getByTestId('help-card')).toContainText('phone your maternity unit now');
});
