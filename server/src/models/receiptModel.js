import { defineTable } from '../database/defineTable.js';

const receipts = defineTable('receipts', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    number: 'text',
    lines: 'json',
    total: 'decimal',
    snapshot: 'json',
    paymentMethod: 'text',
    amountPaid: 'decimal',
    issuedAt: 'timestamp',
    voidedAt: 'timestamp',
    voidReason: 'text',
  },
  hiddenFields: { costedPartsSubtotal: 'decimal', partsCost: 'decimal' },
});

export const { jsonObject: RECEIPT_JSON, insertRow: insertReceipt, updateRow: updateReceipt } = receipts;
