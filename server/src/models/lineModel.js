import { createHash } from 'node:crypto';

import { buildWorkKey } from '@hoistbook/domain';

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
  hiddenFields: { suggestionId: 'uuid' },
});

export const LINE_JSON = lines.jsonObject;

/** Lines with the same work key share a suggestion, whose id is the MD5 hash of that key. Shop supplies have none. */
export function getSuggestionId(line) {
  return line.isShopSupplies ? null : createHash('md5').update(buildWorkKey(line)).digest('hex');
}

export async function insertLine(db, line) {
  return lines.insertRecord(db, { ...line, suggestionId: getSuggestionId(line) });
}

export async function updateLine(db, line) {
  return lines.updateRecord(db, { ...line, suggestionId: getSuggestionId(line) });
}

export async function deleteLines(db, { companyId, orderId, lineIds }) {
  if (lineIds.length === 0) {
    return;
  }
  await db.execute(
    `DELETE FROM order_lines
     WHERE company_id = $1 AND order_id = $2 AND id = ANY ($3)`,
    [companyId, orderId, lineIds],
  );
}
