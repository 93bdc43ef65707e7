import { MINUTE } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  entries,
  field,
  openTab,
  row,
  startFeed,
  switchChild,
  tapTile,
  timer,
} from './support/steps.js';

const now = at('2026-06-10 03:00');

test('a breastfeed keeps its minutes per side through a switch, a pause and a restart', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily({ now })).owner);
  await startFeed(phone, 'left');
  await expect(timer(phone, 'Feeding')).toBeInViewport({ ratio: 1 });

  await phone.clock.fastForward(17 * MINUTE);
  await phone.restart();
  await expect(timer(phone, 'Feeding')).toContainText(/17:\d\d/);

  await phone.getByRole('radio', { name: 'Right' }).check();
  await phone.clock.fastForward(5 * MINUTE);
  await button(phone, 'Pause').click();
  await expect(timer(phone, 'Paused')).toBeVisible();
  await phone.clock.fastForward(30 * MINUTE);
  await button(phone, 'Stop').click();

  await openTab(phone, 'History');
  await expect(entries(phone, 'Breastfeed')).toContainText(/Left 1[78]\smin · Right 5\smin/);
});

test('a feed left running ends after three hours, and asks to be corrected', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({
    now: at('2026-06-10 07:00'),
    records: [{ type: 'breast', side: 'left', startAt: now }],
  });
  const phone = await openPhone(family.owner);
  await expect(phone.getByText('from 03:00 to 06:00')).toBeVisible();
  await expect(button(phone, 'Stop')).toBeHidden();

  await button(phone, 'Correct it').click();
  await field(phone, 'Ended').fill('03:25');
  await button(phone, 'Save').click();

  await expect(button(phone, 'Correct it')).toBeHidden();
  await expect
    .poll(() => family.storedRecords('careEvent'))
    .toMatchObject([{ endAt: at('2026-06-10 03:25'), leftMs: 25 * MINUTE }]);
});

test('a sleep starts with one tap and stops with one', async ({ seedFamily, openPhone }) => {
  const phone = await openPhone((await seedFamily({ now })).owner);

  await tapTile(phone, 'Sleep');
  await expect(timer(phone, 'Asleep')).toBeVisible();
  await phone.clock.fastForward(40 * MINUTE);
  await button(timer(phone, 'Asleep'), 'Awake').click();

  await expect(row(phone, 'Last sleep')).toContainText('40 min');
});

test('twins have a timer each', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({ now, children: [{ name: 'Ada' }, { name: 'Bo' }] });
  const phone = await openPhone(family.owner);
  await startFeed(phone, 'left');
  await phone.clock.fastForward(2 * MINUTE);
  await switchChild(phone, 'Bo');
  await startFeed(phone, 'right');
  await phone.clock.fastForward(13 * MINUTE);

  await button(timer(phone, 'Ada · Feeding'), 'Stop').click();

  await expect(timer(phone, 'Ada · Feeding')).toBeHidden();
  await expect(timer(phone, 'Bo · Feeding')).toContainText(/13:\d\d/);
  await switchChild(phone, 'Ada');
  await expect(row(phone, 'Last feed')).toContainText(/Left 1[56]\smin/);
});
