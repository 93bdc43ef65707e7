import { readFile } from 'node:fs/promises';

import { range } from 'd3-array';

import { HOUR } from '../../rules/time/index.js';
import { at } from '../support/careEvents.js';
import { expect, test } from './support/fixtures.js';
import { button, openFamilyTile, openTab, row, sheet } from './support/steps.js';

const now = at('2026-06-10 12:00');

test('the parent who takes over is told what the other logged, once', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ now });
  const phone = await openPhone(family.owner);
  const card = phone.getByRole('group', { name: 'Since you last looked' });
  await expect(phone.getByText('Log your first feed')).toBeVisible();
  await phone.toBackground();
  await expect.poll(() => phone.readStorage('preferences')).toContain('lookedAt');

  const bottle = { type: 'bottle', amountMl: 130, startAt: now + HOUR, note: 'Very hungry' };
  await family.addRecords([bottle], family.partner);
  await phone.clock.fastForward(2 * HOUR);
  await phone.toForeground();

  await expect(card).toContainText('Logged by Ben');
  await expect(card).toContainText('1 feed · 130 ml');
  await expect(card).toContainText('Very hungry');
  await button(card, 'Mark as read').click();
  await expect(card).toBeHidden();
});

test('a forecast owns up to its track record, and Patterns shows a month', async ({
  seedFamily,
  openPhone,
}) => {
  const phone = await openPhone((await seedFamily({ now, demo: true })).owner);
  await row(phone, 'Next feed').click();
  await expect(sheet(phone)).toContainText(/\d+ of the last 20 windows were met/);
  await button(phone, 'Close').click();

  await openTab(phone, 'History');
  await row(phone, 'See the pattern').click();
  await openTab(phone, '30 days');

  await expect(phone.getByRole('img', { name: /last 30 days.*feeds.*asleep/ })).toBeVisible();
  await expect(phone.getByText('Longest sleep')).toBeVisible();
  await expect(phone.getByText('a day, against').first()).toBeVisible();
});

test('a busy month’s report fits two pages, keeps typed text as text and holds nothing private', async ({
  seedFamily,
  openPhone,
}) => {
  const name = '<img src=x> & Co';
  const fevers = range(60).map((index) => ({
    type: 'temperature',
    temperatureC: 38.4,
    startAt: now - index * HOUR,
  }));
  const mood = { kind: 'moodEntry', date: '2026-06-09', score: 2, note: 'Only for me' };
  const family = await seedFamily({
    now,
    demo: true,
    children: [{ name, ageDays: 150 }],
    records: [...fevers, mood],
  });
  const phone = await openPhone(family.owner);
  await openFamilyTile(phone, 'Report');
  await openTab(phone, '30 days');

  const download = phone.waitForEvent('download', { timeout: 40_000 });
  await button(phone, 'Create the PDF').click();
  const pdf = await readFile(await (await download).path(), 'latin1');
  const printed = JSON.stringify((await phone.readStandIns()).printed);

  expect(pdf.match(/\/Type \/Page\b/g).length).toBeLessThanOrEqual(2);
  expect(printed).toContain('38.4 °C');
  expect(printed).toContain('&lt;img');
  expect(printed).not.toContain('<img');
  expect(printed).not.toContain('Only for me');
});
