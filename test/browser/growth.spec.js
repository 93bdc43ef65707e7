import { expect, test } from './support/fixtures.js';
import { addMeasurement, openHealthRecord } from './support/healthSteps.js';
import { button, field, heading, openTab, row, sheet } from './support/steps.js';

const NOW = '2026-07-02T10:00Z';

const weighing = (date, weightG) => ({ kind: 'measurement', date, weightG });

const headline = (phone) => phone.getByRole('status').filter({ hasText: /\d (kg|cm|lb)/ });
const chart = (phone) => phone.getByRole('img', { name: /chart, with/ });
const healthSwitch = (phone) => phone.getByRole('switch', { name: /health app/ });
const healthSamples = async (phone) => (await phone.readStandIns()).healthSamples;

const openGrowth = async ({ seedFamily, openPhone }, { child, records, ...phoneOptions } = {}) => {
  const family = await seedFamily({
    now: NOW,
    children: [{ birthDate: '2026-01-01', ...child }],
    records,
  });
  const phone = await openPhone(family.owner, phoneOptions);
  await openHealthRecord(phone);
  return { family, phone, stored: () => family.storedRecords('measurement') };
};

test('acceptance check 7: a weight of 50 g is rejected with a range message', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone, stored } = await openGrowth({ seedFamily, openPhone });

  await addMeasurement(phone, { 'Weight (kg)': '0.05' });

  await expect(sheet(phone).getByRole('alert')).toHaveText('Enter a weight from 0.3 to 30 kg.');
  expect(await stored()).toEqual([]);
});

test('acceptance check 8: 7,300 g at six months is near P50 and reaches the health store', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone, stored } = await openGrowth({ seedFamily, openPhone });
  await expect(healthSwitch(phone)).not.toBeChecked();
  await expect(healthSwitch(phone)).toContainText('phone owner’s own profile');
  await healthSwitch(phone).click();

  await addMeasurement(phone, { 'Weight (kg)': '7.3' });

  await expect(chart(phone)).toHaveAccessibleName(/7\.3 kg · P50/);
  await expect.poll(stored).toMatchObject([{ weightG: 7300, syncedToHealth: true }]);
  expect(await healthSamples(phone)).toMatchObject([{ date: '2026-07-02', weightG: 7300 }]);
});

test('grams in the kilogram field get a message that names the unit, and commas are read', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone, stored } = await openGrowth({ seedFamily, openPhone });

  await addMeasurement(phone, { 'Weight (kg)': '3500', 'Length (cm)': '52,5', Date: '1.1.26' });
  await expect(sheet(phone).getByRole('alert')).toHaveText('Enter a weight from 0.3 to 30 kg.');
  await field(phone, 'Weight (kg)').fill('3,52');
  await button(phone, 'Save').click();

  await expect(headline(phone)).toContainText('At birth');
  await expect
    .poll(stored)
    .toMatchObject([{ weightG: 3520, lengthMm: 525, syncedToHealth: false }]);
});

test('a date before the birth is refused, and can be corrected', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone, stored } = await openGrowth({ seedFamily, openPhone });

  await addMeasurement(phone, { 'Weight (kg)': '3.52', Date: '5/1/2025' });
  await expect(sheet(phone).getByRole('alert')).toContainText('before the birth');
  await field(phone, 'Date').fill('5/1/2026');
  await button(phone, 'Save').click();

  await expect.poll(stored).toMatchObject([{ date: '2026-01-05', weightG: 3520 }]);
});

test('a change of over 20% is saved only once it is confirmed', async ({
  seedFamily,
  openPhone,
}) => {
  const records = [weighing('2026-06-01', 6800)];
  const { phone, stored } = await openGrowth({ seedFamily, openPhone }, { records });

  await addMeasurement(phone, { 'Weight (kg)': '9.3' });
  await expect(phone.getByRole('alertdialog')).toContainText('9.3 kg, after 6.8 kg on 1 Jun');
  await button(phone, 'Let me check').click();
  expect(await stored()).toHaveLength(1);

  await button(phone, 'Save').click();
  await button(phone, 'Yes, save it').click();
  await expect(headline(phone)).toContainText('9.3 kg');
  await expect(phone.getByText('Worth measuring again')).toBeVisible();
});

