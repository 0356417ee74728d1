function buildPageEndQuery(tableName) {
  return `(
    SELECT sync_version FROM ${tableName} WHERE company_id = $1 AND sync_version > $2
    ORDER BY sync_version OFFSET $3 - 1 LIMIT 1
  )`;
}

/**
 * Returns the company's version, and the `throughVersion` at which a page ends: where the first table reaches
 * `pageSize` changed rows. The rows of one write share a version, so a page never splits a write.
 */
export function findPageEnd(db, { companyId, tableNames, afterVersion, pageSize }) {
  return db.queryRow(
    `SELECT sync_version AS "companyVersion",
       LEAST(sync_version, ${[...tableNames, 'tombstones'].map(buildPageEndQuery)}) AS "throughVersion"
     FROM companies WHERE id = $1`,
    [companyId, afterVersion, pageSize],
  );
}

export async function insertTombstones(db, { companyId, recordType, recordIds, syncVersion }) {
  await db.execute(
    `INSERT INTO tombstones (company_id, record_type, record_id, sync_version)
     SELECT $1, $2, unnest($3::uuid[]), $4`,
    [companyId, recordType, recordIds, syncVersion],
  );
}

/** Skips deletions up to `baseVersion`, because the client never had those records. */
export function listTombstones(db, { companyId, afterVersion, throughVersion, baseVersion }) {
  return db.queryRows(
    `SELECT record_type AS type, record_id AS id FROM tombstones
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, Math.max(afterVersion, baseVersion), throughVersion],
  );
}
