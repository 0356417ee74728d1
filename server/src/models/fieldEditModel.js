export function listFieldEdits(db, { companyId, recordId }) {
  return db.queryRows(
    `SELECT field_name AS "fieldName", value_hash AS "valueHash", author_id AS "authorId", written_at AS "writtenAt"
     FROM field_edits WHERE company_id = $1 AND record_id = $2`,
    [companyId, recordId],
  );
}

export async function deleteFieldEdits(db, { companyId, recordId }) {
  await db.execute('DELETE FROM field_edits WHERE company_id = $1 AND record_id = $2', [companyId, recordId]);
}

/** `valueHashes` has one hash for each of `fieldNames`. */
export async function saveFieldEdits(db, { companyId, recordId, fieldNames, valueHashes, authorId, writtenAt }) {
  await db.execute(
    `INSERT INTO field_edits (company_id, record_id, field_name, value_hash, author_id, written_at)
     SELECT $1, $2, unnest($3::text[]), unnest($4::text[]), $5, $6
     ON CONFLICT (company_id, record_id, field_name) DO UPDATE
     SET value_hash = excluded.value_hash, author_id = $5, written_at = $6`,
    [companyId, recordId, fieldNames, valueHashes, authorId, writtenAt],
  );
}
