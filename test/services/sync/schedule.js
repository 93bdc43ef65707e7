// What can happen to a household's three phones, one step at a time.
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { supersedes } from '../../../rules/records/index.js';
import { DAY, HOUR, SECOND } from '../../../rules/time/index.js';
import { NOON } from '../../support/syncRecords.js';
import { createPhone, newFamily, newLogin } from './phones.js';
import { BOTTLE, nextRequestOf } from './stores.js';

export const KINDS = ['careEvent', 'moodEntry'];

// Two months that are always in memory, and two that come and go.
const TIMES = [0, 10, 50, 100].map((days) => NOON - days * DAY);
const CHILDREN = ['child-1', 'child-2'];
const WRONG_CLOCK = Date.parse('2099-01-01');

const pick = (items, choice) => items[choice % items.length];

const openFamily = async (api) => {
  const { owner, partner, householdId } = await newFamily(api);
  const family = { api, householdId, time: NOON, saved: [], phones: [] };
  let idCount = 0;

  const users = [owner, partner, owner];
  for (const [index, user] of users.entries()) {
    const phone = await createPhone(api, {
      createId: () => `${(idCount += 1)}`,
      now: () => (phone.hasWrongClock ? WRONG_CLOCK : family.time + (index - 1) * HOUR),
    });
    Object.assign(phone, { user, heldReplies: [], lateRequests: [] });
    await phone.signIn(await newLogin(api, user));
    family.phones.push(phone);
  }
  return family;
};

/** A version counts as saved unless the phone shows that it could not be written. */
const noteIfSaved = (family, { store, user }, record) => {
  if (!store.health.get().writeFailed) family.saved.push({ record, user });
};

const add = async (family, phone, choice) => {
  const fields = { ...BOTTLE, startAt: pick(TIMES, choice) };
  noteIfSaved(family, phone, await phone.store.save('careEvent', fields));
};

const editing = (edit) => async (family, phone, choice) => {
  const { store } = phone;
  const entries = await store.read({ kind: 'careEvent', withDeleted: true });
  const seen = pick(
    entries.filter(({ updatedAt }) => updatedAt < WRONG_CLOCK),
    choice,
  );
  if (!seen) return;

  // This lets an old month leave memory again.
  await store.flush();
  const record = await edit(store, seen, choice);
  assert.ok(supersedes(record, seen), 'an edit beats the version that the parent saw');
  noteIfSaved(family, phone, record);
};

const relaunch = async (family, phone) => {
  phone.heldReplies = [];
  await phone.restart();
  await phone.session.refresh();
  await setImmediate();
  if (!phone.state.account) await phone.signIn(await newLogin(family.api, phone.user));
};

const mend = async (family, phone) => {
  for (const { record } of phone.store.rejections()) {
    noteIfSaved(family, phone, ...(await phone.store.restore(record)));
  }
};

const holdersOf = ({ householdId, phones }) => [householdId, ...phones.map(({ user }) => user.id)];

export const ACTIONS = {
  add,
  correct: editing((store, { id }, choice) =>
    store.save('careEvent', { id, amountMl: choice + 1 }),
  ),
  moveToMonth: editing((store, seen, choice) =>
    store.save('careEvent', { ...seen, startAt: pick(TIMES, choice) }),
  ),
  moveToChild: editing((store, { id }, choice) =>
    store.save('careEvent', { id, childId: pick(CHILDREN, choice) }),
  ),
  remove: editing((store, seen) => store.remove(seen)),

  notePrivately: async (family, phone, choice) => {
    const mood = { id: 'today', date: '2026-03-02', score: 3, note: `${phone.user.id} ${choice}` };
    noteIfSaved(family, phone, await phone.store.save('moodEntry', mood));
  },

  addWithWrongClock: async (family, phone) => {
    phone.hasWrongClock = true;
    const record = await phone.store.save('careEvent', BOTTLE);
    phone.hasWrongClock = false;
    // Mending gives it an earlier stamp, so any version of it will do.
    noteIfSaved(family, phone, { ...record, updatedAt: 0 });
  },
  mend,

  sync: (family, phone) => phone.exchange(),
  loseReply: async (family, phone) => (await phone.holdReplyTo(phone.exchange)).lose(),
  holdReply: async (family, phone) =>
    phone.heldReplies.push(await phone.holdReplyTo(phone.exchange)),
  deliverLateReply: (family, { heldReplies }, choice) =>
    heldReplies.splice(choice % heldReplies.length, 1)[0]?.deliver(),

  editDuringRequest: async (family, phone, choice) => {
    await ACTIONS.correct(family, phone, choice);
    const reply = await phone.holdReplyTo(phone.exchange);
    await ACTIONS[pick(['correct', 'moveToMonth', 'remove'], choice)](family, phone, choice);
    await reply.deliver();
  },

  repeatReply: async (family, { store, session }) => {
    const { request, applyReply } = store.prepareSync();
    const reply = await session.client.post('/sync', request);
    await applyReply(reply);
    await applyReply(reply);
  },

  delayRequest: (family, phone) => phone.lateRequests.push(nextRequestOf(phone.store)),
  deliverLateRequest: (family, { user, lateRequests }, choice) =>
    user.sync(pick(lateRequests, choice)),

  expireSession: async ({ api }, phone) => {
    await phone.expire();
    await Promise.allSettled([phone.signIn(await newLogin(api, phone.user))]);
  },

  fillOrFreeStorage: (family, phone, choice) => phone.storage.setFull(choice % 3 === 0),

  /** Worse than any backup: the latest changes are gone, with their earlier versions. */
  restoreServer: async (family, phone, choice) => {
    await family.api.database.query(
      `WITH household AS (
         UPDATE households SET sync_cursor = greatest(sync_cursor - $2, 0)
         WHERE id = ANY ($1) RETURNING sync_cursor
       )
       DELETE FROM records USING household WHERE holder_id = ANY ($1) AND seq > sync_cursor`,
      [holdersOf(family), choice % 8],
    );
    await family.api.startNewEpoch();
  },
};

/** Plays the steps, then lets every phone sync in peace, and starts each anew from its storage. */
export const playSchedule = async (api, steps) => {
  const family = await openFamily(api);

  for (const { action, phoneNo, choice, killAfter } of steps) {
    const phone = family.phones[phoneNo];
    if (killAfter !== null) phone.storage.killAfter(killAfter);
    await ACTIONS[action](family, phone, choice);
    await phone.state.workspace?.store.flush();
    if (killAfter !== null) await relaunch(family, phone);
    family.time += SECOND;
  }

  for (const phone of family.phones) {
    phone.storage.setFull(false);
    for (const reply of phone.heldReplies) await reply.deliver();
    await phone.syncFully();
    await mend(family, phone);
    await phone.syncFully();
  }
  for (const phone of family.phones) {
    await phone.syncFully();
    await phone.restart({ isOffline: true });
  }
  return family;
};
