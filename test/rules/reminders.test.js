import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { leapReminderTick } from '../../rules/development/index.js';
import { isDue, wantedReminders } from '../../rules/reminders/index.js';
import { DAY, HOUR } from '../../rules/time/index.js';
import { leaps } from '../../src/data/leaps/index.js';
import { schedulesFor } from '../../src/data/schedules/index.js';
import { at, doseAt, medicineAt, timeZone } from '../support/medicines.js';

const mila = {
  id: 'mila',
  name: 'Mila',
  mode: 'baby',
  sex: 'f',
  birthDate: '2026-01-01',
  dueDate: '2026-01-01',
};

const NO_RECORDS = { medication: [], medDose: [], leapReminder: [], checkup: [], vaccination: [] };

const remindersAt = (now, { children = [mila], country = 'none', ...records }) =>
  wantedReminders({
    children,
    records: { ...NO_RECORDS, ...records },
    now,
    timeZone,
    leaps,
    schedules: schedulesFor(country),
  });

const milas = (times, fields) => medicineAt(times, { childId: mila.id, ...fields });

describe('medicine reminders', () => {
  const timesAt = (now, medicine, medDose = []) =>
    remindersAt(at(now), { medication: [medicine], medDose }).map((reminder) => reminder.at);

  test('come at the learned time on each day with no dose', () => {
    const times = timesAt('01-06 06:00', milas(['09:00']), [doseAt('01-05 07:40', '09:00')]);
    assert.deepEqual(times.slice(0, 2), [at('01-06 07:40'), at('01-07 07:40')]);
  });

  test('a logged dose cancels its own reminder and no other', () => {
    const doses = [doseAt('01-05 07:00', '08:00')];
    const times = timesAt('01-05 07:00', milas(['08:00', '20:00']), doses);
    assert.deepEqual(times.slice(0, 2), [at('01-05 20:00'), at('01-06 07:00')]);
  });

  test('none comes just after midnight for a dose that was given just before it', () => {
    const nights = ['01-04 00:10', '01-05 00:05', '01-05 23:50'];
    const doses = nights.map((time) => doseAt(time, '09:00'));
    assert.equal(timesAt('01-05 23:51', milas(['09:00']), doses)[0], at('01-07 00:05'));
  });

  test('keep their clock time across a clock change', () => {
    const [saturday, sunday] = timesAt('03-28 06:00', milas(['09:00']));
    assert.equal(sunday - saturday, 23 * HOUR);
  });

  test('begin after the medicine was set up, and end with its course', () => {
    const course = { startedAt: at('01-05 12:00'), lastDate: '2026-01-06' };
    const times = timesAt('01-05 12:00', milas(['08:00', '20:00'], course));
    assert.deepEqual(times, ['01-05 20:00', '01-06 08:00', '01-06 20:00'].map(at));
  });

  test('never come for a stopped or as-needed medicine', () => {
    assert.deepEqual(timesAt('01-05 06:00', milas(['09:00'], { active: false })), []);
    assert.deepEqual(timesAt('01-05 06:00', milas([]), [doseAt('01-04 09:00')]), []);
  });

  test('stay due until their day is over', () => {
    const [reminder] = remindersAt(at('01-05 15:00'), { medication: [milas(['09:00'])] });
    const moments = ['01-05 08:59', '01-05 09:00', '01-05 23:59', '01-06 00:00'];
    const dueAt = moments.map((moment) => isDue(reminder, at(moment)));
    assert.deepEqual(dueAt, [false, true, true, false]);
  });
});

describe('all reminders together', () => {
  const now = at('01-10 12:00');
  const family = {
    country: 'DE',
    medication: [milas(['09:00'])],
    leapReminder: [leapReminderTick(mila.id, 2)],
  };

  test('come from every source, soonest first, each with its own id', () => {
    const twins = [mila, { ...mila, id: 'noah', name: 'Noah' }];
    const reminders = remindersAt(now, { ...family, children: twins });
    const places = reminders.map(({ target }) => target.params.tab ?? target.screen);

    assert.deepEqual(new Set(places), new Set(['Medicine', 'Leap', 'checkups', 'vaccinations']));
    assert.equal(new Set(reminders.map(({ id }) => id)).size, reminders.length);
    assert.ok(reminders.slice(1).every((reminder, index) => reminder.at >= reminders[index].at));
  });

  test('an archived, deleted or missing child has none', () => {
    for (const children of [[{ ...mila, archived: true }], [{ ...mila, deleted: true }], []]) {
      assert.deepEqual(remindersAt(now, { ...family, children }), []);
    }
  });

  for (const [screen, days] of [
    ['Leap', 2],
    ['Health', 7],
  ]) {
    test(`one that opens ${screen} stays due for the ${days} days that it looks ahead`, () => {
      const next = remindersAt(now, family).find(
        (reminder) => reminder.target.screen === screen && reminder.at > now,
      );
      const isDueAt = (later) =>
        remindersAt(later, family).some((one) => one.id === next.id && isDue(one, later));

      assert.ok(isDueAt(next.at + days * DAY - HOUR));
      assert.ok(!isDueAt(next.at + days * DAY));
    });
  }
});
