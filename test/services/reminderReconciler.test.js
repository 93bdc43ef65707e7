import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'd3-array';

import { HOUR } from '../../rules/time/index.js';
import { createReconciler } from '../../src/services/reminders/reconciler.js';

const inHours = (hours, text = 'Vitamin D') => ({
  id: `in-${hours}`,
  date: new Date(hours * HOUR),
  text,
});

const createPhone = () => {
  const phone = { now: 0, held: new Map(), calls: [], errors: [], refusedId: null };

  const notifications = {
    scheduled: async () => {
      phone.calls.push('list');
      return [...phone.held.values()];
    },
    schedule: async (id, date, text) => {
      phone.calls.push(`schedule ${id}`);
      phone.onSchedule?.();
      if (id === phone.refusedId) throw new Error('Refused');
      phone.held.set(id, { id, date, text });
    },
    cancel: async (id) => {
      phone.calls.push(`cancel ${id}`);
      phone.held.delete(id);
    },
  };

  const onError = (error) => phone.errors.push(error);
  phone.startApp = () => createReconciler({ notifications, onError, now: () => phone.now });
  phone.heldIds = () => [...phone.held.keys()];
  phone.takeCalls = () => phone.calls.splice(0);
  return phone;
};

test('the next 60 are scheduled, and later ones follow as time passes', async () => {
  const phone = createPhone();
  const reconcile = phone.startApp();
  const wanted = range(1, 100).map((hours) => inHours(hours));
  const ids = wanted.map(({ id }) => id);

  await reconcile(wanted);
  assert.deepEqual(phone.heldIds(), ids.slice(0, 60));

  phone.now = 1.5 * HOUR;
  phone.held.delete('in-1');
  await reconcile(wanted);
  assert.deepEqual(phone.heldIds(), ids.slice(1, 61));
});

test('the phone is not touched when nothing changed, and only read after a restart', async () => {
  const phone = createPhone();
  const reconcile = phone.startApp();
  await reconcile([inHours(1), inHours(2)]);
  phone.takeCalls();

  await reconcile([inHours(1), inHours(2)]);
  assert.deepEqual(phone.takeCalls(), []);

  await phone.startApp()([inHours(1), inHours(2)]);
  assert.deepEqual(phone.takeCalls(), ['list']);
});

test('only what differs is cancelled or scheduled', async () => {
  const phone = createPhone();
  const reconcile = phone.startApp();
  await reconcile([inHours(1), inHours(2), inHours(3)]);
  phone.takeCalls();

  await reconcile([inHours(2), inHours(3, 'Renamed')]);
  assert.deepEqual(phone.takeCalls(), ['list', 'cancel in-1', 'cancel in-3', 'schedule in-3']);
});

test('a reminder that the phone has yet to deliver is left to arrive while it is wanted', async () => {
  const phone = createPhone();
  await phone.startApp()([inHours(1)]);
  phone.now = 1.1 * HOUR;

  const reconcile = phone.startApp();
  await reconcile([inHours(1)]);
  assert.deepEqual(phone.heldIds(), ['in-1']);

  await reconcile([]);
  assert.deepEqual(phone.heldIds(), []);
});

test('a reminder whose time has passed is never scheduled', async () => {
  const phone = createPhone();
  phone.now = 1.1 * HOUR;
  await phone.startApp()([inHours(1), inHours(2)]);
  assert.deepEqual(phone.heldIds(), ['in-2']);
});

test('cancelling while reminders are being scheduled leaves none', async () => {
  const phone = createPhone();
  const reconcile = phone.startApp();
  const cancelled = new Promise((resolve) => {
    phone.onSchedule = () => resolve(reconcile([]));
  });

  reconcile([inHours(1), inHours(2), inHours(3)]);
  await cancelled;
  assert.deepEqual(phone.heldIds(), []);
});

test('one failure is reported, spares the rest, and is tried again', async () => {
  const phone = createPhone();
  const reconcile = phone.startApp();
  phone.refusedId = 'in-1';

  await reconcile([inHours(1), inHours(2)]);
  assert.deepEqual(phone.heldIds(), ['in-2']);
  assert.equal(phone.errors.length, 1);

  phone.refusedId = null;
  await reconcile([inHours(1), inHours(2)]);
  assert.deepEqual(phone.heldIds(), ['in-2', 'in-1']);
});
