import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  asCounted,
  breastTimeOf,
  followFeedEdit,
  foodsNotIn,
  hasAutoStopped,
  isRunning,
  lastFeed,
  parseFoods,
  pauseFeed,
  resumeFeed,
  runningTimers,
  sideTimesOf,
  sideToStartOn,
  startFeed,
  stopTimer,
  switchSide,
  timersEndingWith,
} from '../../rules/care/index.js';
import { MINUTE, SECOND } from '../../rules/time/index.js';
import { at, bottle, breast, sleep } from '../support/careEvents.js';

const clock = (time) => at(`2026-03-02 ${time}`);

const started = { ...breast(clock('03:00')), ...startFeed('left', clock('03:00')) };

const after = (...steps) =>
  steps.reduce((feed, [change, time]) => ({ ...feed, ...change(feed, clock(time)) }), started);

const edited = (before, field, value) => {
  const feed = { ...before, [field]: value };
  return { ...feed, ...followFeedEdit(feed, { field, before, now: clock('12:00') }) };
};

const minutesOf = (feed, now) => Object.values(sideTimesOf(feed, now)).map((time) => time / MINUTE);

test('a timer is only its record, so it runs on while the app does not', () => {
  assert.ok(isRunning(started, clock('03:17')));
  assert.equal(breastTimeOf(started, clock('03:17')), 17 * MINUTE);
});

test('a forgotten breastfeed ends after three hours', () => {
  assert.ok(hasAutoStopped(started, clock('07:00')));
  assert.equal(asCounted(started, clock('07:00')).endAt, clock('06:00'));
});

test('each side keeps its minutes, without the pauses', () => {
  const feed = after(
    [switchSide, '03:08'],
    [pauseFeed, '03:10'],
    [resumeFeed, '03:20'],
    [stopTimer, '03:23'],
  );

  assert.equal(feed.leftMs, 8 * MINUTE);
  assert.equal(feed.rightMs, 5 * MINUTE);
  assert.equal(feed.side, 'both');
  assert.equal(feed.endAt, clock('03:23'));
  assert.equal(sideToStartOn([feed], clock('06:00')), 'left');
});

test('a phone whose clock is behind still stops a timer after its start', () => {
  assert.ok(after([stopTimer, '02:58']).endAt > started.startAt);
});

test('an imported entry never runs', () => {
  assert.equal(isRunning({ ...breast(clock('03:00')), importId: 'file' }, clock('03:05')), false);
});

test('a backdated bottle does not become the last feed', () => {
  const latest = breast(clock('13:00'), clock('13:15'));
  assert.equal(lastFeed([latest, bottle(clock('11:00'))]), latest);
});

test('a few seconds on the wrong side do not make a feed on both', () => {
  const switched = { ...started, ...switchSide(started, started.startAt + 4 * SECOND) };
  const { side, rightMs } = stopTimer(switched, clock('03:10'));
  assert.deepEqual({ side, rightMs }, { side: 'right', rightMs: 10 * MINUTE });
});

test('a sleep that both parents started shows once, and ends on both timers', () => {
  const events = [sleep(clock('13:00')), sleep(clock('13:02'))];
  assert.deepEqual(runningTimers(events, clock('14:00')), [events[0]]);
  assert.deepEqual(timersEndingWith(events[0], events, clock('14:00')), events);
});

test('minutes typed for a feed that starts now mean that it has just ended', () => {
  const feed = edited({ startAt: clock('12:00') }, 'leftMs', 10 * MINUTE);
  assert.deepEqual([feed.startAt, feed.endAt], [clock('11:50'), clock('12:00')]);
});

test('a corrected end changes the last side, whether the timer ran, was stopped or gave up', () => {
  const running = after([switchSide, '03:10']);
  const stopped = after([switchSide, '03:10'], [stopTimer, '03:20']);

  for (const feed of [running, stopped, asCounted(running, clock('07:00'))]) {
    assert.deepEqual(minutesOf(edited(feed, 'endAt', clock('03:25'))), [10, 15]);
    assert.deepEqual(minutesOf(edited(feed, 'endAt', clock('03:08'))), [8, 0]);
  }
});

test('an earlier start for a running feed adds to its first side', () => {
  const backdated = (feed) => minutesOf(edited(feed, 'startAt', clock('02:55')), clock('03:12'));

  assert.deepEqual(backdated(started), [17, 0]);
  assert.deepEqual(backdated(after([switchSide, '03:10'])), [15, 2]);
  assert.deepEqual(backdated(after([pauseFeed, '03:10'])), [15, 0]);
});

test('foods are told apart by name, whatever the case or separator', () => {
  assert.deepEqual(foodsNotIn(parseFoods('Carrot, pear; Pear,,'), ['carrot']), ['Pear']);
});
