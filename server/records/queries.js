// Changes that the server itself makes to synced records.

/** Numbers a newcomer's private records on from the cursor of the household, which must be locked. */
export const bringPrivateRecords = (transaction, householdId, userId) =>
  transaction.query(
    `WITH brought AS (
       UPDATE records SET seq = (SELECT sync_cursor FROM households WHERE id = $1) + own.place
       FROM (
         SELECT kind, id, row_number() OVER (ORDER BY seq) AS place FROM records WHERE holder_id = $2
       ) AS own
       WHERE (records.holder_id, records.kind, records.id) = ($2, own.kind, own.id)
       RETURNING octet_length(body::text) AS bytes
     )
     UPDATE households SET sync_cursor = sync_cursor + count, record_bytes = record_bytes + bytes
     FROM (SELECT count(*), coalesce(sum(bytes), 0) AS bytes FROM brought) AS total WHERE id = $1`,
    [householdId, userId],
  );

/**
 * Takes a user's id off their entries in a locked household, and numbers those anew so that phones
 * fetch them. Each keeps its version, so that no edit waiting on a phone can lose to it.
 */
export const removeAuthor = (transaction, householdId, userId) =>
  transaction.query(
    `WITH changed AS (
       UPDATE records SET body = without_author(body),
         seq = (SELECT sync_cursor FROM households WHERE id = $1) + authored.place
       FROM (
         SELECT kind, id, row_number() OVER (ORDER BY seq) AS place FROM records
         WHERE holder_id = $1 AND body ->> 'authorId' = $2
       ) AS authored
       WHERE (records.holder_id, records.kind, records.id) = ($1, authored.kind, authored.id)
       RETURNING 1
     )
     UPDATE households SET sync_cursor = sync_cursor + (SELECT count(*) FROM changed) WHERE id = $1`,
    [householdId, userId],
  );

/** Corrects the count of each household that seems to hold more than this many bytes. */
export const measureHouseholdsOver = (database, bytes) =>
  database.query(
    `UPDATE households SET record_bytes = (
       SELECT coalesce(sum(octet_length(body::text)), 0) FROM records WHERE holder_id = ANY (
         households.id || ARRAY(SELECT id FROM users WHERE household_id = households.id)
       )
     ) WHERE record_bytes > $1`,
    [bytes],
  );
