import { DAY, HOUR } from '../../rules/time/index.js';
import { startApiServer } from '../support/apiServer.js';
import { newEmail } from '../support/emails.js';
import { expect, test } from './support/fixtures.js';
import { button, entries, field, logBottle, openTab, sheet } from './support/steps.js';

const now = Date.parse('2026-06-10T12:00:00Z');
const earlierNappy = { type: 'nappy', nappy: 'wet', startAt: now - HOUR };
const earlierBottle = { type: 'bottle', amountMl: 60, startAt: now - HOUR };

// A leap of the clock would fire reminders, whose banners cover the header.
const withoutBanners = { permissions: { notifications: 'denied' } };

const notice = (phone, text) => phone.getByText(text).filter({ visible: true }).last();

const storedAmounts = (family) =>
  expect.poll(
    async () => (await family.storedRecords('careEvent')).flatMap((one) => one.amountMl ?? []),
    { timeout: 20_000 },
  );

const expectBottleInHistory = async (phone) => {
  await openTab(phone, 'History');
  await expect(entries(phone, 'Bottle')).toContainText('90 ml');
};

const restartDamaged = async (phone, keyPattern) => {
  await openTab(phone, 'Today');
  await phone.goOffline();
  for (const key of await phone.storageKeys()) {
    if (keyPattern.test(key)) await phone.writeStorage(key, '{"records":[{"ki');
  }
  await phone.restart();
};

const correctOnWrongClock = async (phone) => {
  await openTab(phone, 'History');
  await entries(phone, 'Bottle').filter({ hasText: '60 ml' }).first().click();
  await field(phone, 'Amount (ml)').fill('90');
  await phone.clock.setSystemTime(Date.now() + 365 * DAY);
  await button(phone, 'Save').click();
  await expect(sheet(phone)).toBeHidden();
  await phone.clock.setSystemTime(now);
  // In a browser, turning the clock back freezes a toast that is fading in.
  await phone.restart();
  await openTab(phone, 'History');
  await expect(notice(phone, 'not accepted')).toBeVisible();
};

test('a full phone says so, and stores the entry once there is room', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);
  await openTab(phone, 'Today');
  await phone.setStandIns({ isOffline: true, isStorageFull: true });

  await logBottle(phone, 90);
  await expect(notice(phone, 'Not saved on this phone')).toBeVisible();
  await expect(notice(phone, 'safe on this phone')).toBeHidden();

  await phone.setStandIns({ isStorageFull: false });
  await notice(phone, 'Not saved on this phone').click();
  await expect(notice(phone, '1 change is safe on this phone')).toBeVisible();

  await phone.restart();
  await expectBottleInHistory(phone);
  await phone.goOnline();
  await storedAmounts(family).toEqual([90]);
});

test('a phone that is full from the start still shows the family and uploads', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner, { standIns: { isStorageFull: true } });

  await expect(notice(phone, 'Not saved on this phone')).toBeVisible();
  await logBottle(phone, 90);

  await storedAmounts(family).toEqual([90]);
});

test('damaged storage is reported, allows logging, and is healed from the server', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now, records: [earlierNappy] });
  const phone = await openPhone(family.owner);
  await restartDamaged(phone, /(2026-06|outbox|position)$/);

  await expect(notice(phone, 'could not be read')).toBeVisible();
  await logBottle(phone, 90);
  await phone.goOnline();

  await expectBottleInHistory(phone);
  await expect(entries(phone, 'Nappy')).toHaveCount(1);
  await storedAmounts(family).toEqual([90]);
  await notice(phone, 'could not be read').click();
  await expect(notice(phone, 'could not be read')).toBeHidden();
});

test('damage that takes the baby’s record does not start the set-up again', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);
  await restartDamaged(phone, /\/child$/);

  await expect(notice(phone, 'could not be read')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getByText('Mila').first()).toBeVisible();
});

test('a change made on a wrong clock is refused, kept, and mended once the clock is right', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now, records: [earlierBottle] });
  const phone = await openPhone(family.owner, withoutBanners);
  await correctOnWrongClock(phone);

  await notice(phone, '1 change was not accepted').click();
  await expect(notice(phone, 'The phone’s date was wrong')).toBeVisible();
  await storedAmounts(family).toEqual([60]);
  await button(phone, 'Try again').click();

  await expect(notice(phone, 'Nothing to mend')).toBeVisible();
  await storedAmounts(family).toEqual([90]);
});

test('several refused changes are tried again at once', async ({ seedFamily, openPhone }) => {
  const records = [earlierBottle, { ...earlierBottle, startAt: now - 3 * HOUR }];
  const family = await seedFamily({ now, records });
  const phone = await openPhone(family.owner, withoutBanners);
  await correctOnWrongClock(phone);
  await correctOnWrongClock(phone);

  await notice(phone, '2 changes were not accepted').click();
  await button(phone, 'Try all again').click();

  await storedAmounts(family).toEqual([90, 90]);
});

test('discarding a refused change brings back the entry as it was', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now, records: [earlierBottle] });
  const phone = await openPhone(family.owner, withoutBanners);
  await correctOnWrongClock(phone);

  await notice(phone, '1 change was not accepted').click();
  await button(phone, 'Discard').click();
  await expect(notice(phone, 'Discard this change?')).toBeVisible();
  await button(phone, 'Discard').last().click();
  await button(phone, 'Back').click();

  await expect(entries(phone, 'Bottle')).toContainText('60 ml');
});

test('a failing server is reported, and gets the entry when it is back', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);
  await openTab(phone, 'Today');
  await phone.route('**/sync', (route) =>
    route.fulfill({ status: 500, json: { code: 'serverError' } }),
  );

  await logBottle(phone, 90);
  await phone.restart();
  await expectBottleInHistory(phone);
  await expect(notice(phone, 'reach the server just now. 1 change is safe')).toBeVisible();
  await expect(entries(phone, 'Bottle')).toContainText('Pending');

  await phone.unroute('**/sync');
  await storedAmounts(family).toEqual([90]);
  await expect(notice(phone, 'reach the server')).toBeHidden();
  await expect(entries(phone, 'Bottle')).not.toContainText('Pending');
});

test('with the mail server down, sign-in says so, keeps the address, and works later', async ({
  openPhone,
  server,
}) => {
  // A server of its own, since the other tests need their mail meanwhile.
  const api = await startApiServer({ env: { CORS_ORIGINS: server.webUrl, LOG_LEVEL: 'silent' } });
  try {
    const email = newEmail();
    const phone = await openPhone(null);
    await phone.route(`${server.apiUrl}/**`, (route, request) =>
      route.continue({ url: request.url().replace(server.apiUrl, api.url) }),
    );

    api.mailbox.setDown(true);
    await field(phone, 'Email address').fill(email);
    await button(phone, 'Email me a code').click();
    await expect(notice(phone, 'We couldn’t send the email just now')).toBeVisible();

    api.mailbox.setDown(false);
    await button(phone, 'Email me a code').click();
    await expect(field(phone, 'Sign-in code')).toBeVisible();
    await field(phone, 'Sign-in code').fill(api.mailbox.latestCode(email));
    await button(phone, 'Sign in').click();
    await expect(field(phone, 'Your name')).toBeVisible();
  } finally {
    await api.close();
  }
});
