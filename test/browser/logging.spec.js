import { MINUTE } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  entries,
  field,
  logBottle,
  openTab,
  row,
  sheet,
  tapTile,
} from './support/steps.js';

const now = at('2026-06-10 14:00');

const lastFeed = (phone) => row(phone, 'Last feed');

const storedEntries = (family) => expect.poll(() => family.storedRecords('careEvent'));

const openMore = async (phone, name) => {
  await tapTile(phone, 'More');
  await sheet(phone).getByRole('button', { name }).click();
};

test('a bottle like the last takes two taps', async ({ seedFamily, openPhone }) => {
  const last = { type: 'bottle', amountMl: 140, milkType: 'formula' };
  const family = await seedFamily({ now, records: [{ ...last, startAt: at('2026-06-10 11:00') }] });
  const phone = await openPhone(family.owner);

  await tapTile(phone, 'Bottle');
  await button(phone, 'Save').click();

  await storedEntries(family).toMatchObject([last, last]);
});

test('an entry can be put a little earlier, and undone', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily({ now })).owner);

  await tapTile(phone, 'Nappy');
  await button(phone, '15 min ago').click();
  await expect(field(phone, 'Time')).toHaveValue('13:45');
  await button(phone, 'Both').click();
  await expect(row(phone, 'Last nappy')).toContainText('Wet and dirty');

  await button(phone, 'Undo').click();
  await expect(phone.getByText('Log your first feed')).toBeVisible();
});

test('a wrong amount or a future time is named, and typed input is not lost unasked', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily({ now })).owner);
  await tapTile(phone, 'Bottle');

  await field(phone, 'Amount (ml)').fill('450');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter an amount from 1 to 400 ml.');

  await field(phone, 'Amount (ml)').fill('150');
  await field(phone, 'Time').fill('14:30');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText('in the future');

  await button(phone, 'Close').click();
  await button(phone, 'Keep editing').click();
  await expect(field(phone, 'Amount (ml)')).toHaveValue('150');
});

test('a backdated bottle leaves the last feed as it was', async ({ seedFamily, openPhone }) => {
  const startAt = at('2026-06-10 13:00');
  const feed = { type: 'breast', side: 'left', startAt, endAt: startAt + 12 * MINUTE };
  const family = await seedFamily({ now, records: [feed] });
  const phone = await openPhone(family.owner);

  await logBottle(phone, 80, '11:00');

  await storedEntries(family).toHaveLength(2);
  await expect(lastFeed(phone)).toContainText('Left 12 min');
  await expect(lastFeed(phone)).toContainText('Right next');
});

test('a finished breastfeed is entered by its minutes', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);

  await tapTile(phone, 'Breast');
  await field(phone, 'Started').fill('1300');
  await field(phone, 'Left (min)').fill('10');
  await field(phone, 'Right (min)').fill('5');
  await button(phone, 'Save').click();

  await storedEntries(family).toMatchObject([
    { side: 'both', startAt: at('2026-06-10 13:00'), endAt: at('2026-06-10 13:15') },
  ]);
});

test('last night’s sleep is typed as two times, and shows on both days', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('2026-01-10 08:00') });
  const phone = await openPhone(family.owner);

  await openMore(phone, 'An earlier sleep');
  await field(phone, 'Started').fill('21:00');
  await field(phone, 'Ended').fill('5.30');
  await button(phone, 'Save').click();

  await openTab(phone, 'History');
  await expect(entries(phone, 'Sleep')).toContainText([
    '5 h 30 min on this day',
    '3 h on this day',
  ]);
  await storedEntries(family).toHaveLength(1);
});

test('opening and saving a feed in the repeated hour moves neither time', async ({
  seedFamily,
  openPhone,
}) => {
  const times = {
    startAt: Date.parse('2026-10-25T00:50Z'),
    endAt: Date.parse('2026-10-25T01:10Z'),
  };
  const family = await seedFamily({
    now: at('2026-10-25 09:00'),
    records: [{ type: 'breast', side: 'left', ...times }],
  });
  const phone = await openPhone(family.owner);
  await openTab(phone, 'History');
  await expect(entries(phone, 'Breastfeed')).toContainText('20 min');

  await entries(phone, 'Breastfeed').click();
  await field(phone, 'Ended').focus();
  await field(phone, 'Note').fill('Sleepy');
  await button(phone, 'Save').click();

  await storedEntries(family).toMatchObject([{ ...times, note: 'Sleepy' }]);
});

test('in another time zone a feed has another clock time, but is as long ago', async ({
  seedFamily,
  openPhone,
}) => {
  const feed = { type: 'bottle', amountMl: 90, startAt: Date.parse('2026-08-11T08:25Z') };
  const family = await seedFamily({ now: '2026-08-11T09:53Z', records: [feed] });

  for (const [timeZone, time] of [
    ['Europe/Berlin', '10:25'],
    ['Europe/London', '09:25'],
  ]) {
    const phone = await openPhone(family.owner, { timeZone });
    await expect(lastFeed(phone)).toContainText('1 h 28 min');
    await openTab(phone, 'History');
    await expect(entries(phone, 'Bottle')).toContainText(time);
  }
});

test('solids point out a first try', async ({ seedFamily, openPhone }) => {
  const earlier = { type: 'solids', foods: ['Carrot'], startAt: at('2026-04-02 12:00') };
  const family = await seedFamily({ now, children: [{ ageDays: 260 }], records: [earlier] });
  const phone = await openPhone(family.owner);

  await openMore(phone, 'Solids');
  await field(phone, 'Foods').fill('pear');
  await button(phone, 'Carrot').click();
  await button(phone, 'Save').click();

  await storedEntries(family).toMatchObject([
    earlier,
    { foods: ['pear', 'Carrot'], firstTries: ['pear'] },
  ]);
});

test('a newborn’s fever is saved, and brings the Help card', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ now, children: [{ ageDays: 20 }] });
  const phone = await openPhone(family.owner);

  await openMore(phone, 'Temperature');
  await field(phone, 'Temperature (°C)').fill('38,2');
  await button(phone, 'Save').click();

  await expect(phone.getByTestId('help-card')).toContainText('112');
  await storedEntries(family).toMatchObject([{ temperatureC: 38.2 }]);
});

test('a note with a warning sign brings the Help card', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily()).owner);
  await tapTile(phone, 'More');
  await button(phone, 'Note').click();
  await field(phone, 'Note').fill('Her lips look blue');
  await button(phone, 'Save').click();

  await expect(sheet(phone).getByText('112').first()).toBeVisible();
});

test('pumping and a note are kept, and are no feed', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily({ now })).owner);

  await openMore(phone, 'Pumping');
  await button(phone, '+30').click();
  await button(phone, 'Save').click();
  await openMore(phone, 'Note');
  await field(phone, 'Note').fill('<b>First laugh</b>');
  await button(phone, 'Save').click();

  await expect(lastFeed(phone)).toContainText('None yet');
  await openTab(phone, 'History');
  await expect(entries(phone, 'Pumping')).toContainText('30 ml');
  await expect(entries(phone, 'Note')).toContainText('<b>First laugh</b>');
});
