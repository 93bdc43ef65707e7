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
  sideToStartOn,
  startFeed,
  stopTimer,
  switchSide,
} from '../../rules/care/index.js';
import { MINUTE } from '../../rules/time/index.js';
import { at, bottle, breast } from '../support/careEvents.js';

const clock = (time) => at(`2026-03-02 ${time}`);

const started = { ...breast(clock('03:00')), ...startFeed('left', clock('03:00')) };

const after = (...steps) =>
  steps.reduce((feed, [change, time]) => ({ ...feed, ...change(feed, clock(time)) }), started);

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

test('minutes typed for a feed that starts now mean that it has just ended', () => {
  const now = clock('12:00');
  assert.deepEqual(followFeedEdit({ startAt: now, leftMs: 10 * MINUTE }, 'leftMs', now), {
    startAt: clock('11:50'),
    endAt: now,
  });
});

test('correcting the end shares the new length between the sides as before', () => {
  const feed = { ...after([switchSide, '03:30'], [stopTimer, '03:40']), endAt: clock('03:20') };
  assert.deepEqual(followFeedEdit(feed, 'endAt', clock('12:00')), {
    leftMs: 15 * MINUTE,
    rightMs: 5 * MINUTE,
  });
});

test('foods are told apart by name, whatever the case or separator', () => {
  assert.deepEqual(foodsNotIn(parseFoods('Carrot, pear; Pear,,'), ['carrot']), ['Pear']);
});
