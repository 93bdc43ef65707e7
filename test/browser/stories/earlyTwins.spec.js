import { HOUR } from '../../../rules/time/index.js';
import { at } from '../../support/careEvents.js';
import { expect, test } from '../support/fixtures.js';
import { addMeasurement, openHealthRecord } from '../support/healthSteps.js';
import {
  button,
  field,
  logBottle,
  row,
  saveSheet,
  startFeed,
  switchChild,
} from '../support/steps.js';

const twin = (name) => ({ name, birthDate: '2026-05-06', dueDate: '2026-06-24' });

test('twins born at 33 weeks, who get mixed up', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({
    now: at('2026-06-10 09:00'),
    children: [twin('Ada'), twin('Bo')],
  });
  const phone = await openPhone(family.owner);
  const partnersPhone = await openPhone(family.partner);

  await test.step('a bottle for the wrong twin moves to the other, on both phones', async () => {
    await logBottle(phone, 45);
    await expect(phone.getByText('Ada · Bottle logged')).toBeVisible();
    await expect(row(partnersPhone, 'Last feed')).toContainText(/45\sml/);

    await row(phone, 'Last feed').click();
    await phone.getByRole('radio', { name: 'Bo', exact: true }).click();
    await saveSheet(phone);

    await expect(partnersPhone.getByText('Log your first feed')).toBeVisible();
    await switchChild(partnersPhone, 'Bo');
    await expect(row(partnersPhone, 'Last feed')).toContainText(/45\sml/);
  });

  await test.step('a timer forgotten on one twin is brought up beside the other', async () => {
    await startFeed(phone, 'left');
    await switchChild(phone, 'Bo');
    await phone.clock.fastForward(4 * HOUR);
    await expect(phone.getByText(/^Ada’s entry runs from/)).toBeVisible();

    await button(phone, 'Correct it').click();
    await field(phone, 'Ended').fill('9:20');
    await saveSheet(phone);
    await expect(button(phone, 'Correct it')).toBeHidden();
  });
  await phone.getByRole('tab', { name: 'Discover' }).click();

  await test.step('before the due date, a weight has no percentile', async () => {
    await openHealthRecord(phone);
    await addMeasurement(phone, { 'Weight (kg)': '2,45' });
    await expect(phone.getByText(/percentile.*due date|due date.*percentile/i)).toBeVisible();
  });
  await phone.getByRole('tab', { name: 'Vaccinations' }).click();
});
