import { DAY, MINUTE } from '../../rules/time/index.js';
import { expect, test } from './support/fixtures.js';
import { goBack, shown, tick, timeContraction } from './support/pregnancySteps.js';
import {
  button,
  entries,
  field,
  logBottle,
  openFamilyTile,
  openTab,
  row,
} from './support/steps.js';

const EXPECTING = { mode: 'pregnancy', dueDate: '2025-12-07' };

test('a family lives from week 20 through labour to the first feed, and loses nothing', async ({
  seedFamily,
  openPhone,
}) => {
  test.slow();
  const family = await seedFamily({ children: [EXPECTING], now: '2025-07-20T10:00:00Z' });
  const phone = await openPhone(family.owner);

  await test.step('in week 20 they tick, plan and fill in the record', async () => {
    await expect(shown(phone, '140 days to go')).toBeVisible();
    await tick(phone, 'Look at the places where you could give birth').click();
    await button(phone, 'Add a to-do').click();
    await field(phone, 'What needs doing?').fill('Borrow a pram');
    await button(phone, 'Save').click();
    await expect(tick(phone, 'Borrow a pram')).not.toBeChecked();

    await row(phone, 'Second scan').click();
    await tick(phone, 'Second scan').click();

    await button(phone, 'Record').click();
    await row(phone, 'Maternity unit').click();
    await field(phone, 'Phone number').fill('030 23125 100');
    await button(phone, 'Save').click();
    await button(phone, 'Add a visit').click();
    await field(phone, 'Weight (kg)').fill('68,4');
    await button(phone, 'Save').click();
    await expect(row(phone, 'Week 20\\+0')).toContainText('68.4 kg');
    await goBack(phone);
  });

  await test.step('in week 30 they count movements', async () => {
    await phone.clock.setSystemTime(family.now + 70 * DAY);
    await phone.restart();
    await button(phone, 'Kicks').click();
    await button(phone, 'Start counting').click();
    await button(phone, 'I felt a movement').click({ clickCount: 3, delay: 50 });
    await phone.clock.fastForward(12 * MINUTE);
    await button(phone, 'Finish').click();
    await expect(shown(phone, '3 movements in 12 min')).toBeVisible();
    await goBack(phone);
  });

  await test.step('in week 39 the timer tells them to phone', async () => {
    await phone.clock.setSystemTime(family.now + 136 * DAY);
    await phone.restart();
    await button(phone, 'Contractions').click();
    for (const seconds of [50, 55, 60]) {
      await phone.clock.fastForward(3 * MINUTE);
      await timeContraction(phone, seconds);
    }
    await row(phone.getByRole('alert'), 'Call Maternity unit').click();
    expect(JSON.stringify((await phone.readStandIns()).openedLinks)).toContain('23125');
    await goBack(phone);
  });

  await test.step('the baby is born and has a first feed', async () => {
    await row(phone, 'Baby is here').click();
    await field(phone, 'Name').fill('Ida');
    await field(phone, 'Birth weight (kg)').fill('3,52');
    await button(phone, 'Save the birth').click();
    await logBottle(phone, 20);
    await openTab(phone, 'History');
    await expect(entries(phone, 'Bottle')).toHaveCount(1);
  });

  await test.step('the partner’s new phone finds all of it', async () => {
    const other = await openPhone(family.partner, { now: family.now + 137 * DAY });
    await openTab(other, 'History');
    await expect(entries(other, 'Bottle')).toHaveCount(1);

    await openFamilyTile(other, 'Pregnancy records');
    await expect(tick(other, 'Look at the places')).toBeChecked();
    await expect(tick(other, 'Borrow a pram')).not.toBeChecked();
    await expect(tick(other, 'Second scan')).toBeChecked();
    await button(other, 'Contractions').click();
    await expect(row(other, 'Lasted')).toHaveCount(3);
    await goBack(other);
    await button(other, 'Kicks').click();
    await expect(shown(other, '3 movements in 12 min')).toBeVisible();
    await goBack(other);
    await button(other, 'Record').click();
    await expect(row(other, 'Week 20\\+0')).toContainText('68.4 kg');
  });

  expect(await family.storedRecords('child')).toMatchObject([
    { id: family.child.id, name: 'Ida', birthDate: '2025-12-03', dueDate: '2025-12-07' },
  ]);
  expect(await family.storedRecords('measurement')).toMatchObject([{ weightG: 3520 }]);
});

for (const [timeZone, offset] of [
  ['Pacific/Auckland', '+12:00'],
  ['America/Los_Angeles', '-07:00'],
]) {
  test(`the week card reads 26+5 all through the day in ${timeZone}`, async ({
    seedFamily,
    openPhone,
  }) => {
    const family = await seedFamily({ children: [EXPECTING], now: `2025-09-05T00:05:00${offset}` });
    const phone = await openPhone(family.owner, { timeZone });

    await expect(shown(phone, /^26\+5$/)).toBeVisible();
    // A font that is still loading would take the jump for a time-out.
    await phone.evaluate(() => document.fonts.ready);
    await phone.clock.fastForward(DAY - 10 * MINUTE);
    await expect(shown(phone, /^26\+5$/)).toBeVisible();
    await phone.clock.fastForward(10 * MINUTE);
    await expect(shown(phone, /^26\+6$/)).toBeVisible();
  });
}

test('any week can be read, and a country without a schedule gets the general one', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [{ weeksPregnant: 22 }], country: 'SE' });
  const phone = await openPhone(family.owner);

  await openTab(phone, 'Pregnancy');
  await expect(phone.getByRole('radio', { name: 'Week 22' })).toBeInViewport();
  await phone.getByRole('radio', { name: 'Week 34' }).click();
  await expect(tick(phone, 'Pack your bag')).toBeVisible();

  await openTab(phone, 'Checks');
  await expect(shown(phone, 'This general list')).toBeVisible();
});

test('two parents who tick and fill in different things offline both keep theirs', async ({
  seedFamily,
  openPhone,
}) => {
  const family = await seedFamily({ children: [{ weeksPregnant: 33 }] });
  const phones = [await openPhone(family.owner), await openPhone(family.partner)];
  const jobs = [
    { todo: 'Set up a firm', question: 'Blood group', answer: 'AB' },
    { todo: 'Fit the car seat', question: 'Rhesus factor', answer: 'Negative' },
  ];

  for (const [index, phone] of phones.entries()) {
    const { todo, question, answer } = jobs[index];
    await tick(phone, todo).waitFor();
    await phone.goOffline();
    await tick(phone, todo).click();
    await button(phone, 'Record').click();
    await expect(shown(phone, 'Your household can see this record')).toBeVisible();
    await button(phone, 'Fill in: Blood group').click();
    await phone
      .getByRole('radiogroup', { name: question })
      .getByRole('radio', { name: answer })
      .click();
    await button(phone, 'Save').click();
  }
  for (const phone of phones) await phone.goOnline();

  for (const phone of phones) {
    await expect(shown(phone, /^(AB|Negative)$/)).toHaveCount(2);
    await goBack(phone);
    for (const { todo } of jobs) await expect(tick(phone, todo)).toBeChecked();
  }
});
