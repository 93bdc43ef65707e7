import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, it } from 'node:test';

import { DAY, HOUR } from '../../rules/time/index.js';
import { checkRenewals } from '../../server/billing/renewals.js';
import { BERLIN, startApiServer } from '../support/apiServer.js';
import { assertRefused, times } from './helpers.js';

const sales = new Map();
const purchaseVerifier = {
  verify: async (receipt) => {
    if (sales.get(receipt) instanceof Error) throw sales.get(receipt);
    return sales.get(receipt) ?? null;
  },
};

const api = await startApiServer({ purchaseVerifier, env: { LOG_LEVEL: 'silent' } });
after(() => api.close());

const sell = ({ purchaseId = randomUUID(), lasts = 30 * DAY } = {}) => {
  const sale = { receipt: randomUUID(), purchaseId, expiresAt: Date.now() + lasts };
  sales.set(sale.receipt, sale);
  return sale;
};

const redeem = (caller, { receipt }) => caller.post('/billing/receipts', { receipt });
const householdOf = async (caller) => (await caller.get('/account')).body.household;
const planOf = async (caller) => (await householdOf(caller)).plan;

const anHourLater = async () => {
  await api.database.query(`UPDATE purchases SET checked_at = now() - interval '1 hour'`);
  await checkRenewals({ database: api.database, purchaseVerifier }, api.app.log);
};

it("gives the whole household Plus until the store's date", async () => {
  const { owner, partner } = await api.createFamily();
  const before = await householdOf(owner);
  const sale = sell();

  const { body } = await redeem(partner, sale);

  assert.deepEqual([body.household.plan, body.household.planExpiresAt], ['plus', sale.expiresAt]);
  assert.ok((await householdOf(owner)).revision > before.revision);
  assert.deepEqual((await owner.get('/ask/quota')).body, { quota: null });
  assert.equal((await redeem(owner, sale)).status, 200);
});

it('refuses whatever the store does not confirm', async () => {
  const { owner } = await api.createFamily();
  sales.set('unanswered', new Error('The store is away'));

  assertRefused(await redeem(owner, { receipt: 'made up' }), 400, 'receiptInvalid');
  assertRefused(await redeem(owner, sell({ lasts: -HOUR })), 400, 'purchaseExpired');
  assertRefused(await redeem(owner, { receipt: 'unanswered' }), 503, 'storeUnavailable');
  assert.equal(await planOf(owner), 'free');
});

it('says that it cannot verify, and refuses, when it is handed no verifier', async (test) => {
  const bare = await startApiServer();
  test.after(() => bare.close());
  const { owner } = await bare.createFamily();

  assert.deepEqual((await owner.get('/billing')).body, { canVerify: false });
  assertRefused(await redeem(owner, sell()), 404, 'billingNotSetUp');
  assert.equal(await planOf(owner), 'free');
});

it('lets one household have a purchase when several present its receipts at once', async () => {
  const owners = (await Promise.all(times(3, api.createFamily))).map(({ owner }) => owner);
  const purchaseId = randomUUID();

  const replies = await Promise.all(owners.map((owner) => redeem(owner, sell({ purchaseId }))));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.deepEqual((await Promise.all(owners.map(planOf))).sort(), ['free', 'free', 'plus']);
});

it('lets a buyer take Plus to a new household, which ends it in the former one', async () => {
  const { owner, partner } = await api.createFamily();
  const sale = sell();
  await redeem(partner, sale);
  await partner.delete(`/households/members/${partner.id}`);
  await partner.post('/households', BERLIN);

  await redeem(partner, sale);

  assert.deepEqual([await planOf(owner), await planOf(partner)], ['free', 'plus']);
  assertRefused(await redeem(owner, sale), 409, 'receiptInUse');
});

it('follows a renewal and a refund, past a receipt that the store fails on', async () => {
  const owners = (await Promise.all(times(3, api.createFamily))).map(({ owner }) => owner);
  const [failing, renewed, refunded] = times(3, () => sell({ lasts: HOUR }));
  for (const [index, sale] of [failing, renewed, refunded].entries()) {
    await redeem(owners[index], sale);
  }
  sales.set(failing.receipt, new Error('The store is away'));
  renewed.expiresAt += 30 * DAY;
  sales.delete(refunded.receipt);

  await anHourLater();

  assert.deepEqual(await Promise.all(owners.map(planOf)), ['plus', 'plus', 'free']);
  assert.equal((await householdOf(owners[1])).planExpiresAt, renewed.expiresAt);
});

it('returns a household to the free limit when Plus expires', async () => {
  const { owner, householdId } = await api.createFamily();
  await redeem(owner, sell());

  await api.database.query('UPDATE households SET plan_expires_at = now() WHERE id = $1', [
    householdId,
  ]);

  assert.equal(await planOf(owner), 'free');
  assert.equal((await owner.get('/ask/quota')).body.quota.remaining, 5);
});
