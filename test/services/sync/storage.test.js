import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { range } from 'd3-array';

import { wipeUser } from '../../../src/services/store/storageKeys.js';
import { bottleRecord, childRecord } from '../../support/syncRecords.js';
import {
  answer,
  BOTTLE,
  entriesIn,
  LAST_NOVEMBER,
  nextRequestOf,
  OWNER,
  refusalOf,
  restart,
  storeHolding,
} from './stores.js';

const oldBottle = bottleRecord({ startAt: LAST_NOVEMBER });

/** Runs `action` once for each write that it could be killed at, and gives the stores left behind. */
const afterEveryKill = async (store, action) => {
  const survivors = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const doomed = await restart(store);
    doomed.storage.killAfter(writeCount);
    await Promise.allSettled([action(doomed)]);
    await doomed.flush();
    survivors.push(await restart(doomed));
    if (doomed.storage.writes.length < writeCount) return survivors;
  }
};

const restartDamaged = ({ storage }, keyEnding, text) => {
  storage.items.set(storage.keyEndingIn(keyEnding), text);
  return restart({ storage });
};

describe('killed between any two writes', () => {
  it('has a refused entry either as it was or mended, when its date was being changed', async () => {
    const store = await storeHolding([]);
    const refused = await store.save('careEvent', BOTTLE);
    await answer(store, { rejected: [refusalOf(refused)] });

    const survivors = await afterEveryKill(store, (doomed) =>
      doomed.save('careEvent', { id: refused.id, startAt: LAST_NOVEMBER }),
    );

    for (const survivor of survivors) {
      assert.equal((await entriesIn(survivor)).length, 1);
      assert.equal(survivor.rejectedCount() + survivor.pendingCount(), 1);
    }
    assert.equal(survivors.at(-1).pendingCount(), 1);
  });

  it('never has a cursor that is ahead of its records', async () => {
    const records = [oldBottle, bottleRecord()];
    const survivors = [
      ...(await afterEveryKill(await storeHolding([]), (store) => answer(store, { records }))),
      ...(await afterEveryKill(await storeHolding(records), ({ storage }) =>
        wipeUser(storage, OWNER.userId),
      )),
    ];

    for (const survivor of survivors) {
      assert.ok(nextRequestOf(survivor).cursor <= (await entriesIn(survivor)).length);
    }
  });
});

describe('full storage', () => {
  it('says so, holds on to an entry of an old month, and stores it once there is room', async () => {
    const store = await storeHolding([]);
    store.storage.setFull(true);

    const saved = await store.save('careEvent', { ...BOTTLE, startAt: LAST_NOVEMBER });
    await answer(store, { records: [saved] });
    assert.equal(store.health.get().writeFailed, true);

    store.storage.setFull(false);
    await store.flush();
    assert.equal(store.health.get().writeFailed, false);
    assert.deepEqual(await entriesIn(await restart(store)), [saved]);
  });
});

describe('damaged storage', () => {
  const DAMAGE = ['{"records":[{"id', '', 'null', '{}', '"text"', '{"cursor":"x","records":[7]}'];

  for (const text of DAMAGE) {
    it(`fetches a month again that reads as '${text}'`, async () => {
      const store = await restartDamaged(await storeHolding([oldBottle]), '2025-11', text);

      assert.deepEqual(await entriesIn(store), []);
      assert.equal(store.health.get().wasDamaged, true);
      await store.flush();
      assert.equal(nextRequestOf(await restart(store)).cursor, 0);
    });

    for (const part of ['outbox', 'position']) {
      it(`loses nothing and stays usable offline, when the ${part} reads as '${text}'`, async () => {
        const before = await storeHolding([childRecord()]);
        const unsent = await before.save('careEvent', { ...BOTTLE, startAt: LAST_NOVEMBER });
        await before.flush();

        const store = await restartDamaged(before, part, text);

        assert.deepEqual(nextRequestOf(store).changes, [unsent]);
        assert.ok(Number.isInteger(nextRequestOf(store).cursor));
        assert.equal(store.hasCaughtUp(), true);
      });
    }
  }

  it('calls for a sync at once', async (t) => {
    const store = await restartDamaged(await storeHolding([oldBottle]), '2025-11', '{');
    const wake = t.mock.fn();
    store.subscribeToQueue(wake);

    await entriesIn(store);

    assert.equal(wake.mock.callCount(), 1);
  });

  it('is not held up by a queued id that has no record', async () => {
    const shard = { records: [oldBottle], pending: ['gone', oldBottle.id], rejected: [] };
    const before = await storeHolding([oldBottle]);
    const store = await restartDamaged(before, '2025-11', JSON.stringify(shard));

    await entriesIn(store);

    assert.deepEqual(nextRequestOf(store).changes, [oldBottle]);
  });

  it('does not take a failed read for damage', async (t) => {
    const store = await storeHolding([oldBottle]);
    t.mock.method(store.storage, 'getItem', () => Promise.reject(new Error('busy')), { times: 1 });

    await assert.rejects(entriesIn(store), /busy/);

    assert.deepEqual(await entriesIn(store), [oldBottle]);
  });
});

describe('a month of more than the 2 MB that Android can read', () => {
  const note = `€${'🍼'.repeat(499)}`;
  const many = range(1500).map((index) => bottleRecord({ id: `bottle-${1000 + index}`, note }));

  it('comes back whole, wherever the app is killed while adding to it', async () => {
    const survivors = await afterEveryKill(await storeHolding(many), (store) =>
      store.save('careEvent', { ...BOTTLE, id: 'newest' }),
    );

    for (const survivor of survivors) {
      assert.deepEqual((await entriesIn(survivor)).slice(0, many.length), many);
    }
    assert.equal(survivors.at(-1).pendingCount(), 1);
  });

  it('leaves no earlier copy behind', async () => {
    const store = await storeHolding(many);
    const keyCount = store.storage.items.size;

    await store.save('careEvent', BOTTLE);
    await store.flush();

    assert.equal(store.storage.items.size, keyCount);
  });
});
