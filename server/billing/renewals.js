import { MINUTE } from '../../rules/time/index.js';
import { lockHousehold } from '../households/queries.js';
import { repeat } from '../jobs/repeat.js';
import { settlePlan } from './purchases.js';

// Stores renew up to a day early, and keep retrying a failed payment for weeks.
const claimDuePurchases = (database) =>
  database.rows(
    `UPDATE purchases SET checked_at = now() WHERE id IN (
       SELECT id FROM purchases
       WHERE expires_at BETWEEN now() - interval '60 days' AND now() + interval '1 day'
         AND checked_at <= now() - greatest(interval '1 hour', (now() - expires_at) / 4)
       ORDER BY checked_at LIMIT 50 FOR UPDATE SKIP LOCKED
     ) RETURNING id, receipt, household_id AS "householdId"`,
  );

const checkPurchase = async ({ database, purchaseVerifier }, { id, receipt, householdId }) => {
  const purchase = await purchaseVerifier.verify(receipt);

  await database.transaction(async (transaction) => {
    await lockHousehold(transaction, householdId);
    await transaction.query(
      `UPDATE purchases SET expires_at = coalesce($3, least(expires_at, now()))
       WHERE id = $1 AND household_id = $2`,
      [id, householdId, purchase && new Date(purchase.expiresAt)],
    );
    await settlePlan(transaction, householdId);
  });
};

/** Asks the store about subscriptions near their end, so that a renewal needs nothing of a parent. */
export const checkRenewals = async (services, log) => {
  for (const purchase of await claimDuePurchases(services.database)) {
    await checkPurchase(services, purchase).catch((error) =>
      log.warn({ err: error }, 'A subscription could not be checked'),
    );
  }
};

export const renewalJob = async (app, services) => {
  if (!services.purchaseVerifier) return;

  repeat(app, { name: 'renewals', interval: MINUTE }, () => checkRenewals(services, app.log));
};
