const EXPIRING_TABLES = [
  'sessions',
  'dead_tokens',
  'email_codes',
  'social_tickets',
  'revocations',
  'attempts',
];

/** How long a deleted child can still be brought back. */
const UNDO_DAYS = 30;

// Phones must hear that they are to erase their copies too, so a valid but blank record stays.
const BLANK_CHILD = { name: '', mode: 'pregnancy', dueDate: '2000-01-01', sex: 'unknown' };

export const deleteExpiredRows = async (database) => {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
  }
};

/** The blank record is a new version under the household's next cursor, so every phone gets it. */
const eraseChild = (database, { householdId, id }) =>
  database.query(
    `WITH household AS (
       UPDATE households SET sync_cursor = sync_cursor + 1 WHERE id = $1 RETURNING sync_cursor
     ), child AS (
       UPDATE records
       SET seq = sync_cursor, updated_at = updated_at + 1, deleted_at = now(),
         body = ($4 || jsonb_build_object(
           'kind', kind, 'id', id, 'updatedAt', updated_at + 1, 'deviceId', device_id
         ))::json
       FROM household
       WHERE (holder_id, kind, id) = ($1, 'child', $2)
         AND deleted_at <= now() - make_interval(days => $3)
       RETURNING id
     ), erased AS (
       DELETE FROM records USING child
       WHERE holder_id = ANY ($1 || ARRAY(SELECT id FROM users WHERE household_id = $1))
         AND body ->> 'childId' = child.id
       RETURNING kind, records.id
     )
     DELETE FROM documents USING erased
     WHERE erased.kind = 'document' AND (documents.household_id, documents.id) = ($1, erased.id)`,
    [householdId, id, UNDO_DAYS, { ...BLANK_CHILD, deleted: true, erased: true }],
  );

/**
 * Erases every record and file about long-deleted children. Their wait then starts again, which
 * catches entries that an offline phone uploads later.
 */
export const eraseDeletedChildren = async (database) => {
  const children = await database.rows(
    `SELECT holder_id AS "householdId", id FROM records
     WHERE kind = 'child' AND deleted_at <= now() - make_interval(days => $1)`,
    [UNDO_DAYS],
  );
  for (const child of children) await eraseChild(database, child);
};

/** Files whose upload landed after their deletion, or whose record never came. */
export const deleteStrayDocuments = (database) =>
  database.query(
    `DELETE FROM documents
     WHERE uploaded_at <= now() - interval '1 day' AND coalesce(
       (SELECT deleted_at IS NOT NULL FROM records
        WHERE (holder_id, kind, id) = (documents.household_id, 'document', documents.id)),
       uploaded_at <= now() - make_interval(days => $1)
     )`,
    [UNDO_DAYS],
  );

/** Resolves to true for one server copy an hour. */
export const claimTurn = async (database) => {
  const { rowCount } = await database.query(
    `UPDATE clean_up SET started_at = now() WHERE started_at <= now() - interval '1 hour'`,
  );
  return rowCount === 1;
};
