import { defineTable } from '../database/defineTable.js';

const credits = defineTable('credits', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    amount: 'decimal',
    reason: 'text',
    refundId: 'uuid',
    receiptId: 'uuid',
    number: 'text',
    snapshot: 'json',
    issuedAt: 'timestamp',
    voidedAt: 'timestamp',
  },
});

export const { jsonObject: CREDIT_JSON, insertRow: insertCredit, updateRow: updateCredit } = credits;
