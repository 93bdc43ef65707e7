import { expect, test as base } from './support/fixtures.js';
import { button, field, heading, openTab, row, sheet } from './support/steps.js';

const NOW = '2026-06-10T10:00+02:00';
const NINE_MONTHS = { now: NOW, children: [{ birthDate: '2025-09-01' }] };

const currentChapter = (phone) => phone.getByRole('button', { name: 'You are here' });

const playTitle = (phone) =>
  phone.getByRole('group', { name: 'Play of the day' }).getByRole('heading');

const openMilestones = (phone) => row(phone, 'Milestones').click();

const test = base.extend({
  openDiscover: ({ seedFamily, openPhone }, provide) =>
    provide(async (familyOptions, phoneOptions) => {
      const phone = await openPhone((await seedFamily(familyOptions)).owner, phoneOptions);
      await openTab(phone, 'Discover');
      return phone;
    }),
});

test('the journey opens at the compass, by corrected age for a preterm baby', async ({
  openDiscover,
}) => {
  const phone = await openDiscover({
    now: NOW,
    children: [{ birthDate: '2025-09-01', dueDate: '2025-11-01' }],
  });
  await button(phone, 'Journey').click();

  await expect(phone.getByText(/count from the due date/)).toBeAttached();
  await expect(currentChapter(phone)).toContainText('6 to 8 months');
  await expect(currentChapter(phone)).toBeInViewport({ ratio: 1 });
});

test('a locked chapter shows a preview and its safety advice, and leads to the paywall', async ({
  openDiscover,
}) => {
  const phone = await openDiscover(NINE_MONTHS);
  await currentChapter(phone).click();

  await expect(heading(phone, 'Movement')).toBeVisible();
  await expect(heading(phone, 'When to ask for advice')).toBeVisible();
  await expect(heading(phone, 'Language')).toBeHidden();

  await button(phone, 'See Lullwren Plus').click();
  await expect(phone.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('with Plus the whole chapter is open, and links to its guides', async ({ openDiscover }) => {
  const phone = await openDiscover({ ...NINE_MONTHS, plan: 'plus' });
  await currentChapter(phone).click();

  await expect(heading(phone, 'Relationships')).toBeVisible();
  await expect(button(phone, 'See Lullwren Plus')).toBeHidden();

  await phone.getByRole('button', { name: 'Making your home safe' }).click();
  await expect(heading(phone, 'Making your home safe')).toBeVisible();
});

test('a milestone takes a date between the birth and today, and can be removed', async ({
  openDiscover,
}) => {
  const phone = await openDiscover(NINE_MONTHS);
  const sits = phone.getByRole('checkbox', { name: 'Sits without support' });
  const saveWith = async (date) => {
    await field(phone, 'When did you first see it?').fill(date);
    await button(phone, 'Save').click();
  };
  await openMilestones(phone);
  await sits.click();

  await saveWith('31.8.2025');
  await expect(sheet(phone)).toContainText('before the birth');
  await saveWith('11.6.2026');
  await expect(sheet(phone)).toContainText('future');
  await saveWith('14.3.2026');
  await expect(sits).toBeChecked();
  await expect(sits).toContainText('14 Mar · 6 months');

  await sits.click();
  await button(phone, 'Delete').click();
  await expect(sits).not.toBeChecked();
});

test('both parents see the same play idea, also after one asks for another', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily(NINE_MONTHS);
  const anna = await openPhone(family.owner);
  const ben = await openPhone(family.partner);
  const first = await playTitle(anna).textContent();
  await expect(playTitle(ben)).toHaveText(first);

  await button(anna, 'Another idea').click();
  await expect(playTitle(anna)).not.toHaveText(first);
  const second = await playTitle(anna).textContent();
  await expect(playTitle(ben)).toHaveText(second);

  await button(ben, 'How to play').click();
  await expect(heading(sheet(ben), second)).toBeVisible();
  await expect(sheet(ben).getByRole('listitem')).toHaveCount(3);
});

test('during pregnancy, Discover looks ahead and offers no play', async ({ openDiscover }) => {
  const phone = await openDiscover({ children: [{ weeksPregnant: 30 }] });
  await expect(heading(phone, 'A look ahead')).toBeVisible();
  await expect(playTitle(phone)).toBeHidden();

  await button(phone, 'Read about the first month').click();
  await expect(heading(phone, 'Brand new')).toBeVisible();
});
