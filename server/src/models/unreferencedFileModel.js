/** Makes `storageKeys` the company's marked files. An existing mark keeps its time. Returns the number of new marks. */
export async function replaceMarks(db, { companyId, storageKeys }) {
  const rows = await db.queryRows(
    `WITH unmarked AS (
       DELETE FROM unreferenced_files WHERE company_id = $1 AND storage_key NOT IN (SELECT unnest($2::text[]))
     )
     INSERT INTO unreferenced_files (company_id, storage_key) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING RETURNING storage_key`,
    [companyId, storageKeys],
  );
  return rows.length;
}

/** Returns the keys that were marked at least `delayDays` ago. */
export async function listDueKeys(db, { companyId, delayDays }) {
  const rows = await db.queryRows(
    `SELECT storage_key AS "storageKey" FROM unreferenced_files
     WHERE company_id = $1 AND marked_at <= now() - make_interval(days => $2)`,
    [companyId, delayDays],
  );
  return rows.map((row) => row.storageKey);
}

export async function deleteMarksOfOtherCompanies(db, companyIds) {
  await db.execute('DELETE FROM unreferenced_files WHERE company_id NOT IN (SELECT unnest($1::uuid[]))', [companyIds]);
}
