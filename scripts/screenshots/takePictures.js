// Takes the pictures in docs/screenshots/ from the running app and a demo family.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { answers, ask } from '../../test/browser/support/asking.js';
import { expect, test } from '../../test/browser/support/fixtures.js';
import { openHealthRecord } from '../../test/browser/support/healthSteps.js';
import { button, openTab, row } from '../../test/browser/support/steps.js';
import { ROOT } from '../paths.js';

const FOLDER = path.join(ROOT, 'docs', 'screenshots');
const MOST_BYTES = 250_000;
const AFTERNOON = '2026-06-10T14:00+02:00';
const NIGHT = '2026-06-10T05:22+02:00';

const takePicture = async (phone, name) => {
  await phone.evaluate(() => document.fonts.ready);
  const { size } = await sharp(await phone.screenshot())
    .png({ palette: true })
    .toFile(path.join(FOLDER, `${name}.png`));
  expect(size, name).toBeLessThan(MOST_BYTES);
};

const openToday = async (now, colorScheme, { seedFamily, openPhone }) => {
  const { owner } = await seedFamily({ now, demo: true });
  const phone = await openPhone(owner, { colorScheme });
  await row(phone, 'Next nappy').waitFor();
  // Looking away once clears the handover card, which a new phone shows.
  await phone.toBackground();
  await button(phone, 'Mark as read').waitFor({ state: 'hidden' });
  await phone.toForeground();
  return phone;
};

test.beforeAll(() => mkdir(FOLDER, { recursive: true }));

test('an afternoon', async ({ seedFamily, openPhone }) => {
  const phone = await openToday(AFTERNOON, 'light', { seedFamily, openPhone });
  await takePicture(phone, 'today');

  await openTab(phone, 'History');
  await phone.getByText('Wed', { exact: true }).waitFor();
  await takePicture(phone, 'history');

  await openTab(phone, 'Ask');
  await ask(phone, 'How much did Mila sleep this week?');
  await answers(phone).waitFor();
  await takePicture(phone, 'ask');

  await openHealthRecord(phone);
  await phone.getByText('P97', { exact: true }).waitFor();
  await takePicture(phone, 'growth');
});

test('a night', async ({ seedFamily, openPhone }) => {
  await takePicture(await openToday(NIGHT, 'dark', { seedFamily, openPhone }), 'night');
});
