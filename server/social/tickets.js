import { SIGN_IN_CODE_MINUTES } from '../../rules/accounts/index.js';
import { newSecret, sha256 } from '../auth/secrets.js';

/** Keeps `contents` for a few minutes, and resolves to the secret that fetches them once. */
export const issueTicket = async (database, purpose, contents) => {
  const secret = newSecret();
  await database.query(
    `INSERT INTO social_tickets (secret_hash, purpose, contents, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [sha256(secret), purpose, contents, SIGN_IN_CODE_MINUTES],
  );
  return secret;
};

export const redeemTicket = async (database, purpose, secret) => {
  const ticket = await database.row(
    `DELETE FROM social_tickets WHERE secret_hash = $1 AND purpose = $2 AND expires_at > now()
     RETURNING contents`,
    [sha256(secret), purpose],
  );
  return ticket?.contents;
};

export const forgetTickets = (database, email) =>
  database.query(`DELETE FROM social_tickets WHERE contents -> 'identity' ->> 'email' = $1`, [
    email,
  ]);
