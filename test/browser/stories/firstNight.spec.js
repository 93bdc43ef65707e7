import { HOUR, MINUTE } from '../../../rules/time/index.js';
import { at } from '../../support/careEvents.js';
import { expect, test } from '../support/fixtures.js';
import {
  button,
  entries,
  field,
  openTab,
  row,
  saveSheet,
  sheet,
  startFeed,
  tapTile,
  timer,
} from '../support/steps.js';

/** On the way to "2255", the form also reads "2", "22" and "225" as times. */
const typeSlowly = async (input, text) => {
  for (let length = 1; length <= text.length; length += 1) await input.fill(text.slice(0, length));
};

test('a first night at home, with the slips of someone half asleep', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now: at('2026-06-10 23:00'), children: [{ ageDays: 2 }] });
  const phone = await openPhone(family.owner, { colorScheme: 'dark' });

  await test.step('the timer is started late and on the wrong side, and not stopped', async () => {
    await startFeed(phone, 'left');
    await phone.clock.fastForward(10 * MINUTE);
    await phone.getByRole('radio', { name: 'Right' }).check();
    await row(phone, 'Edit the running entry').click();
    await typeSlowly(field(phone, 'Started'), '2255');
    await saveSheet(phone);
    await expect(timer(phone, 'Feeding')).toContainText(/Left15:\d\d/);

    await phone.clock.fastForward(35 * MINUTE);
    await row(phone, 'Edit the running entry').click();
    await typeSlowly(field(phone, 'Ended'), '23.20');
    await saveSheet(phone);
    await expect(row(phone, 'Last feed')).toContainText(/Both sides 25\smin/);
  });

  await test.step('a sheet stays open until after midnight', async () => {
    await tapTile(phone, 'Nappy');
    await expect(field(phone, 'Time')).toHaveValue(/23:4\d/);
    await phone.toBackground();
    await phone.clock.fastForward(HOUR);
    await phone.toForeground();
    await expect(field(phone, 'Time')).toHaveValue(/00:4\d/);
    await button(phone, 'Dirty').click();
    await expect(row(phone, 'Last nappy')).toContainText(/just now/i);
  });

  await test.step('a wrong tap is undone', async () => {
    await tapTile(phone, 'Sleep');
    await expect(phone.getByText('Sleep started')).toBeVisible();
    await button(phone, 'Undo').click();
    await expect(row(phone, 'Last sleep')).toContainText('None yet');
  });

  await test.step('an end that is cleared by mistake starts no timer', async () => {
    await phone.clock.fastForward(2 * HOUR);
    await row(phone, 'Last feed').click();
    await field(phone, 'Ended').fill('');
    await button(phone, 'Save').click();
    await expect(sheet(phone).getByRole('alert')).toContainText('needs an end');
    await button(phone, 'Close').click();
    await button(phone, 'Discard').click();
  });

  await test.step('the thermometer shows Fahrenheit', async () => {
    await tapTile(phone, 'More');
    await button(phone, 'Temperature').click();
    await field(phone, 'Temperature (°C)').fill('98,6');
    await expect(sheet(phone)).toContainText(/37\s°C/);
    await saveSheet(phone);
  });

  await openTab(phone, 'History');
  await expect(entries(phone, 'Breastfeed')).toContainText(/Left 1[56]\smin · Right (9|10)\smin/);
  await openTab(phone, 'Discover');
});
