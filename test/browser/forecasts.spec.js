import { range } from 'd3-array';

import { HOUR } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import { logBottle, row, sheet } from './support/steps.js';

const forecast = (phone, name) => row(phone, `${name},`);

test('acceptance check 1: three feeds give a default window labelled low', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('2026-06-10 12:30'), children: [{ ageDays: 10 }] });
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await expect(phone.getByText('What’s likely next')).toBeHidden();

  for (const time of ['10:00', '11:00', '12:00']) await logBottle(phone, 60, time);

  await expect(forecast(phone, 'Next feed')).toContainText('14:00–15:00');
  await expect(forecast(phone, 'Next feed')).toContainText('low');
  await expect(phone.getByText('cues matter more than the clock')).toBeVisible();
  await expect(phone.getByText('not a medical device').first()).toBeVisible();
});

test('acceptance check 2: 25 feeds, 3 h apart, give a medium window 3 h after the last', async ({
  seedFamily,
  openPhone,
}) => {
  const last = at('2026-06-10 12:00');
  const records = range(25).map((index) => ({
    type: 'bottle',
    amountMl: 120,
    startAt: last - index * 3 * HOUR,
  }));
  const family = await seedFamily({ now: last + HOUR, records });
  const phone = await openPhone(family.owner);

  await expect(forecast(phone, 'Next feed')).toContainText('14:50–15:10');
  await expect(forecast(phone, 'Next feed')).toContainText('medium');
  await forecast(phone, 'Next feed').click();
  await expect(sheet(phone)).toContainText('Learnt from 24 intervals');
});

test('a running sleep counts today, and brings a wake window in place of the tired one', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    now: at('2026-06-10 13:45'),
    records: [
      { type: 'sleep', startAt: at('2026-06-10 09:00'), endAt: at('2026-06-10 10:00') },
      { type: 'sleep', startAt: at('2026-06-10 13:00') },
    ],
  });
  const phone = await openPhone(family.owner);

  await expect(phone.getByRole('group', { name: 'Today so far' })).toContainText('1 h 45 min');
  await expect(forecast(phone, 'Waking')).toBeVisible();
  await expect(forecast(phone, 'Tired')).toBeHidden();

  await phone.clock.fastForward(3 * HOUR);
  await expect(forecast(phone, 'Waking')).toContainText('window has passed');
});
