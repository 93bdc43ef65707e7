import { changeHousehold } from '../households/asMember.js';
import { lockHousehold, raiseRevision } from '../households/queries.js';
import { ApiError } from '../http/errors.js';

/**
 * Asks the app store about a receipt. It is handed to `buildServer`.
 *
 * @typedef {object} PurchaseVerifier
 * @property {(receipt: string) => Promise<{purchaseId: string, expiresAt: number} | null>} verify
 *   `purchaseId` stays the same across renewals, and `expiresAt` ends the latest paid period.
 *   Null for a receipt that the store does not stand by. Rejects if the store cannot be reached.
 */

/** Sets a household's plan from its purchases, and tells its phones of any change. */
export const settlePlan = async (transaction, householdId) => {
  await lockHousehold(transaction, householdId);
  const { rowCount } = await transaction.query(
    `UPDATE households SET plan = paid.plan, plan_expires_at = paid.until
     FROM (SELECT max(expires_at) AS until,
             CASE WHEN max(expires_at) > now() THEN 'plus' ELSE 'free' END AS plan
           FROM purchases WHERE household_id = $1) AS paid
     WHERE id = $1 AND (households.plan, plan_expires_at) IS DISTINCT FROM (paid.plan, paid.until)`,
    [householdId],
  );
  if (rowCount > 0) await raiseRevision(transaction, householdId);
};

const verify = async (purchaseVerifier, receipt) => {
  if (!purchaseVerifier) throw new ApiError('billingNotSetUp');

  const purchase = await purchaseVerifier.verify(receipt).catch((cause) => {
    throw new ApiError('storeUnavailable', { cause });
  });
  if (!purchase) throw new ApiError('receiptInvalid');
  if (purchase.expiresAt <= Date.now()) throw new ApiError('purchaseExpired');
  return purchase;
};

/**
 * Gives the caller's household Plus on the store's word, and resolves to the caller's account.
 * Only its buyer can take a purchase to another household, and the former one then loses it.
 */
export const redeemReceipt = async ({ database, purchaseVerifier }, caller, receipt) => {
  const { purchaseId, expiresAt } = await verify(purchaseVerifier, receipt);

  return changeHousehold(database, caller, async (transaction, household) => {
    const holder = await transaction.row(
      `INSERT INTO purchases (id, household_id, buyer_id, receipt, expires_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (id) DO UPDATE SET receipt = $4, expires_at = $5, checked_at = now()
       RETURNING household_id AS "householdId", buyer_id AS "buyerId"`,
      [purchaseId, household.id, caller.userId, receipt, new Date(expiresAt)],
    );

    if (holder.householdId !== household.id) {
      if (holder.buyerId !== caller.userId) throw new ApiError('receiptInUse');
      await transaction.query('UPDATE purchases SET household_id = $2 WHERE id = $1', [
        purchaseId,
        household.id,
      ]);
      await settlePlan(transaction, holder.householdId);
    }
    await settlePlan(transaction, household.id);
  });
};
