const EXPIRING_TABLES = ['sessions', 'email_codes', 'social_tickets', 'revocations', 'attempts'];

/** How long a deleted child can still be brought back. */
const UNDO_DAYS = 30;

// Phones that were away still need to hear of the deletion, so a valid but blank record stays.
const BLANK_CHILD = { name: '', mode: 'pregnancy', dueDate: '2000-01-01', sex: 'unknown' };

export const deleteExpiredRows = async (database) => {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
  }
};

/**
 * Erases all that the household shared about long-deleted children. Their wait then starts again,
 * which catches entries that an offline phone uploads later.
 */
export const eraseDeletedChildren = (database) =>
  database.query(
    `WITH children AS (
       UPDATE records SET deleted_at = now(), body = ($2 || jsonb_build_object(
         'kind', kind, 'id', id, 'updatedAt', updated_at, 'deviceId', device_id, 'deleted', true
       ))::json
       WHERE kind = 'child' AND deleted_at <= now() - make_interval(days => $1)
       RETURNING holder_id, id
     ), erased AS (
       DELETE FROM records USING children
       WHERE records.holder_id = children.holder_id AND records.body ->> 'childId' = children.id
       RETURNING records.holder_id, records.kind, records.id
     )
     DELETE FROM documents USING erased
     WHERE erased.kind = 'document'
       AND (documents.household_id, documents.id) = (erased.holder_id, erased.id)`,
    [UNDO_DAYS, BLANK_CHILD],
  );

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
