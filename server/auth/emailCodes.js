import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { SIGN_IN_CODE_MINUTES } from '../../rules/accounts/index.js';
import { ApiError } from '../http/errors.js';

const TRIES_PER_CODE = 5;

// There are only a million codes, so a fast hash would give one away at once.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32);

/** Replaces any earlier code for the address. */
export const storeEmailCode = async (database, email, code) => {
  const salt = randomBytes(16);
  await database.query(
    `INSERT INTO email_codes (email, salt, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email) DO UPDATE
       SET salt = $2, code_hash = $3, expires_at = excluded.expires_at, tries = 0`,
    [email, salt, await hashCode(code, salt), SIGN_IN_CODE_MINUTES],
  );
};

export const redeemEmailCode = async (database, email, code) => {
  // The try is counted first, so that guesses sent at the same moment all count.
  const waiting = await database.row(
    `UPDATE email_codes SET tries = tries + 1
     WHERE email = $1 AND expires_at > now() RETURNING salt, tries`,
    [email],
  );
  if (!waiting) throw new ApiError('codeExpired');
  if (waiting.tries > TRIES_PER_CODE) throw new ApiError('tooManyTries');

  const { rowCount } = await database.query(
    'DELETE FROM email_codes WHERE email = $1 AND code_hash = $2',
    [email, await hashCode(code, waiting.salt)],
  );
  if (rowCount === 0) throw new ApiError('codeWrong');
};

export const forgetEmailCode = (database, email) =>
  database.query('DELETE FROM email_codes WHERE email = $1', [email]);
