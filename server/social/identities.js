import { findOrCreateUser } from '../accounts/queries.js';

/**
 * Resolves to the user behind a provider's subject. The address counts only the first time, and
 * is null unless the provider vouches for it.
 */
export const userOfIdentity = (database, provider, { subject, email, refreshToken }) =>
  database.transaction(async (transaction) => {
    // There is no row to lock yet, and two first sign-ins must not make two users.
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [subject]);

    const known = await transaction.row(
      `UPDATE social_identities SET refresh_token = coalesce($3, refresh_token)
       WHERE provider = $1 AND subject = $2 RETURNING user_id AS "userId"`,
      [provider, subject, refreshToken],
    );
    if (known) return known.userId;

    const userId = await findOrCreateUser(transaction, email);
    await transaction.query(
      `INSERT INTO social_identities (provider, subject, refresh_token, user_id)
       VALUES ($1, $2, $3, $4)`,
      [provider, subject, refreshToken, userId],
    );
    return userId;
  });
