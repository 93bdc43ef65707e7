import { recordKinds } from '../../rules/records/index.js';
import { RECORDS_PER_PAGE } from '../../rules/sync/limits.js';

const PRIVATE_KINDS = [...recordKinds.values()]
  .filter((kind) => kind.isPrivate)
  .map((kind) => kind.name);

/** Checks the caller, stores their changes and reads a page, in one statement (003_sync.sql). */
export const syncRecords = (database, { tokenHash, householdId, epoch, cursor, changes }) => {
  const writing = changes.length > 0 ? [JSON.stringify(changes), PRIVATE_KINDS] : [null, null];
  return database.row({
    name: 'syncRecords',
    text: `SELECT session_expires_at AS "sessionExpiresAt", household AS "householdId",
             server_epoch AS epoch, household_revision AS revision, reached AS cursor,
             head - reached AS remaining, coalesce(bodies, '') AS "recordsJson"
           FROM sync_records($1, $2, $3, $4, $5, $6, $7)`,
    values: [tokenHash, householdId, epoch, cursor, ...writing, RECORDS_PER_PAGE],
  });
};

/**
 * For each token in order, the empty page that a phone gets if it is up to date. The subselect and
 * the LIMIT keep PostgreSQL to one cached plan of index look-ups, whatever the number of tokens.
 */
export const readIdlePages = (database, tokenHashes) =>
  database.rows({
    name: 'readIdlePages',
    text: `SELECT member.*, (SELECT epoch FROM sync_epoch), 0 AS remaining, '' AS "recordsJson"
           FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS asked (token, place)
           LEFT JOIN LATERAL (
             SELECT expires_at AS "sessionExpiresAt", household_id AS "householdId",
               revision, sync_cursor AS cursor
             FROM callers JOIN households ON households.id = household_id
             WHERE token_hash = token LIMIT 1
           ) AS member ON true
           ORDER BY place`,
    values: [tokenHashes],
  });

/** Numbers a newcomer's private records on from the cursor of the household, which must be locked. */
export const bringPrivateRecords = (transaction, householdId, userId) =>
  transaction.query(
    `WITH brought AS (
       UPDATE records SET seq = (SELECT sync_cursor FROM households WHERE id = $1) + own.place
       FROM (
         SELECT kind, id, row_number() OVER (ORDER BY seq) AS place FROM records WHERE holder_id = $2
       ) AS own
       WHERE (records.holder_id, records.kind, records.id) = ($2, own.kind, own.id)
       RETURNING 1
     )
     UPDATE households SET sync_cursor = sync_cursor + (SELECT count(*) FROM brought) WHERE id = $1`,
    [householdId, userId],
  );

/** Leaves a user's shared entries in place, in past households too, with no author. */
export const removeAuthor = (database, userId) =>
  database.query(
    `UPDATE records SET body = (body::jsonb || '{"authorId": null}')::json FROM users
     WHERE users.id = $1 AND holder_id = ANY (joined_households)
       AND body ->> 'authorId' = users.id::text`,
    [userId],
  );

export const startNewEpoch = async (database) => {
  const { epoch } = await database.row('UPDATE sync_epoch SET epoch = DEFAULT RETURNING epoch');
  return epoch;
};
