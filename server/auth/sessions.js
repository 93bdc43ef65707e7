import { DAY } from '../../rules/time/index.js';
import { ApiError } from '../http/errors.js';
import { newSecret, sha256 } from './secrets.js';

/** A session ends after this long without use. */
const SESSION_LIFETIME = 180 * DAY;

const nextExpiry = () => new Date(Date.now() + SESSION_LIFETIME);

export const startSession = async (database, userId) => {
  const token = newSecret();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [sha256(token), userId, nextExpiry()],
  );
  return token;
};

export const findCaller = (database, tokenHash) =>
  database.row({
    name: 'findCaller',
    text: `SELECT user_id AS "userId", household_id AS "householdId", expires_at AS "sessionExpiresAt"
           FROM callers WHERE token_hash = $1`,
    values: [tokenHash],
  });

/** Writes at most once a day, so that polling stays read-only. */
export const keepSessionAlive = async (database, tokenHash, expiresAt) => {
  if (nextExpiry() - expiresAt < DAY) return;
  await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    nextExpiry(),
  ]);
};

export const endSession = (database, tokenHash) =>
  database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);

export const endAllSessions = (database, userId) =>
  database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);

/** The expiry is cut to the day, so that it does not show which tokens were one person's. */
export const markTokensDead = (database, userId) =>
  database.query(
    `INSERT INTO dead_tokens (token_hash, expires_at)
     SELECT token_hash, date_trunc('day', $2::timestamptz) FROM sessions WHERE user_id = $1`,
    [userId, nextExpiry()],
  );

/** Resolves to the error for a token that has no session. */
export const refusalOfToken = async (database, tokenHash) => {
  const dead = await database.row('SELECT FROM dead_tokens WHERE token_hash = $1', [tokenHash]);
  return new ApiError(dead ? 'accountDeleted' : 'unauthorised');
};
