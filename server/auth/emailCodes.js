import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { SIGN_IN_CODE_MINUTES } from '../../rules/accounts/index.js';
import { sha256 } from './secrets.js';

// There are only a million codes, so a fast hash would give one away at once.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32);

/** Replaces any earlier code that this network asked for. */
export const storeEmailCode = async (database, { email, network }, code) => {
  const salt = randomBytes(16);
  await database.query(
    `INSERT INTO email_codes (email, network_hash, salt, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (email, network_hash) DO UPDATE
       SET salt = $3, code_hash = $4, expires_at = excluded.expires_at`,
    [email, sha256(network), salt, await hashCode(code, salt), SIGN_IN_CODE_MINUTES],
  );
};

/** The address's live codes, this network's first. A phone may change network after asking. */
export const listEmailCodes = (database, { email, network }) =>
  database.rows(
    `SELECT email, salt, expires_at AS "expiresAt" FROM email_codes
     WHERE email = $1 AND expires_at > now() ORDER BY network_hash = $2 DESC, expires_at DESC`,
    [email, sha256(network)],
  );

/** Resolves to true, once, if the typed code is the stored one. */
export const redeemEmailCode = async (database, { email, salt }, typedCode) => {
  const { rowCount } = await database.query(
    'DELETE FROM email_codes WHERE email = $1 AND code_hash = $2',
    [email, await hashCode(typedCode, salt)],
  );
  return rowCount === 1;
};

export const forgetEmailCodes = (database, email) =>
  database.query('DELETE FROM email_codes WHERE email = $1', [email]);
