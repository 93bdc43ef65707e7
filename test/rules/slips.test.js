import assert from 'node:assert/strict';
import { test } from 'node:test';

import { entryProblems, findDoubleEntries } from '../../rules/care/index.js';
import { at, bottle, breast, child, nappy, sleep, timeZone } from '../support/careEvents.js';

const clock = (time) => at(`2026-03-02 ${time}`);

const problemWith = (fields, context) =>
  entryProblems(fields, { child, events: [], now: clock('20:00'), timeZone, ...context })[0]
    ?.message;

const withoutEnd = (previous, events = []) => problemWith({ endAt: null }, { previous, events });

const by = (authorId, event) => ({ ...event, authorId });

test('clearing an end restarts a timer only if it could still be running', () => {
  const nap = sleep(clock('13:00'), clock('14:00'));
  const evening = sleep(clock('19:00'), clock('19:55'));

  assert.equal(withoutEnd(evening, [nap, evening]), undefined);
  assert.equal(withoutEnd(nap, [nap, evening]), 'validation.overtaken');
  assert.equal(withoutEnd(breast(clock('09:00'), clock('09:10'))), 'validation.tooOldToRun');
});

test('a second timer is refused, but one of two that already run can be edited', () => {
  const events = [sleep(clock('19:00')), sleep(clock('19:02'))];

  assert.equal(problemWith(sleep(clock('19:30')), { events }), 'validation.alreadyRunning');
  assert.equal(problemWith({ note: 'In the pram' }, { previous: events[0], events }), undefined);
});

test('an entry cannot be put before the birth', () => {
  assert.equal(problemWith(nappy('2025-10-31 23:00')), 'validation.beforeBirth');
  assert.equal(problemWith(nappy('2025-11-01 00:30')), undefined);
});

test('of one sleep logged twice, the timer that nobody stopped is the spare', () => {
  const forgotten = by('anna', sleep(clock('13:00')));
  const finished = by('ben', sleep(clock('13:02'), clock('14:00')));
  assert.equal(findDoubleEntries([forgotten, finished])[0].spare, forgotten);
});

test('a top-up, the other side and the other twin are no doubles', () => {
  const events = [
    by('anna', breast(clock('08:00'), clock('08:08'))),
    by('ben', breast(clock('08:09'), clock('08:15'), 'right')),
    by('ben', bottle(clock('08:20'))),
    by('ben', bottle(clock('08:25'))),
    by('anna', { ...bottle(clock('08:26')), childId: 'twin' }),
  ];
  assert.deepEqual(findDoubleEntries(events), []);
});
