import assert from 'node:assert/strict';
import { after, afterEach, describe, it } from 'node:test';
import { setImmediate, setTimeout as pause } from 'node:timers/promises';

import { POLL_INTERVAL } from '../../../rules/sync/limits.js';
import { MINUTE, SECOND } from '../../../rules/time/index.js';
import { ApiError, createApiClient } from '../../../src/services/api/apiClient.js';
import { createSyncEngine } from '../../../src/services/sync/syncEngine.js';
import { startMemorySyncServer } from '../../standIns/memorySyncServer.js';
import { bottleRecord } from '../../support/syncRecords.js';
import { BOTTLE, openStore, storeHolding } from './stores.js';

describe('against the in-memory server', { timeout: MINUTE }, async () => {
  const server = await startMemorySyncServer();
  afterEach(() => server.setFault(null));
  after(server.close);

  const connect = async (t) => {
    const { owner, partner } = await server.createFamily();
    const store = await openStore();
    const client = createApiClient({ apiUrl: server.url, getToken: () => owner.token });
    const send = t.mock.fn((request, options) => client.post('/sync', request, options));
    const engine = createSyncEngine({ store, send });
    t.after(engine.stop);

    const until = async (holds) => {
      while (!holds()) await pause(5, null, { signal: t.signal });
    };
    return { store, client, engine, send, partner, until };
  };

  for (const fault of ['timeout', 'serverError', 'lostReply']) {
    it(`keeps an entry through a ${fault}, says so, and then uploads it once`, async (t) => {
      const { store, client, engine, partner, until } = await connect(t);
      client.defaults.timeout = SECOND / 2;
      server.setFault(fault);
      const bottle = await store.save('careEvent', BOTTLE);

      engine.start();
      await until(() => engine.state.get().isFailing);
      assert.equal(store.uploadStateOf(bottle), 'pending');

      server.setFault(null);
      await until(() => !engine.state.get().isFailing);
      assert.equal(store.uploadStateOf(bottle), 'synced');
      assert.deepEqual((await partner.sync()).body.records, [bottle]);
    });
  }

  it('cuts a held poll short for a new entry, without counting that as a failure', async (t) => {
    const { store, engine, send, until } = await connect(t);
    const heldPoll = () => send.mock.calls.find((call) => call.arguments[0].wait);
    engine.start();
    await until(heldPoll);
    const onState = t.mock.fn();
    engine.state.subscribe(onState);

    await store.save('careEvent', BOTTLE);
    await until(() => store.pendingCount() === 0);

    await assert.rejects(heldPoll().result);
    assert.equal(onState.mock.callCount(), 0);
  });

  it('writes nothing and tells no subscriber on an idle poll', async (t) => {
    const { store, engine, partner } = await connect(t);
    await partner.sync({ changes: [bottleRecord()] });
    await store.save('careEvent', BOTTLE);
    await engine.exchange();
    const { reads, writes } = store.storage;
    const usesBefore = [reads.length, writes.length];
    const subscriber = t.mock.fn();
    [store, store.health, engine.state].forEach(({ subscribe }) => subscribe(subscriber));

    assert.equal((await engine.exchange()).isIdle, true);

    assert.deepEqual([reads.length, writes.length], usesBefore);
    assert.equal(subscriber.mock.callCount(), 0);
  });
});

describe('pacing', () => {
  /** The second of each request in the engine's first minute. */
  const requestTimes = async (t, reply) => {
    const store = await storeHolding([]);
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 0 });
    const times = [];
    const send = async (request) => {
      times.push(Date.now() / SECOND);
      return reply(request);
    };
    const engine = createSyncEngine({ store, send });

    engine.start();
    while (Date.now() < MINUTE) {
      await setImmediate();
      t.mock.timers.tick(SECOND);
    }
    await engine.stop();
    return times;
  };

  it('tries again ever more slowly, down to the poll interval', async (t) => {
    const times = await requestTimes(t, () => '<html>Sign in to the hospital’s Wi-Fi</html>');

    assert.deepEqual(times, [0, 1, 3, 7, 15, 25, 35, 45, 55]);
  });

  it('waits as long as a throttling server asks', async (t) => {
    const throttled = new ApiError({ code: 'rateLimited', status: 429, retryAfter: 45 * SECOND });

    assert.deepEqual(await requestTimes(t, () => Promise.reject(throttled)), [0, 45]);
  });

  it('keeps to the poll interval when the server holds no poll open', async (t) => {
    const times = await requestTimes(t, (request) => ({ ...request, records: [], rejected: [] }));

    assert.equal(times.length, 1 + MINUTE / POLL_INTERVAL);
  });
});
