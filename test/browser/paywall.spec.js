import { openAsk, openGuide } from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { button } from './support/steps.js';

const buyButton = (phone) => button(phone, 'Get Plus for €4.99 a month');
const restore = (phone) => button(phone, 'Restore a purchase').click();

const openPaywall = async (opening) => {
  const phone = await openAsk(opening);
  await openGuide(phone, 'Dummies and thumb sucking');
  await button(phone, 'See Lullwren Plus').click();
  return phone;
};

test('a purchase gives both parents Plus, and no other household', async ({
  seedFamily,
  openPhone,
}) => {
  const { owner, partner } = await seedFamily();
  const phone = await openPaywall(openPhone(owner));
  await expect(phone.getByText('Cancel at any time')).toBeVisible();

  await buyButton(phone).click();
  await expect(phone.getByText(/Paid until/)).toBeVisible();

  const partnersPhone = await openAsk(openPhone(partner));
  await expect(partnersPhone.getByText('Unlimited questions with Plus')).toBeVisible();

  const { receipt } = await phone.readStandIns();
  const neighbour = (await seedFamily()).owner;
  const neighboursPhone = await openPaywall(openPhone(neighbour, { standIns: { receipt } }));
  await restore(neighboursPhone);
  await expect(neighboursPhone.getByRole('alert')).toContainText('belongs to another household');
});

test('a purchase that the server did not hear of can be restored', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPaywall(openPhone((await seedFamily()).owner));
  await restore(phone);
  await expect(phone.getByRole('alert')).toContainText('no Lullwren subscription');

  await phone.route('**/billing/receipts', (route) => route.abort(), { times: 1 });
  await buyButton(phone).click();
  await expect(phone.getByRole('alert')).toContainText('You won’t pay twice');

  await restore(phone);
  await expect(phone.getByText('Your household has Plus')).toBeVisible();
});

test('without billing, the paywall says that Plus cannot be bought', async ({
  seedFamily,
  openPhone,
}) => {
  const standIns = { withheldServices: ['billing'] };
  const phone = await openPaywall(openPhone((await seedFamily()).owner, { standIns }));

  await expect(phone.getByText('Plus can’t be bought in this version')).toBeVisible();
  await expect(buyButton(phone)).toBeHidden();
});

test('offline, the paywall waits for a connection', async ({ seedFamily, openPhone }) => {
  const phone = await openPaywall(openPhone((await seedFamily()).owner));

  await phone.goOffline();
  await expect(phone.getByText('The price will show once you’re online.')).toBeVisible();

  await phone.goOnline();
  await expect(buyButton(phone)).toBeVisible();
});
