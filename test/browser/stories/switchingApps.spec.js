import { datesBetween } from '../../../rules/time/index.js';
import { at } from '../../support/careEvents.js';
import { answers, ask } from '../support/asking.js';
import { expect, test } from '../support/fixtures.js';
import { button, field, openTab, pickFiles, row, saveSheet, tapTile } from '../support/steps.js';

const HEADINGS = 'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

const rowsOn = (date) => [
  ...['07:00', '11:00', '15:00', '19:00'].map(
    (time) => `Feed,${date} ${time},,,Formula,Bottle,180ml,`,
  ),
  `Sleep,${date} 12:00,${date} 14:00,02:00,,,,`,
];

const fiveMonths = [HEADINGS, ...datesBetween('2026-01-10', '2026-06-09').flatMap(rowsOn)];

test('a parent switches from another app at five months', async ({ seedFamily, openPhone }) => {
  const family = await seedFamily({
    now: at('2026-06-09 20:00'),
    children: [{ birthDate: '2026-01-10' }],
  });
  const phone = await openPhone(family.owner);

  await test.step('the old log comes along', async () => {
    await button(phone, 'Bring a log from another app').click();
    const buffer = Buffer.from(fiveMonths.join('\n'));
    await pickFiles(phone, 'Choose files', {
      name: 'huckleberry.csv',
      mimeType: 'text/csv',
      buffer,
    });
    await button(phone, 'Import 755 entries').click();
    await button(phone, 'Go to Today').click();
  });

  await test.step('the forecast already knows that she sleeps through', async () => {
    await expect(row(phone, 'Next feed')).toContainText('06:50–07:10');
  });

  await test.step('Ask and the bottle sheet know her usual amounts', async () => {
    await tapTile(phone, 'Bottle');
    await expect(field(phone, 'Amount (ml)')).toHaveValue('180');
    await saveSheet(phone);

    await openTab(phone, 'Ask');
    await ask(phone, 'How much formula does she have?');
    await expect(answers(phone)).toContainText(/720\sml by bottle a day/);
  });
});
