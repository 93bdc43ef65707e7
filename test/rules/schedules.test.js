import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateFields } from '../../rules/records/index.js';
import { scheduleReminders } from '../../rules/reminders/schedules.js';
import {
  doneFields,
  firstOfEachSeries,
  identityOf,
  planFor,
  withStatus,
} from '../../rules/schedules/index.js';
import { schedulesFor } from '../../src/data/schedules/index.js';

const mila = {
  id: 'mila',
  name: 'Mila',
  mode: 'baby',
  birthDate: '2026-01-31',
  dueDate: '2026-01-31',
};

const planOf = (kind, { today = '2026-02-01', records = [], country = 'DE', child = mila } = {}) =>
  planFor({ kind, child, items: schedulesFor(country)[kind].items, records, today });

const find = (kind, code, options) => planOf(kind, options).find(({ item }) => item?.code === code);
const checkup = (name, options) => find('checkup', `de-${name}`, options);
const dose = (code, options) => find('vaccination', code, options);

const remindersOf = ({
  children = [mila],
  now = '2026-02-01T12:00Z',
  country = 'DE',
  ...records
} = {}) =>
  scheduleReminders({
    children,
    records: { checkup: [], vaccination: [], ...records },
    now: Date.parse(now),
    timeZone: 'Europe/Berlin',
    schedules: schedulesFor(country),
  });

const reminderTime = (titles, options) => {
  const reminder = remindersOf(options).find(({ text }) => text.values.titles === titles);
  return reminder && new Date(reminder.at).toISOString();
};

test('a check-up is upcoming, due, still possible, and then past', () => {
  const days = ['2026-02-20', '2026-02-21', '2026-03-06', '2026-03-07', '2026-03-27', '2026-03-28'];

  assert.deepEqual(
    days.map((today) => checkup('U3', { today }).status),
    ['upcoming', 'due', 'due', 'earlier', 'earlier', 'closed'],
  );
});

test('rotavirus stops being due at its last allowed age, while 6-in-1 can be caught up', () => {
  assert.equal(dose('rotavirus-1', { today: '2026-04-24' }).status, 'due');
  assert.equal(dose('rotavirus-1', { today: '2026-04-25' }).status, 'closed');
  assert.equal(dose('sixInOne-1', { today: '2028-01-01' }).status, 'earlier');
});

test('a late dose moves the next one, and a timely dose does not', () => {
  const finalDoseAfter = (date) =>
    dose('sixInOne-3', { records: [doneFields(dose('sixInOne-2'), date)] });

  assert.equal(finalDoseAfter('2026-06-05').dueFrom, '2026-12-31');
  assert.equal(finalDoseAfter('2026-09-10').dueFrom, '2027-03-10');
});

test('a dose that the gap pushes past its last allowed age is never due', () => {
  const records = [doneFields(dose('rotavirus-1'), '2026-07-01')];

  assert.equal(dose('rotavirus-2', { records, today: '2026-07-02' }).status, 'closed');
});

test('marking done makes a valid record and invents no date', () => {
  const fields = doneFields(checkup('U1'));
  const { status, doneOn } = checkup('U1', { records: [fields] });

  assert.equal(validateFields('checkup', fields).problems, undefined);
  assert.deepEqual([status, doneOn], ['done', null]);
});

test('a tick for one twin is not a tick for the other', () => {
  const records = [doneFields(checkup('U3'))];

  assert.equal(checkup('U3', { records, child: { ...mila, id: 'ida' } }).status, 'upcoming');
});

test('a family that moves keeps everything it has recorded', () => {
  const doneAbroad = (kind, appointment, country) =>
    withStatus(planOf(kind, { country, records: [doneFields(appointment)] }), 'done').map(
      ({ name }) => name,
    );

  assert.deepEqual(doneAbroad('checkup', checkup('U2'), 'GB'), ['U2']);
  assert.deepEqual(doneAbroad('vaccination', dose('sixInOne-1'), 'GB'), ['6-in-1']);
  assert.deepEqual(doneAbroad('vaccination', dose('sixInOne-1'), 'FR'), ['6-in-1']);
});

test('of two doses that are due at once, one visit covers only the first', () => {
  const due = withStatus(planOf('vaccination', { today: '2026-04-15' }), 'due');
  const rotavirusDoses = (list) =>
    list.filter(({ name }) => name === 'Rotavirus').map(({ doseNo }) => doseNo);

  assert.deepEqual(rotavirusDoses(due), [1, 2]);
  assert.deepEqual(rotavirusDoses(firstOfEachSeries(due)), [1]);
});

test('the reminder comes at 09:00 seven days before, in winter and in summer time', () => {
  assert.equal(reminderTime('U4'), '2026-03-24T08:00:00.000Z');
  assert.equal(reminderTime('U5'), '2026-06-23T07:00:00.000Z');
});

test('vaccinations that are due together make one reminder', () => {
  const reminders = remindersOf().filter(({ id }) => id === 'vaccinationReminder:mila:2026-03-31');

  assert.deepEqual(
    reminders.map(({ text }) => text.values.titles),
    ['6-in-1, Pneumococcal, MenB'],
  );
  assert.deepEqual(reminders[0].target, {
    screen: 'Health',
    params: { tab: 'vaccinations' },
    childId: 'mila',
  });
});

test('there is no reminder for what is done, not needed or past', () => {
  const skipped = { ...identityOf(checkup('U4')), outcome: 'skipped' };

  assert.equal(reminderTime('U4', { checkup: [doneFields(checkup('U4'))] }), undefined);
  assert.equal(reminderTime('U4', { checkup: [skipped] }), undefined);
  assert.equal(reminderTime('U4', { now: '2026-03-24T08:01Z' }), undefined);
});

test('there is no reminder for a pregnancy or an archived child', () => {
  const children = [
    { ...mila, archived: true },
    { ...mila, mode: 'pregnancy', birthDate: null },
  ];

  assert.deepEqual(remindersOf({ children }), []);
});

test('a booked date, or a parent’s own entry, sets the reminder', () => {
  const planned = { outcome: 'planned', dueFrom: '2026-05-12' };
  const booked = { ...identityOf(checkup('U4')), ...planned };
  const own = { id: 'own', childId: 'mila', name: 'Dentist', ...planned };

  assert.equal(reminderTime('U4', { checkup: [booked] }), '2026-05-05T07:00:00.000Z');
  assert.equal(
    reminderTime('Dentist', { checkup: [own], country: 'FR' }),
    '2026-05-05T07:00:00.000Z',
  );
});
