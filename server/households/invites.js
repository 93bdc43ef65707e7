import { INVITE_CODE_LENGTH, INVITE_HOURS } from '../../rules/accounts/index.js';
import { newCode } from '../auth/secrets.js';
import { ApiError } from '../http/errors.js';

// No 0, O, 1, I or L, which get mistaken for each other.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const renewInvite = (database, householdId) =>
  database.query(
    `UPDATE households SET invite_code = $2, invite_expires_at = now() + make_interval(hours => $3)
     WHERE id = $1`,
    [householdId, newCode(ALPHABET, INVITE_CODE_LENGTH), INVITE_HOURS],
  );

export const withdrawInvite = (database, householdId) =>
  database.query(
    'UPDATE households SET invite_code = NULL, invite_expires_at = NULL WHERE id = $1',
    [householdId],
  );

/** Uses an invite up, and resolves to the id of its household, which stays locked. */
export const redeemInvite = async (transaction, inviteCode) => {
  const household = await transaction.row(
    `SELECT id, invite_expires_at <= now() AS "hasExpired" FROM households
     WHERE invite_code = $1 FOR UPDATE`,
    [inviteCode],
  );
  if (!household) throw new ApiError('inviteUnknown');
  if (household.hasExpired) throw new ApiError('inviteExpired');

  await withdrawInvite(transaction, household.id);
  return household.id;
};
