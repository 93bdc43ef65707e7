// Limits on guessing and sending. They count in the database, so they hold across server copies.
import { sha256 } from '../auth/secrets.js';
import { ApiError } from '../http/errors.js';

/** @typedef {{action: string, most: number, period: number, refusal: string}} Limit */

/**
 * Counts one attempt by a subject (an address, a user), and refuses it if that is over the limit.
 * Each `scope` has a count of its own.
 */
export const spendAttempt = async (
  database,
  { action, most, period, refusal },
  subject,
  scope = '',
) => {
  const { count, retryAt } = await database.row(
    `INSERT INTO attempts AS old (subject_hash, action, scope_hash, count, expires_at)
     VALUES ($1, $2, $3, 1, $4)
     ON CONFLICT (subject_hash, action, scope_hash) DO UPDATE SET
       count = CASE WHEN old.expires_at > now() THEN old.count + 1 ELSE 1 END,
       expires_at = CASE WHEN old.expires_at > now() THEN old.expires_at ELSE $4 END
     RETURNING count, expires_at AS "retryAt"`,
    [sha256(subject), action, sha256(scope), new Date(Date.now() + period)],
  );
  if (count > most) throw new ApiError(refusal, { retryAt });
};

export const refundAttempt = (database, { action }, subject, scope = '') =>
  database.query(
    `UPDATE attempts SET count = count - 1
     WHERE (subject_hash, action, scope_hash) = ($1, $2, $3) AND count > 0`,
    [sha256(subject), action, sha256(scope)],
  );

export const forgetAttempts = (database, subject) =>
  database.query('DELETE FROM attempts WHERE subject_hash = $1', [sha256(subject)]);
