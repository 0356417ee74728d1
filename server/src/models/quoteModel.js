import { defineTable } from '../database/defineTable.js';

const quotes = defineTable('quotes', {
  fields: {
    id: 'uuid',
    orderId: 'uuid',
    number: 'text',
    status: 'text',
    validUntil: 'date',
    lines: 'json',
    total: 'decimal',
    suppliesRate: 'decimal',
    snapshot: 'json',
    sentAt: 'timestamp',
    approvedByName: 'text',
    approvalMethod: 'text',
    approvalContact: 'text',
    signaturePath: 'text',
    approvedAt: 'timestamp',
    declinedLineIds: 'array',
    dismissedLineIds: 'array',
    createdAt: 'timestamp',
    updatedAt: 'timestamp',
  },
});

export const { jsonObject: QUOTE_JSON, insertRow: insertQuote, updateRow: updateQuote } = quotes;

/** Sorts the quote after the order's other quotes. */
export async function renewPosition(db, { companyId, quoteId }) {
  await db.execute('UPDATE quotes SET position = DEFAULT WHERE company_id = $1 AND id = $2', [companyId, quoteId]);
}

export async function deleteQuote(db, { companyId, quoteId }) {
  await db.execute('DELETE FROM quotes WHERE company_id = $1 AND id = $2', [companyId, quoteId]);
}
