import { buildWorkKey, getUndiscountedPrice, normalizeSearchValue } from '@hoistbook/domain';

// Lines with the same work key share a suggestion, whose id is the MD5 hash of that key.

/** Counts a use of `line`, and stores its quantity and undiscounted price. */
export async function recordLineUse(db, { companyId, line, syncVersion }) {
  const { kind, description, qty, hasFlatPrice } = line;
  const unitPrice = getUndiscountedPrice(line);
  const searchText = normalizeSearchValue(description);
  await db.execute(
    `INSERT INTO line_suggestions (company_id, id, kind, description, search_text, qty, unit_price, use_count,
       sync_version, has_flat_price)
     VALUES ($1, md5($2)::uuid, $3, $4, $5, $6, $7, 1, $8, $9)
     ON CONFLICT (company_id, id) DO UPDATE
     SET description = $4, qty = $6, unit_price = $7, use_count = line_suggestions.use_count + 1, sync_version = $8,
       has_flat_price = $9`,
    [companyId, buildWorkKey(line), kind, description, searchText, qty, unitPrice, syncVersion, hasFlatPrice],
  );
}

/** Takes back a use of `line`, so that a corrected typing error ends with a `useCount` of 0. */
export async function revertLineUse(db, { companyId, line, syncVersion }) {
  await db.execute(
    `UPDATE line_suggestions SET use_count = GREATEST(use_count - 1, 0), sync_version = $3
     WHERE company_id = $1 AND id = md5($2)::uuid`,
    [companyId, buildWorkKey(line), syncVersion],
  );
}

export function listChangedSuggestions(db, { companyId, afterVersion, throughVersion }) {
  return db.queryRows(
    `SELECT id, kind, description, search_text AS "searchText", qty, unit_price AS "unitPrice",
       has_flat_price AS "hasFlatPrice", use_count AS "useCount", sync_version AS "syncVersion"
     FROM line_suggestions WHERE company_id = $1 AND sync_version > $2 AND sync_version <= $3`,
    [companyId, afterVersion, throughVersion],
  );
}
