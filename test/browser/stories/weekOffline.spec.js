import { DAY, HOUR } from '../../../rules/time/index.js';
import { at } from '../../support/careEvents.js';
import { expect, test } from '../support/fixtures.js';
import { button, logBottle, logNappy, row, tapTile, timer } from '../support/steps.js';

const DAYS_BETWEEN_ENTRIES = [3, 4];

test('a week offline, with both parents logging', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ now: at('2026-05-28 12:00') });
  const anna = await openPhone(family.owner);
  const ben = await openPhone(family.partner);
  const onBoth = (step) => Promise.all([anna, ben].map(step));
  const stored = async () =>
    (await family.storedRecords('careEvent')).filter(({ deleted }) => !deleted);

  await onBoth((phone) => expect(phone.getByText('Log your first feed')).toBeVisible());
  await onBoth((phone) => phone.goOffline());

  await test.step('entries wait on each phone, into a new month and through a restart', async () => {
    for (const days of DAYS_BETWEEN_ENTRIES) {
      await logBottle(anna, 120);
      await logNappy(ben);
      await onBoth((phone) => phone.clock.fastForward(days * DAY));
    }
    await onBoth(async (phone) => {
      await tapTile(phone, 'Sleep');
      await expect(phone.getByText('Sleep started')).toBeVisible();
      await phone.restart();
      await phone.clock.fastForward(HOUR);
    });
    expect(await stored()).toEqual([]);
  });

  await test.step('back online, each has everything', async () => {
    await onBoth((phone) => phone.goOnline());
    await expect(row(anna, 'Last nappy')).toContainText('4 days ago');
    await expect(row(ben, 'Last feed')).toContainText(/120\sml/);
  });

  await test.step('the sleep that both started ends with one tap, and is kept once', async () => {
    await expect(anna.getByText('Did you both log the same sleep')).toBeVisible();
    await button(timer(anna, 'Asleep'), 'Awake').click();
    await expect(timer(ben, 'Asleep')).toBeHidden();

    await button(ben, 'Keep one').click();
    await expect(button(anna, 'Keep one')).toBeHidden();
    expect(await stored()).toHaveLength(5);
  });
});
