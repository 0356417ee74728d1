export const LINE_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'kind', kind, 'description', description, 'qty', qty::text,
  'unitPrice', unit_price::text, 'listUnitPrice', list_unit_price::text, 'taxRate', tax_rate::text,
  'hasFlatPrice', has_flat_price, 'createdAt', format_timestamp(created_at), 'updatedAt', format_timestamp(updated_at))`;

function listWriteValues({ companyId, line, writtenAt }) {
  const { id, orderId, kind, description, qty, unitPrice, listUnitPrice, taxRate, hasFlatPrice } = line;
  return [companyId, id, orderId, kind, description, qty, unitPrice, listUnitPrice, taxRate, writtenAt, hasFlatPrice];
}

export async function insertLine(db, write) {
  await db.execute(
    `INSERT INTO order_lines (company_id, id, order_id, kind, description, qty, unit_price, list_unit_price, tax_rate,
       updated_at, has_flat_price, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, least($10::timestamptz, $12))`,
    [...listWriteValues(write), write.line.createdAt],
  );
}

export async function updateLine(db, write) {
  await db.execute(
    `UPDATE order_lines SET kind = $4, description = $5, qty = $6, unit_price = $7, list_unit_price = $8,
       tax_rate = $9, updated_at = $10, has_flat_price = $11
     WHERE company_id = $1 AND id = $2 AND order_id = $3`,
    listWriteValues(write),
  );
}

export async function deleteLines(db, { companyId, orderId, lineIds }) {
  await db.execute(
    `DELETE FROM order_lines
     WHERE company_id = $1 AND order_id = $2 AND id = ANY ($3)`,
    [companyId, orderId, lineIds],
  );
}
