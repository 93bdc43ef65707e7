import { announceChanges } from '../sync/changeFeed.js';

/** The household with its members, longest-standing first. An expired plan reads as free. */
export const readHousehold = (database, householdId) =>
  database.row(
    `SELECT id, owner_id AS "ownerId", country, time_zone AS "timeZone", revision,
       CASE WHEN plan_expires_at <= now() THEN 'free' ELSE plan END AS plan,
       plan_expires_at AS "planExpiresAt",
       invite_code AS "inviteCode", invite_expires_at AS "inviteExpiresAt",
       (SELECT json_agg(json_build_object(
           'id', users.id,
           'displayName', display_name,
           'role', CASE WHEN users.id = owner_id THEN 'owner' ELSE 'member' END
         ) ORDER BY joined_at)
        FROM users WHERE household_id = households.id) AS members
     FROM households WHERE id = $1`,
    [householdId],
  );

export const lockHousehold = (transaction, householdId) =>
  transaction.query('SELECT FROM households WHERE id = $1 FOR NO KEY UPDATE', [householdId]);

/** Locks the user's present and former households, in an order that two callers will agree on. */
export const lockJoinedHouseholds = (transaction, userId) =>
  transaction.rows(
    `SELECT id FROM households WHERE id IN (SELECT unnest(joined_households) FROM users WHERE id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );

export const insertHousehold = async (database, ownerId, { country, timeZone }) => {
  const household = await database.row(
    'INSERT INTO households (owner_id, country, time_zone) VALUES ($1, $2, $3) RETURNING id',
    [ownerId, country, timeZone],
  );
  return household.id;
};

export const setPlace = (database, householdId, { country, timeZone }) =>
  database.query(
    `UPDATE households SET country = coalesce($2, country), time_zone = coalesce($3, time_zone)
     WHERE id = $1`,
    [householdId, country, timeZone],
  );

export const setOwner = (database, householdId, userId) =>
  database.query('UPDATE households SET owner_id = $2 WHERE id = $1', [householdId, userId]);

/** Resolves to false if the user is in a household already. */
export const insertMember = async (database, householdId, userId) => {
  const { rowCount } = await database.query(
    `UPDATE users SET household_id = $1, joined_at = now(),
       joined_households = ARRAY(SELECT id FROM households WHERE id = ANY (joined_households || $1::uuid))
     WHERE id = $2 AND household_id IS NULL`,
    [householdId, userId],
  );
  return rowCount === 1;
};

export const deleteMember = (database, userId) =>
  database.query('UPDATE users SET household_id = NULL, joined_at = NULL WHERE id = $1', [userId]);

/** Tells the household's phones to read the account again. */
export const raiseRevision = async (database, householdId) => {
  await database.query(
    'UPDATE households SET revision = revision + 1, sync_cursor = sync_cursor + 1 WHERE id = $1',
    [householdId],
  );
  await announceChanges(database, [householdId]);
};

/** Takes the shared records and documents with it. Private records stay with their authors. */
export const deleteHousehold = (database, householdId) =>
  database.query('DELETE FROM households WHERE id = $1', [householdId]);
