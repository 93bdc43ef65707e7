import { recordKinds } from '../../rules/records/index.js';
import { RECORDS_PER_PAGE } from '../../rules/sync/limits.js';
import { HOUSEHOLD_RECORD_BYTES, PAGE_BYTES } from '../http/limits.js';

const PRIVATE_KINDS = [...recordKinds.values()]
  .filter((kind) => kind.isPrivate)
  .map((kind) => kind.name);

const LIMITS = [RECORDS_PER_PAGE, PAGE_BYTES, HOUSEHOLD_RECORD_BYTES];

/** Checks the caller, stores their changes and reads a page, in one statement (003_sync.sql). */
export const syncRecords = (database, { tokenHash, householdId, epoch, cursor, changes }) => {
  const writing = changes.length > 0 ? [JSON.stringify(changes), PRIVATE_KINDS] : [null, null];
  return database.row({
    name: 'syncRecords',
    text: `SELECT session_expires_at AS "sessionExpiresAt", household AS "householdId",
             server_epoch AS epoch, household_revision AS revision, reached AS cursor,
             head - reached AS remaining, coalesce(bodies, '') AS "recordsJson", is_full AS "isFull"
           FROM sync_records($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    values: [tokenHash, householdId, epoch, cursor, ...writing, ...LIMITS],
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

export const startNewEpoch = async (database) => {
  const { epoch } = await database.row('UPDATE sync_epoch SET epoch = DEFAULT RETURNING epoch');
  return epoch;
};
