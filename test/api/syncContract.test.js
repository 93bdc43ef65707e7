import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { MOST_CHANGES_PER_SYNC, RECORDS_PER_PAGE } from '../../rules/sync/limits.js';
import { DAY, HOUR } from '../../rules/time/index.js';
import { startMemorySyncServer } from '../standIns/memorySyncServer.js';
import { createCaller } from '../support/apiCaller.js';
import { startApiServer } from '../support/apiServer.js';
import { mergeCases } from '../support/mergeCases.js';
import { bottleRecord, moodRecord } from '../support/syncRecords.js';
import {
  assertRefused,
  idsOf,
  isStillOpen,
  pullEverything,
  startWaiting,
  times,
} from './helpers.js';

const [realServer, standIn] = await Promise.all([startApiServer(), startMemorySyncServer()]);
after(() => Promise.all([realServer.close(), standIn.close()]));

const keepsTheContract = (server) => () => {
  for (const { title, loser, winner } of mergeCases) {
    it(`${title}, in either order`, async () => {
      const { owner, partner } = await server.createFamily();
      const reversed = (record) => ({ ...record, id: 'reversed' });

      await owner.sync({ changes: [loser, reversed(winner)] });
      const { body } = await partner.sync({ changes: [winner, reversed(loser)] });

      assert.deepEqual(body.rejected, []);
      assert.deepEqual(await pullEverything(owner), [reversed(winner), winner]);
    });
  }

  it('gives a record to its author and the partner, and to no other household', async () => {
    const [{ owner, partner }, others] = await Promise.all(times(2, server.createFamily));
    const bottle = bottleRecord({ note: 'Süß 🍼 "\\u0000"' });

    assert.deepEqual((await owner.sync({ changes: [bottle] })).body.records, [bottle]);
    assert.deepEqual(await pullEverything(partner), [bottle]);
    assert.deepEqual(await pullEverything(others.owner), []);
  });

  it('returns nothing when idle, and stores nothing twice when a request is repeated', async () => {
    const { owner } = await server.createFamily();
    const changes = [bottleRecord()];
    const { body } = await owner.sync({ changes });

    assert.deepEqual((await owner.sync(body)).body, { ...body, records: [] });
    assert.deepEqual((await owner.sync({ ...body, changes })).body, { ...body, records: [] });
  });

  it('answers a losing change with the winner, even one behind the cursor', async () => {
    const { owner } = await server.createFamily();
    const [{ loser, winner }] = mergeCases;
    const { body } = await owner.sync({ changes: [winner] });

    assert.deepEqual((await owner.sync({ ...body, changes: [loser] })).body.records, [winner]);
  });

  it('keeps the latest of several versions in one request', async () => {
    const { owner } = await server.createFamily();
    const [{ loser, winner }] = mergeCases;

    assert.deepEqual((await owner.sync({ changes: [loser, winner, loser] })).body.records, [
      winner,
    ]);
  });

  it('rejects each bad record alone, and allows a day of clock skew', async () => {
    const { owner } = await server.createFamily();
    const [soon, tooLate] = [Date.now() + 23 * HOUR, Date.now() + DAY + HOUR];
    const sound = bottleRecord({ startAt: soon, updatedAt: soon });

    const { body } = await owner.sync({
      changes: [
        bottleRecord({ id: 'huge', amountMl: 401 }),
        bottleRecord({ id: 'nul', note: 'a\0b' }),
        sound,
        bottleRecord({ id: 'starts-later', startAt: tooLate }),
        bottleRecord({ id: 'stamped-later', updatedAt: tooLate }),
        bottleRecord({ id: 'strange', kind: 'horoscope' }),
      ],
    });

    assert.deepEqual(body.records, [sound]);
    assert.deepEqual(
      body.rejected.map(({ id, field, message }) => [id, field, message]),
      [
        ['huge', 'amountMl', 'validation.bottleRange'],
        ['nul', 'note', 'validation.unreadableText'],
        ['starts-later', 'startAt', 'validation.future'],
        ['stamped-later', 'updatedAt', 'validation.future'],
        ['strange', 'kind', 'validation.unknownKind'],
      ],
    );
  });

  it('gives a new phone a long history in pages', async () => {
    const { owner, partner } = await server.createFamily();
    const history = times(RECORDS_PER_PAGE + 7, () => bottleRecord());
    for (let start = 0; start < history.length; start += MOST_CHANGES_PER_SYNC) {
      await owner.sync({ changes: history.slice(start, start + MOST_CHANGES_PER_SYNC) });
    }

    const first = (await partner.sync()).body;
    const second = (await partner.sync(first)).body;

    assert.deepEqual([first.more, first.remaining, second.more], [true, 7, false]);
    assert.deepEqual(idsOf([...first.records, ...second.records]), idsOf(history));
  });

  it('takes the changes of a phone from an older epoch, and starts it from the beginning', async () => {
    const { owner } = await server.createFamily();
    const [earlier, later] = [bottleRecord(), bottleRecord()];
    const before = (await owner.sync({ changes: [earlier] })).body;

    const epoch = await server.startNewEpoch();
    const { body } = await owner.sync({ ...before, changes: [later] });

    assert.notEqual(epoch, before.epoch);
    assert.deepEqual([body.epoch, body.records], [epoch, [earlier, later]]);
  });

  it('keeps a private record from the partner', async () => {
    const { owner, partner } = await server.createFamily();
    const mood = moodRecord();

    assert.deepEqual((await owner.sync({ changes: [mood] })).body.records, [mood]);
    assert.deepEqual(await pullEverything(partner), []);
  });

  it('holds a waiting poll until the partner logs something', async () => {
    const { owner, partner } = await server.createFamily();
    const bottle = bottleRecord();
    const { reply } = await startWaiting(partner);

    await owner.sync({ changes: [bottle], wait: true });

    assert.deepEqual((await reply).body.records, [bottle]);
  });

  it('refuses an unknown token, and changes meant for another household', async () => {
    const [{ owner }, { householdId }] = await Promise.all(times(2, server.createFamily));

    assertRefused(await createCaller(server.url, 'unknown').sync(), 401, 'unauthorised');
    assertRefused(await owner.sync({ householdId, changes: [bottleRecord()] }), 403, 'notAMember');
    assert.deepEqual(await pullEverything(owner), []);
  });
};

describe('/sync on the real server', keepsTheContract(realServer));
describe('/sync on the in-memory stand-in', keepsTheContract(standIn));

it('the stand-in can answer 500, time out or lose its reply', async () => {
  const { owner } = await standIn.createFamily();
  const bottle = bottleRecord();

  standIn.setFault('serverError');
  assertRefused(await owner.sync({ changes: [bottleRecord()] }), 500, 'serverError');

  standIn.setFault('timeout');
  assert.ok(await isStillOpen(owner.sync()));

  standIn.setFault('lostReply');
  await assert.rejects(owner.sync({ changes: [bottle] }));

  standIn.setFault(null);
  assert.deepEqual(await pullEverything(owner), [bottle]);
});
