export async function insertPendingPurchase(db, { platform, purchaseToken, ownerId, productId }) {
  await db.execute(
    `INSERT INTO pending_purchases (platform, purchase_token, owner_id, product_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [platform, purchaseToken, ownerId, productId],
  );
}

/** Returns the owner's latest pending purchase, as the body of `POST /subscription/verify`. */
export function findPendingPurchase(db, ownerId) {
  return db.queryRow(
    `SELECT platform, product_id AS "productId", purchase_token AS "purchaseToken" FROM pending_purchases
     WHERE owner_id = $1 ORDER BY created_at DESC LIMIT 1`,
    [ownerId],
  );
}

export function listPendingPurchases(db) {
  return db.queryRows(
    'SELECT owner_id AS "ownerId", platform AS source, purchase_token AS "purchaseToken" FROM pending_purchases',
  );
}

export async function deletePendingPurchase(db, { platform, purchaseToken, ownerId }) {
  await db.execute('DELETE FROM pending_purchases WHERE platform = $1 AND purchase_token = $2 AND owner_id = $3', [
    platform,
    purchaseToken,
    ownerId,
  ]);
}