test('a point can be picked on the chart, and its measurement corrected or deleted', async ({
  seedFamily,
  openPhone,
}) => {
  const records = [weighing('2026-02-01', 4200), weighing('2026-06-01', 6800)];
  const { phone } = await openGrowth({ seedFamily, openPhone }, { records });
  const february = row(phone, '1 Feb');

  await chart(phone)
    .locator('..')
    .click({ position: { x: 70, y: 200 } });
  await expect(headline(phone)).toContainText('4.2 kg');

  await february.click();
  await field(phone, 'Weight (kg)').fill('4.25');
  await button(phone, 'Save').click();
  await expect(headline(phone)).toContainText('4.25 kg');

  await february.click();
  await button(phone, 'Delete').click();
  await expect(headline(phone)).toContainText('6.8 kg');
});

test('in the first days the change since birth is shown, and a large loss points to the midwife', async ({
  seedFamily,
  openPhone,
}) => {
  const child = { birthDate: '2026-06-28' };
  const records = [weighing('2026-06-28', 3500), weighing('2026-07-02', 3100)];
  const { phone } = await openGrowth({ seedFamily, openPhone }, { child, records });

  await expect(headline(phone)).toContainText('−11.4% since birth');
  await row(phone, 'Please call your midwife').click();
  await expect(heading(phone, 'Emergency')).toBeVisible();
});

test('with an unknown sex the point is shown with the reason that it has no percentile', async ({
  seedFamily,
  openPhone,
}) => {
  const { phone } = await openGrowth({ seedFamily, openPhone }, { child: { sex: 'unknown' } });

  await addMeasurement(phone, { 'Head circumference (cm)': '42' });
  await openTab(phone, 'Head');

  await expect(headline(phone)).toContainText('42 cm');
  await expect(phone.getByText(/no percentile while the sex is not set/)).toBeVisible();
});

test('what the partner logged and copied reaches this phone’s health store too', async ({
  seedFamily,
  openPhone,
}) => {
  const { family, phone } = await openGrowth({ seedFamily, openPhone });
  await healthSwitch(phone).click();
  await button(phone, 'Back').click();

  await family.addRecords(
    [{ ...weighing('2026-07-01', 7250), syncedToHealth: true }],
    family.partner,
  );

  await expect.poll(() => healthSamples(phone)).toMatchObject([{ weightG: 7250 }]);
});

test('a refused health store shows “Not allowed”, and the measurement stays in the app', async ({
  seedFamily,
  openPhone,
}) => {
  const permissions = { health: 'declines' };
  const { phone, stored } = await openGrowth({ seedFamily, openPhone }, { permissions });

  await healthSwitch(phone).click();
  await expect(healthSwitch(phone)).toContainText('Not allowed');
  await expect(healthSwitch(phone)).not.toBeChecked();
  await addMeasurement(phone, { 'Weight (kg)': '7.3' });

  await expect.poll(stored).toMatchObject([{ weightG: 7300, syncedToHealth: false }]);
  expect(await healthSamples(phone)).toEqual([]);
});

test('without a health store, Settings says so and offers no switch', async ({
  seedFamily,
  openPhone,
}) => {
  const standIns = { withheldServices: ['healthStore'] };
  const { phone } = await openGrowth({ seedFamily, openPhone }, { standIns });

  await button(phone, 'Back').click();
  await row(phone, 'Settings').click();

  await expect(phone.getByText(/^Not available in this version. Measurements/)).toBeVisible();
  await expect(healthSwitch(phone)).toBeHidden();
});
