import { at } from '../../support/careEvents.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  field,
  openFamilyTile,
  openTab,
  row,
  switchChild,
  tapTile,
  timer,
} from '../support/steps.js';

test('a toddler and a second pregnancy', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({
    now: at('2026-06-10 19:30'),
    children: [
      { name: 'Emil', ageDays: 700 },
      { name: 'Bean', weeksPregnant: 39 },
    ],
  });
  const anna = await openPhone(family.owner);
  const ben = await openPhone(family.partner);

  await test.step('a due date in the wrong year is refused', async () => {
    await openFamilyTile(anna, 'Bean ');
    await field(anna, 'Due date').fill('15.6.27');
    await button(anna, 'Save').click();
    await expect(anna.getByRole('alert')).toContainText('within the next 40 weeks');
    await field(anna, 'Due date').fill('15.6.26');
    await button(anna, 'Save').click();
  });

  await test.step('the toddler’s sleep shows beside the pregnancy', async () => {
    await openTab(anna, 'Today');
    await switchChild(anna, 'Bean');
    await tapTile(ben, 'Sleep');
    await expect(timer(anna, 'Emil · Asleep')).toBeVisible();
  });

  await test.step('contractions show beside the toddler', async () => {
    await button(anna, 'Contractions').click();
    await button(anna, 'Start contraction').click();
    await expect(row(ben, 'Contraction under way')).toBeInViewport();
    await row(ben, 'Contraction under way').click();
    await button(ben, 'Stop contraction').click();
    await expect(button(anna, 'Start contraction')).toBeVisible();
  });
});
