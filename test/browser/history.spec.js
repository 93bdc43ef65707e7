import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import { button, entries, openTab } from './support/steps.js';

const bottleAt = (time, amountMl = 100) => ({ type: 'bottle', amountMl, startAt: at(time) });

test('the week’s chart has a bar for each day, and says so in words', async ({
  seedFamily,
  openPhone,
}) => {
  const records = ['28', '29', '30'].flatMap((day) =>
    ['00:30', '23:30'].map((time) => bottleAt(`2026-03-${day} ${time}`)),
  );
  const phone = await openPhone((await seedFamily({ now: at('2026-03-31 09:00'), records })).owner);

  await openTab(phone, 'History');
  await openTab(phone, 'Bottle');

  await expect(phone.getByRole('img', { name: 'ml by bottle a day' })).toHaveAccessibleName(
    /Sat 28 Mar 200 ml, Sun 29 Mar 200 ml, Yesterday 200 ml, Today 0 ml$/,
  );
});

test('entries from before a long gap are read from the phone while offline', async ({
  seedFamily,
  openPhone,
}) => {
  const records = [bottleAt('2026-03-05 08:00', 75), bottleAt('2026-06-10 08:00', 150)];
  const phone = await openPhone((await seedFamily({ now: at('2026-06-10 09:00'), records })).owner);
  await expect(phone.getByText('Last feed')).toBeVisible();
  await phone.goOffline();
  await phone.restart();

  await openTab(phone, 'History');

  await expect(entries(phone, 'Bottle')).toContainText(['150 ml', '75 ml']);
});

test('the calendar goes to a day', async ({ seedFamily, openPhone }) => {
  const records = [bottleAt('2026-06-03 08:00', 75), bottleAt('2026-06-10 08:00', 150)];
  const phone = await openPhone((await seedFamily({ now: at('2026-06-10 09:00'), records })).owner);
  await openTab(phone, 'History');

  await button(phone, 'Go to a day').click();
  await phone.getByTestId('react-native-paper-dates-day-2026-5-3').click();

  await expect(phone.getByText('Showing 3 June 2026 and earlier')).toBeVisible();
  await expect(entries(phone, 'Bottle')).toContainText('75 ml');
});
