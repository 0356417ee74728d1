/**
 * A phone sends its writes in order, so only its last ones can be waiting to be repeated. The keys of a session's last
 * day of writes in each company therefore stay, for a phone that is away longer.
 */
export async function deleteConfirmedKeys(db, createdBefore) {
  await db.execute(
    `DELETE FROM idempotency_keys WHERE (user_id, key) IN (
       SELECT user_id, key FROM idempotency_keys AS old_keys
       WHERE created_at < $1 AND created_at + interval '1 day' < (
         SELECT max(created_at) FROM idempotency_keys
         WHERE session_id = old_keys.session_id AND company_id = old_keys.company_id
       )
       FOR UPDATE SKIP LOCKED
     )`,
    [createdBefore],
  );
}

export async function deleteExpiredKeys(db, createdBefore) {
  await db.execute(
    `DELETE FROM idempotency_keys WHERE (user_id, key) IN (
       SELECT user_id, key FROM idempotency_keys WHERE created_at < $1 FOR UPDATE SKIP LOCKED
     )`,
    [createdBefore],
  );
}

/** Resolves to the `{ companyId, prunedVersion }` of each company's last tombstone from before `createdBefore`. */
export function listPrunableVersions(db, createdBefore) {
  return db.queryRows(
    `SELECT company_id AS "companyId", max(sync_version) AS "prunedVersion" FROM tombstones
     WHERE created_at < $1 GROUP BY company_id`,
    [createdBefore],
  );
}

/** Deletes the tombstones and dismissed lost edits up to `prunedVersion`, and the field edits of the deleted records. */
export async function pruneDeletions(db, { companyId, prunedVersion }) {
  const values = [companyId, prunedVersion];
  await db.execute('UPDATE companies SET pruned_version = greatest(pruned_version, $2) WHERE id = $1', values);
  await db.execute(
    `WITH pruned AS (
       DELETE FROM tombstones WHERE company_id = $1 AND sync_version <= $2 RETURNING record_id, created_at
     )
     DELETE FROM field_edits USING pruned
     WHERE company_id = $1 AND field_edits.record_id = pruned.record_id AND written_at <= pruned.created_at`,
    values,
  );
  await db.execute(
    'DELETE FROM lost_edits WHERE company_id = $1 AND sync_version <= $2 AND lost_values IS NULL',
    values,
  );
}
