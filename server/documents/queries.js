/** A repeated upload keeps the first file. */
export const insertDocument = (database, householdId, { id, mimeType, bytes }) =>
  database.query(
    `INSERT INTO documents (household_id, id, mime_type, bytes) VALUES ($1, $2, $3, $4)
     ON CONFLICT (household_id, id) DO UPDATE SET uploaded_at = now()`,
    [householdId, id, mimeType, bytes],
  );

export const findDocument = (database, householdId, id) =>
  database.row(
    'SELECT mime_type AS "mimeType", bytes FROM documents WHERE household_id = $1 AND id = $2',
    [householdId, id],
  );

export const measureOtherDocuments = (database, householdId, id) =>
  database.row(
    `SELECT count(*), coalesce(sum(octet_length(bytes)), 0) AS bytes FROM documents
     WHERE household_id = $1 AND id <> $2`,
    [householdId, id],
  );
