const MEMBER_COLUMNS = `
  memberships.id, company_id AS "companyId", user_id AS "userId", role, active,
  users.display_name AS "displayName", users.email, memberships.sync_version AS "syncVersion"`;

/** A removed member who rejoins gets the same membership back. */
export async function insertMembership(db, { companyId, userId, role, syncVersion }) {
  await db.execute(
    `INSERT INTO memberships (company_id, user_id, role, role_version, sync_version)
     VALUES ($1, $2, $3, $4, $4)
     ON CONFLICT (company_id, user_id) DO UPDATE SET active = true, role = $3, role_version = $4, sync_version = $4`,
    [companyId, userId, role, syncVersion],
  );
}

export async function isActiveMember(db, { companyId, userId }) {
  const row = await db.queryRow(
    `SELECT id FROM memberships
     WHERE company_id = $1 AND user_id = $2 AND active`,
    [companyId, userId],
  );
  return Boolean(row);
}

export function findActiveMember(db, { companyId, membershipId }) {
  return db.queryRow(
    `SELECT ${MEMBER_COLUMNS} FROM memberships JOIN users ON users.id = user_id
     WHERE company_id = $1 AND memberships.id = $2 AND active`,
    [companyId, membershipId],
  );
}

export function listActiveMembers(db, companyId) {
  return db.queryRows(
    `SELECT ${MEMBER_COLUMNS} FROM memberships JOIN users ON users.id = user_id
     WHERE company_id = $1 AND active
     ORDER BY memberships.created_at, memberships.id`,
    [companyId],
  );
}

/** Sorted by the company's age, which is also the order in which several companies must be locked. */
export function listUserMemberships(db, userId) {
  return db.queryRows(
    `SELECT memberships.id, company_id AS "companyId", user_id AS "userId", role, active,
       companies.name AS "companyName"
     FROM memberships JOIN companies ON companies.id = company_id
     WHERE user_id = $1 AND active
     ORDER BY companies.created_at, companies.id`,
    [userId],
  );
}

/** Locks the user's companies and the one that the user is joining, in the order of `listUserMemberships`. */
export async function lockCompaniesForJoin(db, { userId, companyId }) {
  await db.execute(
    `SELECT FROM companies
     WHERE id = ANY (ARRAY(SELECT company_id FROM memberships WHERE user_id = $1 AND active) || $2::uuid)
     ORDER BY created_at, id FOR NO KEY UPDATE`,
    [userId, companyId],
  );
}

export async function updateRole(db, { companyId, membershipId, role, syncVersion }) {
  await db.execute(
    `UPDATE memberships SET role = $3, role_version = $4, sync_version = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, membershipId, role, syncVersion],
  );
}

/** The row stays, so that old notes and events still show the member's name. */
export async function deactivateMembership(db, { companyId, membershipId, syncVersion }) {
  await db.execute(
    `UPDATE memberships SET active = false, sync_version = $3
     WHERE company_id = $1 AND id = $2`,
    [companyId, membershipId, syncVersion],
  );
}

/** Returns the `{ id }` of each order that was assigned to `userId`. */
export function unassignOpenOrders(db, { companyId, userId, syncVersion }) {
  return db.queryRows(
    `UPDATE orders SET assigned_to = NULL, sync_version = $3
     WHERE company_id = $1 AND assigned_to = $2 AND closed_at IS NULL RETURNING id`,
    [companyId, userId, syncVersion],
  );
}

export async function updateSyncVersion(db, { companyId, userId, syncVersion }) {
  await db.execute(
    `UPDATE memberships SET sync_version = $3
     WHERE company_id = $1 AND user_id = $2`,
    [companyId, userId, syncVersion],
  );
}

export function listChangedMembers(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT ${MEMBER_COLUMNS} FROM memberships JOIN users ON users.id = user_id
     WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
}
