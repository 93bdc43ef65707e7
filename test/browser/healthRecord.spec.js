import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { openFamilyTile } from './support/steps.js';

test('all five tabs are in view, even on a narrow phone', async ({ seedFamily, openPhone }) => {
  const { owner } = await seedFamily();
  const phone = await openPhone(owner, { viewport: { width: 320, height: 640 } });
  await openHealthRecord(phone);

  for (const name of ['Growth', 'Check-ups', 'Vaccinations', 'Medicines', 'Documents']) {
    await expect(phone.getByRole('tab', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('with only an archived child there is no chart and no schedule', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner } = await seedFamily({ children: [{ archived: true }] });
  const phone = await openPhone(owner);

  await openFamilyTile(phone, 'Health record');

  await expect(phone.getByRole('heading', { name: 'Health record' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Growth' })).toBeHidden();
});
