const INVITE_COLUMNS = 'id, company_id AS "companyId", role, expires_at AS "expiresAt", used_by AS "usedBy"';
const IS_PENDING = 'used_by IS NULL AND expires_at > now()';

/** Returns undefined when another invite has `codeHash`. */
export function insertInvite(db, { id, companyId, codeHash, role, lifetimeDays }) {
  return db.queryRow(
    `INSERT INTO invites (id, company_id, code_hash, role, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))
     ON CONFLICT (code_hash) DO NOTHING RETURNING id`,
    [id, companyId, codeHash, role, lifetimeDays],
  );
}

export function findInvite(db, { companyId, inviteId }) {
  return db.queryRow(`SELECT ${INVITE_COLUMNS} FROM invites WHERE company_id = $1 AND id = $2`, [companyId, inviteId]);
}

export function findPendingInvite(db, codeHash) {
  return db.queryRow(`SELECT ${INVITE_COLUMNS} FROM invites WHERE code_hash = $1 AND ${IS_PENDING}`, [codeHash]);
}

export function listPendingInvites(db, companyId) {
  return db.queryRows(
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE company_id = $1 AND ${IS_PENDING} ORDER BY expires_at`,
    [companyId],
  );
}

/** Returns undefined when the invite is no longer pending. */
export function markInviteUsed(db, { inviteId, userId }) {
  return db.queryRow(
    `UPDATE invites SET used_by = $2
     WHERE id = $1 AND ${IS_PENDING} RETURNING id`,
    [inviteId, userId],
  );
}

/** Returns undefined when the invite is no longer pending. */
export function deletePendingInvite(db, { companyId, inviteId }) {
  return db.queryRow(
    `DELETE FROM invites
     WHERE company_id = $1 AND id = $2 AND ${IS_PENDING} RETURNING id`,
    [companyId, inviteId],
  );
}

export async function deleteAllPendingInvites(db, companyId) {
  await db.execute(`DELETE FROM invites WHERE company_id = $1 AND ${IS_PENDING}`, [companyId]);
}
