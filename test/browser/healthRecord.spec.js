import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures.js';
import { openHealthRecord } from './support/healthSteps.js';
import { openTab } from './support/steps.js';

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

  await openTab(phone, 'Family');
  await phone.getByRole('button', { name: /^Health record/ }).click();

  await expect(phone.getByRole('heading', { name: 'Health record' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Growth' })).toBeHidden();
});

for (const colorScheme of ['light', 'dark']) {
  test(`growth and the schedules meet WCAG AA in the ${colorScheme} theme`, async ({
    seedFamily,
    openPhone,
  }) => {
    const { owner } = await seedFamily({ demo: true, children: [{ ageDays: 70 }] });
    const phone = await openPhone(owner, { colorScheme });
    await openHealthRecord(phone);

    for (const tab of ['Growth', 'Check-ups', 'Vaccinations']) {
      await openTab(phone, tab);
      const { violations } = await new AxeBuilder({ page: phone })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations.map(({ id, nodes }) => `${tab}, ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });
}
