// Apple asks that its token be revoked with the account. A deletion never waits on Apple being up:
// the token is queued, and the clean-up job tries again.
const RETRY_DAYS = 7;

export const queueRevocations = (database, userId) =>
  database.rows(
    `INSERT INTO revocations (provider, token, expires_at)
     SELECT provider, refresh_token, now() + make_interval(days => $2) FROM social_identities
     WHERE user_id = $1 AND refresh_token IS NOT NULL
     RETURNING provider, token`,
    [userId, RETRY_DAYS],
  );

export const listRevocations = (database) =>
  database.rows('SELECT provider, token FROM revocations');

export const sendRevocations = async ({ database, providers, log }, revocations) => {
  for (const { provider, token } of revocations) {
    try {
      await providers.get(provider).revoke(token);
      await database.query('DELETE FROM revocations WHERE token = $1', [token]);
    } catch (error) {
      log.warn({ err: error, provider }, 'A token could not be revoked yet');
    }
  }
};
