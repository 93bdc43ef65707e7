import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { supersedes } from '../../../rules/records/index.js';
import { ALLOWED_CLOCK_SKEW } from '../../../rules/sync/limits.js';
import { DAY, HOUR } from '../../../rules/time/index.js';
import { mergeCases } from '../../support/mergeCases.js';
import { bottleRecord, edited, NOON } from '../../support/syncRecords.js';
import {
  answer,
  ask,
  BOTTLE,
  entriesIn,
  LAST_NOVEMBER,
  nextRequestOf,
  NOW,
  openStore,
  refusalOf,
  restart,
  storeHolding,
} from './stores.js';

const oldBottle = bottleRecord({ startAt: LAST_NOVEMBER });

describe('merging on the phone', () => {
  for (const { title, loser, winner } of mergeCases) {
    for (const [first, second] of [
      [loser, winner],
      [winner, loser],
    ]) {
      it(`${title}, with the ${first === winner ? 'winner' : 'loser'} first`, async () => {
        const store = await storeHolding([first]);
        await answer(store, { records: [second] });

        const kept = await (await restart(store)).read({ kind: winner.kind, withDeleted: true });
        assert.deepEqual(kept, [winner]);
      });
    }
  }
});

describe('editing', () => {
  it('tells readers before writing, and resolves only once the entry is in storage', async () => {
    const store = await storeHolding([]);
    const { writes } = store.storage;
    const writesBefore = writes.length;
    const writesWhenTold = new Promise((resolve) => store.subscribe(() => resolve(writes.length)));

    const saved = await store.save('careEvent', BOTTLE);

    assert.deepEqual(await entriesIn(await restart(store)), [saved]);
    assert.equal(await writesWhenTold, writesBefore);
  });

  it('keeps an edit queued that was made during a request', async () => {
    const store = await storeHolding([]);
    const sent = await store.save('careEvent', BOTTLE);
    const reply = ask(store);

    const corrected = await store.save('careEvent', { id: sent.id, amountMl: 120 });
    await reply({ records: [sent] });

    assert.deepEqual(nextRequestOf(store).changes, [corrected]);
  });

  it('saves none of several records if one is invalid', async () => {
    const store = await openStore();

    await assert.rejects(store.saveMany('careEvent', [BOTTLE, { ...BOTTLE, amountMl: 9000 }]), {
      name: 'InvalidRecordError',
    });
    assert.deepEqual(await entriesIn(store), []);
  });

  it('changes one field of an entry whose month has left memory', async () => {
    const store = await storeHolding([oldBottle]);

    const saved = await store.save('careEvent', { id: oldBottle.id, amountMl: 120 });

    assert.deepEqual([saved.startAt, saved.amountMl], [LAST_NOVEMBER, 120]);
  });

  it('deletes the latest version, so that undo brings back the partner’s correction', async () => {
    const store = await storeHolding([edited(oldBottle, { amountMl: 120 })]);

    assert.equal((await store.remove(oldBottle)).amountMl, 120);
  });

  it('lets a partner’s earlier deletion beat the same record filled in later', async () => {
    const store = await openStore();

    const [filledIn] = await store.backfill('careEvent', [BOTTLE]);

    assert.ok(supersedes(bottleRecord({ id: filledIn.id, deleted: true }), filledIn));
  });

  it('fills in a deleted record anew, with none of its old fields', async () => {
    const undone = bottleRecord({ deleted: true, note: 'From the first import' });
    const store = await storeHolding([undone]);

    const [filledIn] = await store.backfill('careEvent', [{ ...BOTTLE, id: undone.id }]);

    assert.ok(supersedes(filledIn, undone));
    assert.deepEqual([filledIn.deleted, filledIn.note], [false, undefined]);
    assert.deepEqual(await store.backfill('careEvent', []), []);
  });

  it('refuses an edit that it can no longer store', async () => {
    const store = await openStore();
    store.close();

    await assert.rejects(store.save('careEvent', BOTTLE), /closed/);
  });
});

describe('an entry that moves to another month', () => {
  const movedByPartner = edited(oldBottle, { startAt: NOON, moved: true });

  it('shows once, when the partner moved it out of a month that is not in memory', async () => {
    const store = await storeHolding([oldBottle]);

    await answer(store, { records: [movedByPartner] });

    assert.deepEqual(await entriesIn(await restart(store)), [movedByPartner]);
  });

  it('shows once, when this phone moved it out of a month that had left memory', async () => {
    const store = await storeHolding([oldBottle]);

    const moved = await store.save('careEvent', { ...oldBottle, startAt: NOON });

    assert.deepEqual(await entriesIn(store), [{ ...moved, moved: true }]);
  });

  it('does not hide a later edit that is still to be sent', async () => {
    const store = await storeHolding([oldBottle]);
    const reply = ask(store);

    const corrected = await store.save('careEvent', { ...oldBottle, amountMl: 120 });
    await reply({ records: [movedByPartner] });

    assert.deepEqual(await entriesIn(store), [corrected]);
  });
});

describe('a refused change', () => {
  const refuseEditOf = async (store, record) => {
    const change = await store.save('careEvent', { ...record, amountMl: 120 });
    await answer(store, { rejected: [refusalOf(change)] });
    return change;
  };

  it('stays on the phone across a restart, and is not sent again', async () => {
    const before = await storeHolding([oldBottle]);
    const record = await refuseEditOf(before, oldBottle);

    const store = await restart(before);

    assert.deepEqual(store.rejections(), [{ record, problem: refusalOf(record) }]);
    assert.deepEqual(nextRequestOf(store).changes, []);
  });

  it('beats the version it replaced once the clock is right, even from a fast phone', async () => {
    const fromFastPhone = bottleRecord({ updatedAt: NOW + HOUR });
    const yearAhead = await storeHolding([fromFastPhone], { now: () => NOW + 365 * DAY });
    const refused = await refuseEditOf(yearAhead, fromFastPhone);

    const [mended] = await (await restart(yearAhead)).restore(refused);

    assert.ok(supersedes(mended, fromFastPhone));
    assert.ok(mended.updatedAt < NOW + ALLOWED_CLOCK_SKEW);
  });

  it('gives way to the server’s version when it is discarded during a poll', async () => {
    const store = await storeHolding([oldBottle]);
    const refused = await refuseEditOf(store, oldBottle);
    const reply = ask(store);

    await store.discard(refused);
    await reply();

    assert.equal(nextRequestOf(await restart(store)).cursor, 0);
    await answer(store, { records: [oldBottle] });
    assert.deepEqual(await entriesIn(store), [oldBottle]);
  });

  it('cannot take its mended version with it, if it is discarded too late', async () => {
    const store = await storeHolding([oldBottle]);
    const refused = await refuseEditOf(store, oldBottle);
    const mended = await store.restore(refused);

    await store.discard(refused);

    assert.deepEqual(await entriesIn(store), mended);
  });
});

describe('a new epoch', () => {
  it('queues what the server has lost, in old months too, and nothing else', async () => {
    const kept = bottleRecord();
    const store = await storeHolding([oldBottle, kept]);

    await answer(store, { epoch: 'second', cursor: 1, records: [kept] });

    assert.deepEqual(nextRequestOf(await restart(store)).changes, [oldBottle]);
  });

  it('is assumed by a phone that has lost its position', async () => {
    const before = await storeHolding([oldBottle]);
    before.storage.items.set(before.storage.keyEndingIn('/position'), '{"epo');
    const store = await restart(before);

    await answer(store, { epoch: 'second' });

    assert.deepEqual(nextRequestOf(store).changes, [oldBottle]);
  });
});
