import { MINUTE, SECOND } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import { button, openFamilyTile, row, tapTile } from './support/steps.js';

const now = at('2026-06-10 12:00');

const received = (phone, name) => expect.poll(async () => (await phone.readStandIns())[name]);

const beAwayFor = async (phone, duration) => {
  await phone.toBackground();
  await phone.clock.fastForward(duration);
  await phone.toForeground();
};

test('acceptance check 10: the live activity shows a breastfeed’s time and side', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily({ now })).owner);
  await tapTile(phone, 'Breast');
  await row(phone, 'Start right').click();
  await received(phone, 'liveActivity').toMatchObject([{ childName: 'Mila', side: 'right' }]);

  await phone.toBackground();
  await phone.clock.fastForward(7 * MINUTE);
  await phone.openDevPanel('Widgets');

  const activity = phone.getByText('Mila is feeding').locator('../..');
  await expect(activity).toContainText('Right side');
  await expect(activity).toContainText(/07:\d\d/);
});

test('widgets and the live activity follow what the partner logs', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);
  await received(phone, 'widgets').toMatchObject([{ lastFeed: null, nextFeed: null }]);

  const startAt = now - 10 * MINUTE;
  const [feed] = await family.addRecords(
    [{ type: 'breast', side: 'left', startAt }],
    family.partner,
  );
  await received(phone, 'liveActivity').toMatchObject([{ side: 'left', runningSince: startAt }]);
  await received(phone, 'widgets').toMatchObject([
    { lastFeed: { startAt }, nextFeed: { windowStart: startAt + 150 * MINUTE } },
  ]);

  await family.addRecords([{ ...feed, endAt: now, updatedAt: now + 1 }], family.partner);
  await received(phone, 'liveActivity').toEqual([]);
});

test('the lock closes after a minute away and at launch, and leaves Emergency open', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily({ now })).owner);
  const lockSwitch = phone.getByRole('switch', { name: 'Biometric lock' });
  await openFamilyTile(phone, 'Settings');
  await lockSwitch.click();
  await received(phone, 'isHiddenInAppSwitcher').toBe(true);
  await phone.setStandIns({ unlockResult: 'refused' });

  await beAwayFor(phone, 30 * SECOND);
  await expect(lockSwitch).toBeVisible();

  await beAwayFor(phone, MINUTE);
  await expect(phone.getByText('Lullwren is locked')).toBeVisible();
  await expect(lockSwitch).toBeHidden();

  await phone.restart();
  await button(phone, 'Emergency').click();
  await expect(button(phone, 'Call an ambulance: 112')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(phone.getByText('Log your first feed')).toBeHidden();

  await phone.setStandIns({ unlockResult: 'unlocked' });
  await button(phone, 'Unlock').click();
  await expect(phone.getByText('Log your first feed')).toBeVisible();
});

test('a crash offers Emergency and a way back', async ({ seedFamily, openPhone, errors }) => {
  const phone = await openPhone((await seedFamily()).owner);
  await button(phone, 'Emergency').click();
  // Sorting the countries must keep failing, since React tries a failed render again.
  const mendSorting = await phone.evaluateHandle(() => {
    const { localeCompare } = String.prototype;
    Reflect.set(String.prototype, 'localeCompare', () => {
      throw new Error('Sorting failed');
    });
    return () => Reflect.set(String.prototype, 'localeCompare', localeCompare);
  });

  await row(phone, 'Germany').click();
  await expect(phone.getByText('Something went wrong')).toBeVisible();
  await expect(button(phone, 'Emergency')).toBeVisible();
  expect(errors.splice(0).join()).toContain('Sorting failed');

  await mendSorting.evaluate((mend) => mend());
  await button(phone, 'Back to the start').click();
  await expect(phone.getByText('Log your first feed')).toBeVisible();
});
