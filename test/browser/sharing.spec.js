import { MINUTE } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  entries,
  field,
  logBottle,
  logNappy,
  openTab,
  row,
  tapTile,
} from './support/steps.js';

const now = at('2026-06-10 12:00');

const WITHIN_TEN_SECONDS = { timeout: 10_000 };

const openHistory = async (openPhone, parent, options) => {
  const phone = await openPhone(parent, options);
  await openTab(phone, 'History');
  return phone;
};

test('acceptance check 3: a nappy that one parent logs is in the other’s History', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const anna = await openPhone(family.owner);
  const ben = await openHistory(openPhone, family.partner);

  await logNappy(anna);

  await expect(entries(ben, 'Nappy')).toContainText('Anna', WITHIN_TEN_SECONDS);
});

test('acceptance check 4: a bottle logged offline is pending, and uploads on reconnecting', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await phone.goOffline();

  await logBottle(phone, 120);
  await expect(row(phone, 'Last feed')).toContainText('Pending');
  await phone.restart();
  await openTab(phone, 'History');
  await expect(entries(phone, 'Bottle')).toContainText('Pending');
  expect(await family.storedRecords('careEvent')).toEqual([]);

  await phone.goOnline();
  await expect(entries(phone, 'Bottle')).not.toContainText('Pending');
  expect(await family.storedRecords('careEvent')).toMatchObject([{ amountMl: 120 }]);
});

test('acceptance check 12: a deleted entry disappears on both phones', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    now,
    records: [{ type: 'nappy', nappy: 'wet', startAt: now }],
  });
  const anna = await openHistory(openPhone, family.owner);
  const ben = await openHistory(openPhone, family.partner);
  await expect(entries(ben, 'Nappy')).toBeVisible();

  await entries(anna, 'Nappy').click();
  await button(anna, 'Delete').click();

  await expect(anna.getByText('Your days will gather here')).toBeVisible();
  await expect(entries(ben, 'Nappy')).toBeHidden(WITHIN_TEN_SECONDS);
  expect(await family.storedRecords('careEvent')).toMatchObject([{ deleted: true }]);
});

test('a correction beats the entry of a phone whose clock is fast', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const anna = await openPhone(family.owner, { now: now + 5 * MINUTE });
  const ben = await openHistory(openPhone, family.partner, { now: now + MINUTE });
  await logBottle(anna, 100);
  await openTab(anna, 'History');

  await entries(ben, 'Bottle').click();
  await field(ben, 'Amount (ml)').fill('120');
  await button(ben, 'Save').click();

  for (const phone of [anna, ben]) await expect(entries(phone, 'Bottle')).toContainText('120 ml');
});

test('a feed that both parents stop is one feed, the same on both phones', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    now,
    records: [{ type: 'breast', side: 'left', startAt: now }],
  });
  const anna = await openPhone(family.owner, { now: now + 15 * MINUTE });
  const ben = await openPhone(family.partner, { now: now + 20 * MINUTE });
  await expect(button(ben, 'Stop')).toBeVisible();
  await ben.goOffline();

  await button(anna, 'Stop').click();
  await button(ben, 'Stop').click();
  await ben.goOnline();

  for (const phone of [anna, ben]) {
    await openTab(phone, 'History');
    await expect(entries(phone, 'Breastfeed')).toContainText(/Left 2\d\smin/);
  }
});

test('three taps on Save and a lost reply make one entry', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily();
  const phone = await openPhone(family.owner);
  let uploads = 0;
  await phone.route('**/sync', async (route) => {
    if (!route.request().postDataJSON()?.changes.length) return route.fallback();
    uploads += 1;
    if (uploads > 1) return route.fallback();
    await route.fetch();
    return route.abort();
  });

  await tapTile(phone, 'Bottle');
  await field(phone, 'Amount (ml)').fill('90');
  await button(phone, 'Save').evaluate((save) => [1, 2, 3].forEach(() => save.click()));

  await expect.poll(() => uploads).toBe(2);
  await openTab(phone, 'History');
  await expect(entries(phone, 'Bottle')).not.toContainText('Pending');
  expect(await family.storedRecords('careEvent')).toHaveLength(1);
});
