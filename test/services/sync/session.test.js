import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { range } from 'd3-array';

import { pullEverything } from '../../api/helpers.js';
import { BERLIN, startApiServer } from '../../support/apiServer.js';
import { createPhone, newFamily, newLogin, signedInPhone } from './phones.js';
import { BOTTLE, entriesIn } from './stores.js';

const MOOD = { date: '2026-03-02', score: 2, note: 'A hard day' };

const api = await startApiServer();
after(api.close);

const keysWith = ({ storage }, id) => [...storage.items.keys()].filter((key) => key.includes(id));

describe('an expired session', () => {
  it('keeps the queue for that user alone', async () => {
    const { owner, partner } = await newFamily(api);
    const phone = await signedInPhone(api, await newLogin(api, owner));
    const bottle = await phone.store.save('careEvent', BOTTLE);

    await phone.expire();
    assert.deepEqual(phone.state, { account: null, workspace: null, wasExpired: true });

    await phone.signIn(await newLogin(api, partner));
    await phone.syncFully();
    await phone.account.signOut();
    assert.deepEqual(await pullEverything(partner), []);

    await phone.signIn(owner);
    await phone.syncFully();
    assert.deepEqual(await pullEverything(partner), [bottle]);
  });

  it('keeps an entry that a full phone could not store', async () => {
    const { owner } = await newFamily(api);
    const phone = await signedInPhone(api, await newLogin(api, owner));
    phone.storage.setFull(true);
    const bottle = await phone.store.save('careEvent', BOTTLE);

    await phone.expire();
    phone.storage.setFull(false);
    await phone.signIn(owner);
    await phone.syncFully();

    assert.deepEqual(await pullEverything(owner), [bottle]);
  });

  it('never opens its records to the next user, even if it was only half ended', async () => {
    const { owner, partner } = await newFamily(api);
    const phone = await signedInPhone(api, owner);
    phone.storage.killAfter(1);
    await phone.expire();
    await phone.restart();

    phone.storage.setFull(true);
    await Promise.allSettled([phone.signIn(partner)]);
    await phone.restart({ isOffline: true });

    assert.notEqual(phone.state.account?.user.id, owner.id);
  });
});

describe('full storage', () => {
  it('lets a user sign in, and finds later entries again when starting offline', async () => {
    const { owner } = await newFamily(api);
    const phone = await createPhone(api);
    phone.storage.setFull(true);
    await phone.signIn(owner);
    await phone.syncFully();
    assert.equal(phone.store.health.get().writeFailed, true);

    phone.storage.setFull(false);
    const bottle = await phone.store.save('careEvent', BOTTLE);
    await phone.restart({ isOffline: true });

    assert.deepEqual(await entriesIn(phone.store), [bottle]);
  });

  it('does not cost the entries of a household that was made while it was full', async () => {
    const phone = await createPhone(api);
    await phone.signIn(await newLogin(api));
    phone.storage.setFull(true);
    await Promise.allSettled([phone.account.createHousehold(BERLIN)]);

    phone.storage.setFull(false);
    const bottle = await phone.store.save('careEvent', BOTTLE);
    await phone.restart();
    await phone.session.refresh();

    assert.deepEqual(await entriesIn(phone.store), [bottle]);
  });
});

describe('a late reply', () => {
  it('from before a household was made does not wipe it', async () => {
    const phone = await createPhone(api);
    await phone.signIn(await newLogin(api));
    const withoutHousehold = await phone.holdReplyTo(phone.session.refresh);
    await phone.account.createHousehold(BERLIN);
    const bottle = await phone.store.save('careEvent', BOTTLE);

    await withoutHousehold.deliver();
    await phone.session.refresh();

    assert.deepEqual(await entriesIn(phone.store), [bottle]);
  });

  it('to the last user neither brings them back nor signs the next one out', async () => {
    const { owner, partner } = await newFamily(api);
    const phone = await signedInPhone(api, owner);
    const renamed = await phone.holdReplyTo(() => phone.account.rename('Anna'));
    await owner.delete('/auth/session');
    const unauthorised = await phone.holdReplyTo(phone.exchange);
    await phone.account.signOut();
    await phone.signIn(partner);

    await renamed.deliver();
    await unauthorised.deliver();
    await setImmediate();

    assert.equal(phone.state.account.user.id, partner.id);
  });

  it('stores nothing after signing out', async () => {
    const { owner } = await newFamily(api);
    const phone = await signedInPhone(api, owner);
    await phone.store.save('moodEntry', MOOD);
    const uploaded = await phone.holdReplyTo(phone.exchange);

    await phone.account.signOut();
    await uploaded.deliver();

    assert.deepEqual([...phone.storage.items], []);
  });
});

describe('wiping', () => {
  it('removes a household on removal, and takes unsent private records to the next', async () => {
    const { owner, partner, householdId } = await newFamily(api);
    const phone = await signedInPhone(api, partner);
    await phone.store.save('careEvent', BOTTLE);
    const mood = await phone.store.save('moodEntry', MOOD);

    await owner.delete(`/households/members/${partner.id}`);
    const hasLeft = new Promise((resolve) => phone.session.state.subscribe(resolve));
    await assert.rejects(phone.exchange(), { code: 'notAMember' });
    await hasLeft;
    assert.deepEqual(keysWith(phone, householdId), []);

    await phone.account.createHousehold(BERLIN);
    await phone.syncFully();
    assert.deepEqual(await pullEverything(partner), [mood]);
  });

  it('leaves no record on a phone that starts signed out, wherever it was killed', async () => {
    const { owner } = await newFamily(api);
    const outcomes = new Set();

    for (const writeCount of range(8)) {
      const phone = await signedInPhone(api, await newLogin(api, owner));
      await phone.store.save('moodEntry', MOOD);
      phone.storage.killAfter(writeCount);
      await Promise.allSettled([phone.account.signOut()]);
      await phone.restart({ isOffline: true });

      outcomes.add(phone.state.account ? 'signed in' : `${keysWith(phone, owner.id).length} keys`);
    }

    assert.deepEqual([...outcomes], ['signed in', '0 keys']);
  });
});
