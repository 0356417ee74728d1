export async function insertPendingDeletion(db, companyId) {
  await db.execute('INSERT INTO pending_file_deletions (company_id) VALUES ($1)', [companyId]);
}

export function listPendingDeletions(db) {
  return db.queryRows('SELECT company_id AS "companyId" FROM pending_file_deletions');
}

export async function deletePendingDeletion(db, companyId) {
  await db.execute('DELETE FROM pending_file_deletions WHERE company_id = $1', [companyId]);
}
