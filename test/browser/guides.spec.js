import { openAsk, openGuide } from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { button, field, heading, openTab } from './support/steps.js';

test('guides can be browsed and searched offline', async ({ seedFamily, openPhone }) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  await phone.goOffline();
  await button(phone, 'Browse the guides').click();
  await expect(button(phone, 'Safer sleep')).toBeVisible();

  await openTab(phone, 'Pregnancy');
  await expect(button(phone, 'Vaccinations in pregnancy')).toBeVisible();

  const search = field(phone, 'Search the guides');
  await search.fill('mortgage');
  await expect(heading(phone, 'No guide on that')).toBeVisible();
  await search.fill('jaun');
  await expect(button(phone, 'Newborn jaundice')).toBeVisible();
  await search.fill('runny nose');
  await button(phone, 'Colds and blocked noses').click();
  await expect(phone.getByText(/Saline nose drops/)).toBeVisible();
});

test('a warning sign in the search shows the Help card', async ({ seedFamily, openPhone }) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  await button(phone, 'Browse the guides').click();

  await field(phone, 'Search the guides').fill('she swallowed a battery');

  await expect(phone.getByTestId('help-card')).toBeInViewport();
});

test("a guide gives the advice of the household's country", async ({ seedFamily, openPhone }) => {
  const phone = await openAsk(openPhone((await seedFamily({ country: 'GB' })).owner));

  await openGuide(phone, 'Formula: amounts');

  await expect(phone.getByText(/In the UK, boil/)).toBeVisible();
  await expect(phone.getByText(/In Germany/)).toBeHidden();
});

test('a premium guide shows when to ask for help for free, and the rest with Plus', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openAsk(openPhone((await seedFamily()).owner));
  await openGuide(phone, 'Cutting down and stopping breastfeeding');

  await expect(heading(phone, 'In short')).toBeVisible();
  await expect(phone.getByText(/hot, painful or swollen area/)).toBeVisible();
  await expect(heading(phone, 'What helps')).toBeHidden();

  await button(phone, 'See Lullwren Plus').click();
  await button(phone, 'Get Plus for €4.99 a month').click();
  await button(phone, 'Done').click();
  await expect(heading(phone, 'What helps')).toBeVisible();
});
