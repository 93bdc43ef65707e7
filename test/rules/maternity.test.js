import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  contactToPhone,
  finishKickSession,
  isKickSessionRunning,
  isPressureRaised,
  kickSessionLength,
  listMaternityContacts,
  readMaternityFields,
  validateMaternityChanges,
  withKick,
  withoutLastKick,
} from '../../rules/pregnancy/index.js';
import { validateFields } from '../../rules/records/index.js';
import { HOUR, MINUTE } from '../../rules/time/index.js';

const childId = 'bump';

describe('a kick session', () => {
  const startAt = Date.parse('2026-10-01T20:00:00Z');
  const session = { childId, startAt, count: 0 };

  it('counts up, and takes a slip back without going below none', () => {
    assert.equal(withKick(withKick(session, startAt), startAt).count, 2);
    assert.equal(withoutLastKick(withoutLastKick(withKick(session, startAt))).count, 0);
  });

  it('ends at its last movement when it was left open overnight', () => {
    const open = withKick(session, startAt + 12 * MINUTE);

    assert.equal(kickSessionLength(open, startAt + HOUR), HOUR);
    assert.equal(isKickSessionRunning(open, startAt + 9 * HOUR), false);
    assert.equal(kickSessionLength(open, startAt + 9 * HOUR), 12 * MINUTE);
  });

  it('can be finished on a phone whose clock is behind', () => {
    const now = startAt - 5 * MINUTE;
    const context = { now, timeZone: 'Europe/Berlin', previous: session };

    assert.equal(
      validateFields('kickSession', finishKickSession(session, now), context).problems,
      undefined,
    );
  });
});

describe('the maternity record', () => {
  it('keeps both parents’ answers when they fill in different fields of one form', () => {
    const save = (after) => validateMaternityChanges({ childId, before: {}, after }).value.changes;
    const records = [
      ...save({ bloodGroup: 'A', rhesus: null }),
      ...save({ bloodGroup: '', rhesus: 'negative' }),
    ];

    assert.deepEqual(readMaternityFields(records), { bloodGroup: 'A', rhesus: 'negative' });
  });

  it('lets an answer be cleared', () => {
    const { value } = validateMaternityChanges({
      childId,
      before: { rhesus: 'negative' },
      after: { rhesus: null },
    });

    assert.deepEqual(readMaternityFields(value.changes), { rhesus: '' });
  });

  it('names the field whose text is too long', () => {
    const { problems } = validateMaternityChanges({
      childId,
      before: {},
      after: { allergies: 'x'.repeat(1001) },
    });

    assert.deepEqual(problems, [{ field: 'allergies', message: 'validation.tooLong' }]);
  });

  it('takes a blood pressure only as two numbers, the higher first', () => {
    const isValid = (pressure) =>
      !validateFields('maternityVisit', { childId, date: '2026-09-05', ...pressure }).problems;

    assert.ok(isValid({}));
    assert.ok(isValid({ systolic: 118, diastolic: 76 }));
    assert.ok(!isValid({ systolic: 118 }));
    assert.ok(!isValid({ diastolic: 76 }));
    assert.ok(!isValid({ systolic: 76, diastolic: 118 }));
  });
});

describe('whom to phone', () => {
  const [unit, , obstetrician] = listMaternityContacts([]).map(({ id, role }) => ({ id, role }));
  const midwife = { id: 'added-under-emergency', role: 'midwife' };

  it('is the maternity unit first, then a midwife saved anywhere in the app', () => {
    assert.equal(contactToPhone([midwife, unit]), unit);
    assert.equal(contactToPhone([obstetrician, midwife]), midwife);
  });

  it('is never a practice that closes at night, or the child’s doctor', () => {
    assert.equal(contactToPhone([obstetrician, { id: 'paediatrician', role: 'doctor' }]), null);
  });
});

it('a blood pressure counts as raised from 140 or 90, as it does in the warning check', () => {
  const readings = [
    [139, 89],
    [140, 80],
    [120, 90],
    [null, null],
  ];
  assert.deepEqual(
    readings.map(([systolic, diastolic]) => isPressureRaised({ systolic, diastolic })),
    [false, true, true, false],
  );
});
