/** Selects the version at which the changed rows of `tableName` reach the row count $3 or the byte count $4. */
function buildPageEndQuery(tableName) {
  return `(
    SELECT sync_version
    FROM (
      SELECT sync_version, row_number() OVER earlier_rows AS row_count,
        sum(octet_length(${tableName}::text)) OVER earlier_rows AS byte_count
      FROM ${tableName} WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $5
      WINDOW earlier_rows AS (ORDER BY sync_version ROWS UNBOUNDED PRECEDING)
    ) AS totals
    WHERE row_count >= $3 OR byte_count >= $4
    ORDER BY sync_version LIMIT 1
  )`;
}

export function findCompanyVersions(db, companyId) {
  return db.queryRow(
    'SELECT sync_version AS "companyVersion", pruned_version AS "prunedVersion" FROM companies WHERE id = $1',
    [companyId],
  );
}

/** Returns the version at which the first of `tableNames` fills a page, and at most `companyVersion`. */
export async function findPageEnd(db, { companyId, tableNames, afterVersion, companyVersion, rowCount, byteCount }) {
  // A page has at least one version.
  if (companyVersion <= afterVersion + 1) {
    return companyVersion;
  }
  const { version } = await db.queryRow(
    `SELECT LEAST($5::bigint, ${[...tableNames, 'tombstones'].map(buildPageEndQuery)}) AS version`,
    [companyId, afterVersion, rowCount, byteCount, companyVersion],
  );
  return version;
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
