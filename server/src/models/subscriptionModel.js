/** The caller's transaction must hold the company's lock. */
export async function updateCompanyPlan(db, { companyId, plan, planExpiresAt }) {
  await db.execute(
    `UPDATE companies SET plan = $2, plan_expires_at = $3, record_version = sync_version
     WHERE id = $1`,
    [companyId, plan, planExpiresAt],
  );
}

/** Oldest first, which is also the order in which several companies must be locked. */
export function listOwnedCompanies(db, ownerId) {
  return db.queryRows(
    `SELECT id, name, time_zone AS "timeZone", plan, plan_expires_at AS "planExpiresAt",
       row_number() OVER (ORDER BY is_basic_choice DESC, created_at, id) = 1 AS "isBasicCompany",
       (SELECT count(*) FROM memberships WHERE company_id = companies.id AND active) AS "memberCount"
     FROM companies WHERE owner_id = $1 ORDER BY created_at, id`,
    [ownerId],
  );
}

export async function updateBasicChoice(db, { companyId, isBasicChoice }) {
  await db.execute('UPDATE companies SET is_basic_choice = $2 WHERE id = $1', [companyId, isBasicChoice]);
}

/** Those that renew come first. */
export function listSubscriptions(db, ownerId) {
  return db.queryRows(
    `SELECT source, purchase_token AS "purchaseToken", plan, plan_expires_at AS "planExpiresAt",
       pro_expires_at AS "proExpiresAt", renewal_plan AS "renewalPlan"
     FROM subscriptions WHERE owner_id = $1 ORDER BY renewal_plan IS NULL, plan_expires_at DESC`,
    [ownerId],
  );
}

/** Changes nothing when the stored row has another owner, was replaced, or has a newer response of the store. */
export async function upsertSubscription(db, subscription) {
  const { source, sourceId, ownerId, purchaseToken, plan, planExpiresAt, renewalPlan, checkedAt } = subscription;
  const proExpiresAt = plan === 'pro' ? planExpiresAt : null;
  await db.execute(
    `INSERT INTO subscriptions AS stored
       (source, source_id, owner_id, purchase_token, plan, plan_expires_at, pro_expires_at, renewal_plan, checked_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (source, source_id) DO UPDATE SET
       purchase_token = $4, plan = $5, plan_expires_at = $6, renewal_plan = $8, checked_at = $9,
       pro_expires_at = CASE
         WHEN excluded.plan = 'pro' THEN excluded.pro_expires_at
         WHEN stored.plan = 'pro' THEN LEAST(stored.pro_expires_at, excluded.plan_expires_at, excluded.checked_at)
         ELSE stored.pro_expires_at
       END
     WHERE stored.owner_id = excluded.owner_id AND NOT stored.is_replaced AND stored.checked_at <= excluded.checked_at`,
    [source, sourceId, ownerId, purchaseToken, plan, planExpiresAt, proExpiresAt, renewalPlan, checkedAt],
  );
}

export function findSubscription(db, { source, sourceId }) {
  return db.queryRow(
    'SELECT plan_expires_at AS "planExpiresAt" FROM subscriptions WHERE source = $1 AND source_id = $2',
    [source, sourceId],
  );
}

/** Returns the users, other than `ownerId`, who have this subscription or the one that it replaces. */
export async function listOtherOwnerIds(db, { source, sourceId, replacedSourceId, ownerId }) {
  const rows = await db.queryRows(
    `SELECT DISTINCT owner_id AS "ownerId" FROM subscriptions
     WHERE source = $1 AND source_id IN ($2, $3) AND owner_id <> $4`,
    [source, sourceId, replacedSourceId, ownerId],
  );
  return rows.map((row) => row.ownerId);
}

/** Frees the store's id for another owner. The row stays, because `ownerId` has a grace period from its end. */
export async function releaseSourceId(db, { source, sourceId, ownerId }) {
  await db.execute(
    `UPDATE subscriptions SET source_id = gen_random_uuid(), purchase_token = NULL
     WHERE source = $1 AND source_id = $2 AND owner_id = $3`,
    [source, sourceId, ownerId],
  );
}

export async function endReplacedSubscription(db, { source, sourceId, ownerId, replacedAt }) {
  await db.execute(
    `UPDATE subscriptions SET is_replaced = true, renewal_plan = NULL, plan_expires_at = LEAST(plan_expires_at, $3),
       pro_expires_at = CASE WHEN pro_expires_at > $3 THEN $3 ELSE pro_expires_at END
     WHERE source = $1 AND source_id = $2 AND owner_id = $4`,
    [source, sourceId, replacedAt, ownerId],
  );
}

/**
 * A subscription is due on each hourly run from a day before its end until a day after its grace period, or for as long
 * as it is on hold or paused. Otherwise it is due twice a day, until the store forgets it 60 days after its end.
 */
export function listDueSubscriptions(db, { gracePeriodDays, maxSuspensionDays }) {
  return db.queryRows(
    `SELECT owner_id AS "ownerId", source, purchase_token AS "purchaseToken" FROM subscriptions
     WHERE NOT is_replaced AND checked_at < now() - CASE
       WHEN now() - plan_expires_at BETWEEN interval '-1 day'
         AND make_interval(days => CASE WHEN renewal_plan IS NULL THEN $1::integer + 1 ELSE $2::integer END)
       THEN interval '30 minutes'
       WHEN now() - plan_expires_at < interval '60 days' THEN interval '12 hours'
     END
     ORDER BY checked_at`,
    [gracePeriodDays, maxSuspensionDays],
  );
}

/** Returns the last second of `localDate` in `timeZone`. */
export async function getEndOfDay(db, { localDate, timeZone }) {
  const { instant } = await db.queryRow(`SELECT ($1::date + time '23:59:59') AT TIME ZONE $2 AS instant`, [
    localDate,
    timeZone,
  ]);
  return instant;
}
