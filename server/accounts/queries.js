import { readHousehold } from '../households/queries.js';
import { ApiError } from '../http/errors.js';

/** Resolves to the user's id. With no address, the user is always a new one. */
export const findOrCreateUser = async (database, email) => {
  const user = await database.row(
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id',
    [email],
  );
  return user.id;
};

const USER = `SELECT id, display_name AS "displayName", email, household_id AS "householdId"
              FROM users WHERE id = $1`;

const orSignedOut = (user) => {
  if (!user) throw new ApiError('unauthorised');
  return user;
};

export const readAccount = async (database, userId) => {
  const user = orSignedOut(await database.row(USER, [userId]));
  const household = user.householdId && (await readHousehold(database, user.householdId));
  const member = household?.members.find(({ id }) => id === userId);

  return member
    ? { user: { ...user, role: member.role }, household }
    : { user: { ...user, householdId: null, role: null }, household: null };
};

/** Locks the user's household before the user, in the order that every other change takes. */
export const lockUser = async (transaction, userId) => {
  await transaction.query(
    `SELECT FROM households WHERE id = (SELECT household_id FROM users WHERE id = $1)
     FOR NO KEY UPDATE`,
    [userId],
  );
  return orSignedOut(await transaction.row(`${USER} FOR UPDATE`, [userId]));
};

export const setDisplayName = (database, userId, displayName) =>
  database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);

/** Takes the user's sessions, identities and private records with it. */
export const deleteUser = (database, userId) =>
  database.query('DELETE FROM users WHERE id = $1', [userId]);
