import { defineTable } from '../database/defineTable.js';

const payments = defineTable('payments', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    amount: 'decimal',
    paymentMethod: 'text',
    reference: 'text',
    counterpart: 'json',
    paidAt: 'timestamp',
    voidedAt: 'timestamp',
  },
});

export const { jsonObject: PAYMENT_JSON, insertRow: insertPayment, updateRow: updatePayment } = payments;
