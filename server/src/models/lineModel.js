import { defineTable } from '../database/defineTable.js';

const lines = defineTable('order_lines', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    kind: 'text',
    description: 'text',
    qty: 'decimal',
    unitPrice: 'decimal',
    listUnitPrice: 'decimal',
    taxRate: 'decimal',
    hasFlatPrice: 'boolean',
    hasOwnPrice: 'boolean',
    hasOwnTaxRate: 'boolean',
    isShopSupplies: 'boolean',
    jobName: 'text',
    partNumber: 'text',
    partCondition: 'text',
    unitCost: 'decimal',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
  },
});

export const { jsonObject: LINE_JSON, insertRow: insertLine, updateRow: updateLine } = lines;

export async function deleteLines(db, { companyId, orderId, lineIds }) {
  await db.execute(
    `DELETE FROM order_lines
     WHERE company_id = $1 AND order_id = $2 AND id = ANY ($3)`,
    [companyId, orderId, lineIds],
  );
}
